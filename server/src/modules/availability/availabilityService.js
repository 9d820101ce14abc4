import { inRange, map, uniq } from 'lodash-es';
import { HostBusyError } from '../../adapters/bookingSource/hostLimiter.js';
import { ApiError } from '../../errors.js';
import { createAsyncCache } from '../../utils/asyncCache.js';
import { encodeJson } from '../../utils/encodedJson.js';
import { getSeoulDate } from '../../utils/seoulTime.js';
import { createSingleFlight } from '../../utils/singleFlight.js';
import * as availabilityQueries from './availabilityQueries.js';
import { isAvailabilityList, listCalendarDates } from './availabilityRules.js';

/** Shorter than the app's request timeout, so that an alert is saved even when the source hangs. */
const SOURCE_TIMEOUT_MS = 10_000;
const CALENDAR_MAX_AGE_MS = 60_000;
const MAX_CACHED_CALENDAR_COUNT = 200;

const zoneCollator = new Intl.Collator('ko', { numeric: true });

function rejectAfterTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const handleTimeout = () => reject(new Error(`No response within ${timeoutMs} ms`));
    const timeoutId = setTimeout(handleTimeout, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

function toCalendar({ availability, checkedAt, isStale }) {
  return {
    zones: uniq(map(availability, 'zone')).sort(zoneCollator.compare),
    availability: availability.filter(({ freeCount }) => freeCount !== null),
    checkedAt,
    isStale,
  };
}

export function createAvailabilityService({
  database,
  clock,
  logger,
  bookingSource,
  campsiteService,
  sourceTimeoutMs = SOURCE_TIMEOUT_MS,
}) {
  const shareCall = createSingleFlight();
  const bodyCache = createAsyncCache({ max: MAX_CACHED_CALENDAR_COUNT });

  /**
   * Returns null when the source fails, times out or returns anything but an availability list.
   * Rejects with HostBusyError when the source has not been asked.
   */
  async function fetchAvailability(campsiteId, dates) {
    try {
      const request = bookingSource.getAvailability(campsiteId, dates);
      const availability = await rejectAfterTimeout(request, sourceTimeoutMs);
      if (!isAvailabilityList(availability)) {
        throw new TypeError('getAvailability must return { date, zone, freeCount }[]');
      }
      return availability;
    } catch (error) {
      if (error instanceof HostBusyError) throw error;
      logger.warn({ err: error, campsiteId }, 'booking source failed');
      return null;
    }
  }

  /** Throws `campsite_not_found` for an unknown id. */
  async function isCampsiteSupported(campsiteId) {
    if (await bookingSource.supportsCampsite(campsiteId)) return true;
    await campsiteService.getCampsite(campsiteId);
    return false;
  }

  async function fetchCalendar(campsiteId) {
    if (!(await isCampsiteSupported(campsiteId))) {
      throw new ApiError('vacancy_alerts_unsupported', `Campsite ${campsiteId} has no feed`);
    }
    const attemptedAt = clock.getCurrentTime();
    const dates = listCalendarDates(getSeoulDate(attemptedAt));
    // A camper is waiting, so a busy host counts as a failed attempt.
    const availability = await fetchAvailability(campsiteId, dates).catch(() => null);
    return toCalendar(
      await availabilityQueries.upsertCalendar(database, { campsiteId, availability, attemptedAt }),
    );
  }

  /** Asks the source regardless of the cache. Concurrent callers share one request. */
  function refreshCalendar(campsiteId) {
    return shareCall(campsiteId, () => fetchCalendar(campsiteId));
  }

  /** Resolves to the result of `encodeJson`, because a calendar has 187 nights for each zone. */
  async function getEncodedCalendar(campsiteId) {
    const attemptedAt = await availabilityQueries.findAttemptTime(database, campsiteId);
    const isFresh =
      attemptedAt && inRange(clock.getCurrentTime() - attemptedAt, CALENDAR_MAX_AGE_MS);
    if (!isFresh) return encodeJson(await refreshCalendar(campsiteId));

    return bodyCache.getValue(`${campsiteId}/${attemptedAt.getTime()}`, async () =>
      encodeJson(toCalendar(await availabilityQueries.findCalendar(database, campsiteId))),
    );
  }

  return { fetchAvailability, isCampsiteSupported, refreshCalendar, getEncodedCalendar };
}

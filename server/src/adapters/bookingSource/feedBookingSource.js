import { groupBy } from 'lodash-es';
import pLimit from 'p-limit';
import { listFeeds, updateEmptySince } from '../../modules/bookingFeeds/bookingFeedQueries.js';
import { createFeedHttpClient } from './feedHttpClient.js';
import { parseICalendarFeed, parseJsonFeed } from './feedParsers.js';
import {
  createPitchAvailability,
  createUnknownAvailability,
  isEmptyCalendarConfirmed,
  mergeAvailability,
} from './feedRules.js';
import { createHostLimiter } from './hostLimiter.js';

/** Shorter than the caller's timeout, so that one hanging feed does not void the others. */
const REQUEST_TIMEOUT_MS = 8000;
const MAX_CONCURRENT_FEEDS_PER_CAMPSITE = 4;

/** The BookingSource that reads the JSON and iCalendar feeds which moderators enter. */
export function createFeedBookingSource({
  database,
  clock,
  logger,
  allowedAddresses,
  requestTimeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const httpClient = createFeedHttpClient(allowedAddresses);
  const runOnHost = createHostLimiter();

  async function readJsonFeed(feed, dates, signal) {
    const params = { from: dates[0], to: dates.at(-1) };
    const response = await httpClient.get(feed.url, { params, signal });
    return parseJsonFeed(response.data).filter(({ date }) => dates.includes(date));
  }

  async function readICalendarFeed(feed, dates, signal) {
    const response = await httpClient.get(feed.url, { signal });
    const bookings = parseICalendarFeed(response.data);
    const currentTime = clock.getCurrentTime();
    const emptySince = bookings.length === 0 ? (feed.emptySince ?? currentTime) : null;
    if (emptySince !== feed.emptySince) await updateEmptySince(database, feed.id, emptySince);

    return emptySince && !isEmptyCalendarConfirmed(emptySince, currentTime)
      ? createUnknownAvailability(feed.zone, dates)
      : createPitchAvailability(feed.zone, dates, bookings);
  }

  /** Returns `{ availability, hasFailed }`. */
  async function readFeed(feed, dates, signal) {
    const isJson = feed.kind === 'json';
    try {
      const availability = await (isJson ? readJsonFeed : readICalendarFeed)(feed, dates, signal);
      return { availability, hasFailed: false };
    } catch (error) {
      const reason = signal.aborted ? `No response within ${requestTimeoutMs} ms` : error.message;
      logger.warn({ campsiteId: feed.campsiteId, feedId: feed.id, reason }, 'booking feed failed');
      const availability = isJson ? [] : createUnknownAvailability(feed.zone, dates);
      return { availability, hasFailed: true };
    }
  }

  function readHostFeeds(host, feeds, dates) {
    return runOnHost(host, () => {
      const signal = AbortSignal.timeout(requestTimeoutMs);
      const limit = pLimit(MAX_CONCURRENT_FEEDS_PER_CAMPSITE);
      return limit.map(feeds, (feed) => readFeed(feed, dates, signal));
    });
  }

  return {
    async supportsCampsite(campsiteId) {
      return (await listFeeds(database, campsiteId)).length > 0;
    },

    /** `dates` are in ascending order. An unknown night is omitted or has a null freeCount. */
    async getAvailability(campsiteId, dates) {
      const feeds = await listFeeds(database, campsiteId);
      const feedsByHost = groupBy(feeds, (feed) => new URL(feed.url).host);
      const requests = Object.entries(feedsByHost).map(([host, hostFeeds]) =>
        readHostFeeds(host, hostFeeds, dates),
      );
      const results = (await Promise.all(requests)).flat();
      if (results.every(({ hasFailed }) => hasFailed)) {
        throw new Error(`None of the campsite's ${feeds.length} feeds could be read`);
      }
      return mergeAvailability(results.flatMap(({ availability }) => availability));
    },
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { WINDY_REQUEST_TIMEOUT_MS } from '../../adapters/windyClient.js';
import { addDuration } from '../../utils/seoulTime.js';
import { createSingleFlight } from '../../utils/singleFlight.js';
import { HOUR_MS } from './forecastConversion.js';
import * as forecastQueries from './forecastQueries.js';

const MAX_FRESH_AGE_MS = HOUR_MS;
/** Spaces out retries while Windy fails, and ends the claim of a process that was killed. */
const MIN_REFRESH_INTERVAL_MS = 2 * WINDY_REQUEST_TIMEOUT_MS;
const POLL_INTERVAL_MS = 100;
/** A Windy response reaches 10 days ahead. */
const RETENTION_DAY_COUNT = 10;

/**
 * Keeps the forecast steps of each point in PostgreSQL. Of all concurrent requests for a point, in
 * any process, one calls `fetchSteps(point)` and the others wait for its result. The claim is a
 * row value and not a lock, so no database connection is held during that call.
 */
export function createForecastCache({ database, clock, logger, requestBudget, fetchSteps }) {
  const shareCall = createSingleFlight();

  // The absolute difference keeps a row from staying valid after the clock is set back.
  const isRecent = (time, maxAgeMs) =>
    Boolean(time) && Math.abs(clock.getCurrentTime() - time) < maxAgeMs;

  async function claimRefresh(point, previousStartTime, clientKey) {
    if (isRecent(previousStartTime, MIN_REFRESH_INTERVAL_MS)) return false;
    return database.transaction(async (transaction) => {
      const isClaimed = await forecastQueries.claimRefresh(transaction, point, {
        previousStartTime,
        currentTime: clock.getCurrentTime(),
      });
      if (isClaimed) await requestBudget.reserveCampsiteRequest(transaction, clientKey);
      return isClaimed;
    });
  }

  async function runRefresh(point) {
    let forecast;
    try {
      forecast = { steps: await fetchSteps(point), fetchedAt: clock.getCurrentTime() };
    } finally {
      await forecastQueries.finishRefresh(database, point, forecast);
    }
  }

  async function waitUntilRefreshed(point) {
    const timeoutSignal = AbortSignal.timeout(WINDY_REQUEST_TIMEOUT_MS);
    while (!timeoutSignal.aborted) {
      const { isRefreshing } = await forecastQueries.findForecast(database, point);
      if (!isRefreshing) return;
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** Resolves to the point's row afterwards, which a failed refresh leaves as it was. */
  async function refreshRow(point, previousStartTime, clientKey) {
    try {
      if (await claimRefresh(point, previousStartTime, clientKey)) await runRefresh(point);
      else await waitUntilRefreshed(point);
    } catch (error) {
      logger.warn({ err: error, point }, 'forecast refresh failed');
    }
    return forecastQueries.findForecast(database, point);
  }

  async function getRow(point, clientKey) {
    const row = await forecastQueries.findForecast(database, point);
    if (isRecent(row?.fetchedAt, MAX_FRESH_AGE_MS)) return row;

    return shareCall(`${point.lat},${point.lng}`, () =>
      refreshRow(point, row?.refreshStartedAt ?? null, clientKey),
    );
  }

  return {
    /** Returns `{ steps, fetchedAt, isStale }`, or null when no request for `point` has succeeded. */
    async getEntry(point, clientKey) {
      const row = await getRow(point, clientKey);
      if (!row?.steps) return null;
      const { steps, fetchedAt } = row;
      return { steps, fetchedAt, isStale: !isRecent(fetchedAt, MAX_FRESH_AGE_MS) };
    },

    deleteUnusedEntries() {
      const cutoffTime = addDuration(clock.getCurrentTime(), { days: -RETENTION_DAY_COUNT });
      return forecastQueries.deleteForecastsUnusedSince(database, cutoffTime);
    },
  };
}

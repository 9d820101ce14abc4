import { ApiError } from '../../errors.js';
import * as requestCountQueries from './requestCountQueries.js';

/** Four refreshes of the 837 grid points take 3,348 requests. */
const MAX_GRID_REQUEST_COUNT = 3400;
const MAX_CLIENT_SHARE = 0.05;

/** Splits Windy's daily quota, so that neither the grid nor the campsites can starve the other. */
export function getRequestLimits(dailyRequestLimit) {
  const gridLimit = Math.min(MAX_GRID_REQUEST_COUNT, Math.floor(dailyRequestLimit / 2));
  const campsiteLimit = dailyRequestLimit - gridLimit;
  return { gridLimit, campsiteLimit, clientLimit: Math.ceil(campsiteLimit * MAX_CLIENT_SHARE) };
}

/**
 * Counts the Windy requests of all server processes. A reservation over a limit throws
 * `weather_unavailable`, which rolls its transaction, and so its counts, back.
 */
export function createRequestBudget({ config, database, clock, windyClient }) {
  const { gridLimit, campsiteLimit, clientLimit } = getRequestLimits(
    config.windy.dailyRequestLimit,
  );
  // Windy resets the quota at 00:00 UTC.
  const getUtcDate = () => clock.getCurrentTime().toISOString().slice(0, 10);

  async function reserveRequest(transaction, scope, limit) {
    if (!windyClient.isConfigured)
      throw new ApiError('weather_unavailable', 'WINDY_API_KEY is not set');
    const requestCount = await requestCountQueries.incrementRequestCount(transaction, {
      utcDate: getUtcDate(),
      scope,
    });
    if (requestCount > limit) {
      throw new ApiError(
        'weather_unavailable',
        `A daily budget of ${limit} Windy requests is spent`,
      );
    }
  }

  return {
    reserveGridRequest(transaction) {
      return reserveRequest(transaction, 'grid', gridLimit);
    },

    async reserveCampsiteRequest(transaction, clientKey) {
      await reserveRequest(transaction, `client:${clientKey}`, clientLimit);
      await reserveRequest(transaction, 'campsites', campsiteLimit);
    },

    deletePastCounts() {
      return requestCountQueries.deleteRequestCountsBefore(database, getUtcDate());
    },
  };
}

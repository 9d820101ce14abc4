import { toWindyPoint } from '../../adapters/windyClient.js';
import { ApiError } from '../../errors.js';
import { createAsyncCache } from '../../utils/asyncCache.js';
import { encodeJson } from '../../utils/encodedJson.js';
import { createForecastCache } from './forecastCache.js';
import { createDailyForecasts, createHourlyForecasts, HOUR_MS } from './forecastConversion.js';
import { createRequestBudget } from './requestBudget.js';
import { parseWindyResponse } from './windyResponse.js';

const FORECAST_HOUR_COUNT = 72;
const OUTLOOK_DAY_COUNT = 7;
const MAX_CACHED_RESPONSE_COUNT = 1000;

function convertSteps(steps, currentTime) {
  return {
    hourlyForecasts: createHourlyForecasts(steps, currentTime, FORECAST_HOUR_COUNT),
    dailyForecasts: createDailyForecasts(steps, currentTime, OUTLOOK_DAY_COUNT),
  };
}

export function createWeatherService(services) {
  const { database, clock, logger, windyClient, campsiteService } = services;
  const requestBudget = createRequestBudget(services);
  const forecastCache = createForecastCache({ database, clock, logger, requestBudget, fetchSteps });
  const responseCache = createAsyncCache({ max: MAX_CACHED_RESPONSE_COUNT });

  async function fetchSteps(point) {
    return parseWindyResponse(await windyClient.fetchPointForecast(point));
  }

  return {
    /** A Windy request that this call causes counts against the budget of `clientKey`. */
    async getEncodedForecast(campsiteId, clientKey) {
      const point = toWindyPoint(await campsiteService.getCampsite(campsiteId));
      const entry = await forecastCache.getEntry(point, clientKey);
      const currentTime = clock.getCurrentTime();
      if (!entry || entry.steps.at(-1).timeMs <= currentTime) {
        throw new ApiError('weather_unavailable', `No forecast covers campsite ${campsiteId}`);
      }

      const { steps, fetchedAt, isStale } = entry;
      const epochHour = Math.floor(currentTime / HOUR_MS);
      const key = [point.lat, point.lng, fetchedAt.getTime(), isStale, epochHour].join('/');
      return responseCache.getValue(key, () =>
        encodeJson({ ...convertSteps(steps, currentTime), fetchedAt, isStale }),
      );
    },

    /**
     * Makes one uncached Windy request. Throws `weather_unavailable` when the grid's budget is spent.
     * @returns {Promise<import('./windyResponse.js').ForecastStep[]>}
     */
    async fetchGridPointSteps(point) {
      await database.transaction(requestBudget.reserveGridRequest);
      return fetchSteps(point);
    },

    async deleteExpiredRecords() {
      await forecastCache.deleteUnusedEntries();
      await requestBudget.deletePastCounts();
    },
  };
}

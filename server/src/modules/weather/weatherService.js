import { toWindyPoint } from '../../adapters/windyClient.js';
import { ApiError } from '../../errors.js';
import { createForecastCache } from './forecastCache.js';
import { createDailyForecasts, createHourlyForecasts } from './forecastConversion.js';
import { createRequestBudget } from './requestBudget.js';
import { parseWindyResponse } from './windyResponse.js';

const FORECAST_HOUR_COUNT = 72;
const OUTLOOK_DAY_COUNT = 7;

export function createWeatherService(services) {
  const { database, clock, logger, windyClient, campsiteService } = services;
  const requestBudget = createRequestBudget(services);
  const forecastCache = createForecastCache({ database, clock, logger, requestBudget, fetchSteps });

  async function fetchSteps(point) {
    return parseWindyResponse(await windyClient.fetchPointForecast(point));
  }

  return {
    /** A Windy request that this call causes counts against the budget of `clientKey`. */
    async getForecast(campsiteId, clientKey) {
      const campsite = await campsiteService.getCampsite(campsiteId);
      const entry = await forecastCache.getEntry(toWindyPoint(campsite), clientKey);
      const currentTime = clock.getCurrentTime();
      if (!entry || entry.steps.at(-1).timeMs <= currentTime) {
        throw new ApiError('weather_unavailable', `No forecast covers campsite ${campsiteId}`);
      }
      return {
        hourlyForecasts: createHourlyForecasts(entry.steps, currentTime, FORECAST_HOUR_COUNT),
        dailyForecasts: createDailyForecasts(entry.steps, currentTime, OUTLOOK_DAY_COUNT),
        fetchedAt: entry.fetchedAt,
        isStale: entry.isStale,
      };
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

import { chunk, compact, keyBy, range, shuffle, sortBy } from 'lodash-es';
import { createHourlyForecasts, HOUR_MS } from '../weather/forecastConversion.js';
import * as gridQueries from './gridQueries.js';
import { getEpochHour, GRID_POINTS } from './weatherGrid.js';

/** Periods start at 00:00 UTC like Windy's quota, so one quota day holds exactly four. */
const REFRESH_PERIOD_MS = 6 * HOUR_MS;
/** Spaces out retries, and ends the claim of a process that was killed. */
const RETRY_INTERVAL_MS = 20 * 60_000;
const BATCH_SIZE = 8;
/** The slider's 72 hours, the rest of its last day, and one day of failed refreshes. */
const STORED_HOUR_COUNT = 120;
const RETAINED_PAST_HOUR_COUNT = 48;
const FIELD_NAMES = ['windSpeed', 'windDirection', 'windGust', 'precipMm'];
const INITIAL_STATE = { refreshStartedAt: null, pointFetchTimesMs: [] };

function listDuePointIndexes(pointFetchTimesMs, currentTime) {
  const getPeriodIndex = (time) => Math.floor(time / REFRESH_PERIOD_MS);
  return range(GRID_POINTS.length).filter(
    (index) => getPeriodIndex(pointFetchTimesMs[index] ?? 0) !== getPeriodIndex(currentTime),
  );
}

/** Returns one hour's fields. A point without a new forecast keeps its `previousFields` values. */
function mergeFields(previousFields, forecastsByPointIndex, hourIndex) {
  const mergeField = (fieldName) =>
    GRID_POINTS.map((_point, pointIndex) =>
      forecastsByPointIndex.has(pointIndex)
        ? forecastsByPointIndex.get(pointIndex)[hourIndex][fieldName]
        : (previousFields?.[fieldName][pointIndex] ?? null),
    );
  return Object.fromEntries(FIELD_NAMES.map((fieldName) => [fieldName, mergeField(fieldName)]));
}

function getMedianTime(timesMs) {
  const sortedTimesMs = sortBy(compact(timesMs));
  return new Date(sortedTimesMs[Math.floor(sortedTimesMs.length / 2)]);
}

/** Returns `refreshGrid()`, which fetches the grid points not yet fetched in the current period. */
export function createGridRefresh({ database, clock, logger, weatherService }) {
  /** Returns a Map of point index to WeatherHour[], without the points that failed. */
  async function fetchForecasts(pointIndexes, startTime) {
    const forecastsByPointIndex = new Map();
    const errors = [];

    async function fetchPoint(pointIndex) {
      try {
        const steps = await weatherService.fetchGridPointSteps(GRID_POINTS[pointIndex]);
        const hourlyForecasts = createHourlyForecasts(steps, startTime, STORED_HOUR_COUNT);
        forecastsByPointIndex.set(pointIndex, hourlyForecasts);
      } catch (error) {
        errors.push(error);
      }
    }

    // The random order keeps an area that always fails from blocking the points after it.
    for (const batch of chunk(shuffle(pointIndexes), BATCH_SIZE)) {
      await Promise.all(batch.map(fetchPoint));
      // Failed requests count against the budget, so an outage ends the refresh.
      if (!batch.some((pointIndex) => forecastsByPointIndex.has(pointIndex))) break;
    }

    if (errors.length > 0) {
      const missingPointCount = pointIndexes.length - forecastsByPointIndex.size;
      logger.warn({ err: errors.at(-1), missingPointCount }, 'weather grid refresh is incomplete');
    }
    return forecastsByPointIndex;
  }

  async function storeForecasts(transaction, forecastsByPointIndex, startTime) {
    const firstEpochHour = getEpochHour(startTime);
    const epochHours = range(firstEpochHour, firstEpochHour + STORED_HOUR_COUNT);
    const storedHours = keyBy(
      await gridQueries.listGridHours(transaction, epochHours),
      'epochHour',
    );
    await gridQueries.upsertGridHours(
      transaction,
      epochHours.map((epochHour, hourIndex) => ({
        epochHour,
        fields: mergeFields(storedHours[epochHour]?.fields, forecastsByPointIndex, hourIndex),
      })),
    );
    await gridQueries.deleteGridHoursBefore(transaction, firstEpochHour - RETAINED_PAST_HOUR_COUNT);
  }

  async function claimRefresh(previousStartTime, currentTime) {
    // The absolute difference keeps a claim from staying valid after the clock is set back.
    if (previousStartTime && Math.abs(currentTime - previousStartTime) < RETRY_INTERVAL_MS) {
      return false;
    }
    return gridQueries.claimRefresh(database, { previousStartTime, currentTime });
  }

  return async function refreshGrid() {
    const startTime = clock.getCurrentTime();
    const state = (await gridQueries.findRefreshState(database)) ?? INITIAL_STATE;
    const duePointIndexes = listDuePointIndexes(state.pointFetchTimesMs, startTime);
    if (duePointIndexes.length === 0) return;
    if (!(await claimRefresh(state.refreshStartedAt, startTime))) return;

    const forecastsByPointIndex = await fetchForecasts(duePointIndexes, startTime);
    if (forecastsByPointIndex.size === 0) return;

    const pointFetchTimesMs = GRID_POINTS.map((_point, index) =>
      forecastsByPointIndex.has(index) ? startTime.getTime() : state.pointFetchTimesMs[index],
    );
    await database.transaction(async (transaction) => {
      await storeForecasts(transaction, forecastsByPointIndex, startTime);
      await gridQueries.updateGrid(transaction, {
        pointFetchTimesMs,
        version: startTime.getTime(),
        fetchedAt: getMedianTime(pointFetchTimesMs),
      });
    });
  };
}

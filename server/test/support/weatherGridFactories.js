import { mapValues, times } from 'lodash-es';
import { getEpochHour, GRID_POINTS } from '../../src/modules/weatherMap/weatherGrid.js';
import { TEST_START_TIME, testServer } from './testServer.js';

export const TEST_EPOCH_HOUR = getEpochHour(new Date(TEST_START_TIME));
export const TEST_GRID_VERSION = 1;

const CALM_WEATHER = { windSpeed: 0, windDirection: null, windGust: 0, precipMm: 0 };

/** Returns one hour's stored fields. `getWeather(point)` returns what differs from a dry calm. */
export function createStoredFields(getWeather) {
  const samples = GRID_POINTS.map((point) => ({ ...CALM_WEATHER, ...getWeather(point) }));
  return mapValues(CALM_WEATHER, (_value, fieldName) => samples.map((sample) => sample[fieldName]));
}

/** Stores `hourCount` hours from TEST_EPOCH_HOUR, with `getWeather({ lat, lng, hourIndex })`. */
export async function createTestGrid({ hourCount = 1, getWeather = () => ({}) } = {}) {
  const { database } = testServer;
  await database('weatherGrid').insert({
    version: TEST_GRID_VERSION,
    refreshStartedAt: TEST_START_TIME,
    fetchedAt: TEST_START_TIME,
  });
  await database('weatherGridHours').insert(
    times(hourCount, (hourIndex) => ({
      epochHour: TEST_EPOCH_HOUR + hourIndex,
      fields: createStoredFields((point) => getWeather({ ...point, hourIndex })),
    })),
  );
}

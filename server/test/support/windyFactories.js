import { HOUR_MS } from '../../src/modules/weather/forecastConversion.js';

/** 09:00 in Seoul. */
export const FIRST_STEP_TIME = new Date('2027-05-14T00:00:00Z');

/** Returns a ForecastStep for each entry of `stepFields`, three hours apart from FIRST_STEP_TIME. */
export function createTestSteps(stepFields) {
  return stepFields.map((fields, index) => ({
    timeMs: FIRST_STEP_TIME.getTime() + index * 3 * HOUR_MS,
    windU: 3,
    windV: 4,
    windGust: 8,
    precipMm: 0,
    tempC: 15,
    ...fields,
  }));
}

/** Returns a response body of two steps. */
export function createWindyResponse(fields) {
  return {
    ts: [1810252800000, 1810263600000],
    units: {
      'wind_u-surface': 'm*s-1',
      'wind_v-surface': 'm*s-1',
      'gust-surface': 'm*s-1',
      'past3hprecip-surface': 'm',
      'temp-surface': 'K',
    },
    'wind_u-surface': [3, -1.5],
    'wind_v-surface': [4, 0.5],
    'gust-surface': [8.25, 15],
    'past3hprecip-surface': [0.0012, 0],
    'temp-surface': [290.15, 268.15],
    ...fields,
  };
}

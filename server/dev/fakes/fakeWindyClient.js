import { map, times } from 'lodash-es';
import { HOUR_MS, STEP_HOUR_COUNT } from '../../src/modules/weather/forecastConversion.js';
import { WINDY_UNITS } from '../../src/modules/weather/windyResponse.js';
import { getModelWeather } from './weatherModel.js';

const STEP_COUNT = 80;
const STEP_MS = STEP_HOUR_COUNT * HOUR_MS;

/** Answers in Windy's wire format with samples of the weather model. */
export function createFakeWindyClient({ clock }) {
  const overrides = { windGust: null, precipMmPerHour: null, isFailing: false };
  let requestCount = 0;

  return {
    isConfigured: true,

    async fetchPointForecast({ lat, lng }) {
      requestCount += 1;
      if (overrides.isFailing) throw new Error('The fake Windy client is set to fail');

      const firstStepMs = Math.floor(clock.getCurrentTime() / STEP_MS) * STEP_MS;
      const ts = times(STEP_COUNT, (index) => firstStepMs + index * STEP_MS);
      const samples = ts.map((timeMs) => getModelWeather({ lat, lng, timeMs }));
      return {
        ts,
        units: WINDY_UNITS,
        'wind_u-surface': map(samples, 'windU'),
        'wind_v-surface': map(samples, 'windV'),
        'gust-surface': samples.map((sample) => overrides.windGust ?? sample.windGust),
        'past3hprecip-surface': samples.map(
          (sample) =>
            ((overrides.precipMmPerHour ?? sample.precipMmPerHour) * STEP_HOUR_COUNT) / 1000,
        ),
        'temp-surface': samples.map((sample) => sample.tempC + 273.15),
      };
    },

    /** A number in `windGust` or `precipMmPerHour` replaces the model's values; null restores them. */
    setOverrides(changes) {
      Object.assign(overrides, changes);
    },

    getOverrides: () => ({ ...overrides }),
    getRequestCount: () => requestCount,
  };
}

import { test as baseTest } from './fixtures';

export const test = baseTest.extend({
  /** `setWeather(overrides)` changes the fake Windy until the test ends. */
  setWeather: async ({ api }, provideValue) => {
    await provideValue((overrides) => api.put('/dev/weather', overrides));
    await api.put('/dev/weather', { windGust: null, precipMmPerHour: null, isFailing: false });
  },
});

import { createSlice } from '@reduxjs/toolkit';
import { weatherApi } from '../services/weatherApi';

/** A forecast takes about 10 KB of storage. */
const MAX_CACHED_FORECAST_COUNT = 30;

/** The latest responses as `{ campsiteId, forecast }`, newest first, for use offline. */
export const forecastCacheSlice = createSlice({
  name: 'forecastCache',
  initialState: [],
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(weatherApi.endpoints.getForecast.matchFulfilled, (entries, action) => {
      const campsiteId = action.meta.arg.originalArgs;
      return [
        { campsiteId, forecast: action.payload },
        ...entries.filter((entry) => entry.campsiteId !== campsiteId),
      ].slice(0, MAX_CACHED_FORECAST_COUNT);
    }),
  selectors: {
    selectCachedForecast: (entries, campsiteId) =>
      entries.find((entry) => entry.campsiteId === campsiteId)?.forecast,
  },
});

export const { selectCachedForecast } = forecastCacheSlice.selectors;

import { baseApi } from './baseApi';

export const weatherApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to a {@link import('./apiTypes').Forecast}. */
    getForecast: build.query({
      query: (campsiteId) => ({ url: `/campsites/${campsiteId}/weather` }),
      providesTags: ['Forecast'],
    }),
  }),
});

export const { useGetForecastQuery } = weatherApi;

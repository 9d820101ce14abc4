import { baseApi } from './baseApi';

/** @import { MapLayer, MapMarkerList } from './apiTypes' */

// `versions` is not sent. As part of the cache key, it refetches after a grid or catalogue change.
const weatherMapApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMapMarkers: build.query({
      query: () => ({ url: '/map/markers' }),
      /** @param {MapMarkerList} markerList */
      transformResponse: ({ catalogueVersion, items }) => ({
        catalogueVersion,
        markers: items.map((item, markerIndex) => ({ ...item, markerIndex })),
      }),
      providesTags: ['Campsite'],
    }),
    getMapForecast: build.query({
      query: () => ({ url: '/map/forecast' }),
    }),
    getMarkerValues: build.query({
      /** @param {{ versions: unknown[], layer: MapLayer, epochHour: number }} parameters */
      query: ({ versions, ...params }) => ({ url: '/map/marker-values', params }),
    }),
    getMarkerMatches: build.query({
      query: ({ versions, ...params }) => ({ url: '/map/marker-matches', params }),
    }),
  }),
});

export const {
  useGetMapForecastQuery,
  useGetMarkerMatchesQuery,
  useGetMarkerValuesQuery,
  useListMapMarkersQuery,
} = weatherMapApi;

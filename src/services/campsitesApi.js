import { baseApi, createPagedQuery } from './baseApi';

/**
 * @import { operations } from './apiTypes'
 * @typedef {operations['searchCampsites']['parameters']['query']} SearchParameters
 */

const HIGHLIGHT_COUNT = 10;

export const campsitesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchCampsites: build.infiniteQuery({
      ...createPagedQuery(
        /** @param {SearchParameters} params */
        (params) => ({ url: '/campsites', params }),
      ),
      providesTags: ['Campsite'],
    }),
    listCampsiteHighlights: build.query({
      /** @param {SearchParameters} params */
      query: (params) => ({ url: '/campsites', params: { ...params, limit: HIGHLIGHT_COUNT } }),
      /** @param {import('./apiTypes').CampsitePage} page */
      transformResponse: (page) => page.items,
      providesTags: ['Campsite'],
    }),
    getCampsite: build.query({
      query: (campsiteId) => ({ url: `/campsites/${encodeURIComponent(campsiteId)}` }),
      providesTags: ['Campsite'],
    }),
  }),
});

export const {
  useGetCampsiteQuery,
  useListCampsiteHighlightsQuery,
  useSearchCampsitesInfiniteQuery,
} = campsitesApi;

import { baseApi } from './baseApi';

/** @import { Bookmark } from './apiTypes' */

/** Requests for one campsite are sent in sequence, so that the last toggle is the one that lasts. */
const lastRequestsByCampsiteId = new Map();

export const bookmarksApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Bookmark'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listBookmarks: build.query({
        query: () => ({ url: '/bookmarks' }),
        providesTags: ['Bookmark'],
      }),
      setBookmarked: build.mutation({
        /** @param {{ bookmark: Bookmark, isBookmarked: boolean }} change */
        queryFn({ bookmark: { campsite, createdAt }, isBookmarked }, _api, _options, sendRequest) {
          const url = `/campsites/${campsite.id}/bookmark`;
          const requestConfig = isBookmarked
            ? { method: 'PUT', url, data: { createdAt } }
            : { method: 'DELETE', url };
          const previousRequest = lastRequestsByCampsiteId.get(campsite.id) ?? Promise.resolve();
          const request = previousRequest.then(() => sendRequest(requestConfig));
          lastRequestsByCampsiteId.set(campsite.id, request);
          return request;
        },
        invalidatesTags: ['Bookmark'],
      }),
    }),
  });

export const { useListBookmarksQuery, useSetBookmarkedMutation } = bookmarksApi;

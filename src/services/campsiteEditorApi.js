import { baseApi } from './baseApi';

/** @import { BookingFeed, CampsiteChanges, NewCampsite } from './apiTypes' */

const EDITED_TAGS = ['Moderation', 'Campsite', 'Alert'];

async function fetchEditableCampsite(campsiteId, _api, _extraOptions, sendRequest) {
  const url = `/campsites/${encodeURIComponent(campsiteId)}`;
  const [campsiteResult, feedResult] = await Promise.all([
    sendRequest({ url }),
    sendRequest({ url: `${url}/booking-feeds` }),
  ]);
  const error = campsiteResult.error ?? feedResult.error;
  if (error) return { error };
  return { data: { campsite: campsiteResult.data, bookingFeeds: feedResult.data.items } };
}

const campsiteEditorApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Moderation'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getEditableCampsite: build.query({
        queryFn: fetchEditableCampsite,
        // The editor must start from the current values, never from cached ones.
        keepUnusedDataFor: 0,
      }),
      createCampsite: build.mutation({
        /** @param {NewCampsite} data */
        query: (data) => ({ method: 'POST', url: '/moderation/campsites', data }),
        invalidatesTags: EDITED_TAGS,
      }),
      editCampsite: build.mutation({
        /** @param {{ campsiteId: string, changes: CampsiteChanges }} edit */
        query: ({ campsiteId, changes }) => ({
          method: 'PATCH',
          url: `/moderation/campsites/${campsiteId}`,
          data: changes,
        }),
        invalidatesTags: EDITED_TAGS,
      }),
      replaceBookingFeeds: build.mutation({
        /** @param {{ campsiteId: string, bookingFeeds: BookingFeed[] }} replacement */
        query: ({ campsiteId, bookingFeeds }) => ({
          method: 'PUT',
          url: `/campsites/${campsiteId}/booking-feeds`,
          data: { items: bookingFeeds },
        }),
        invalidatesTags: EDITED_TAGS,
      }),
    }),
  });

export const {
  useCreateCampsiteMutation,
  useEditCampsiteMutation,
  useGetEditableCampsiteQuery,
  useReplaceBookingFeedsMutation,
} = campsiteEditorApi;

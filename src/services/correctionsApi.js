import { baseApi, createPagedQuery } from './baseApi';

/** @import { CorrectionReview, NewCorrection } from './apiTypes' */

const correctionsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Moderation'] }).injectEndpoints({
  endpoints: (build) => ({
    createCorrection: build.mutation({
      /** @param {NewCorrection} data */
      query: (data) => ({ method: 'POST', url: '/corrections', data }),
      invalidatesTags: ['Moderation'],
    }),
    listOwnCorrections: build.infiniteQuery({
      ...createPagedQuery(() => ({ url: '/me/corrections' })),
      providesTags: ['Moderation'],
    }),
    listPendingCorrections: build.infiniteQuery({
      ...createPagedQuery(() => ({ url: '/moderation/corrections' })),
      providesTags: ['Moderation'],
    }),
    getCorrection: build.query({
      query: (id) => ({ url: `/moderation/corrections/${encodeURIComponent(id)}` }),
      // The review form must start from the campsite's current values, never from cached ones.
      keepUnusedDataFor: 0,
    }),
    reviewCorrection: build.mutation({
      /** @param {CorrectionReview & { correctionId: string }} review */
      query: ({ correctionId, ...data }) => ({
        method: 'POST',
        url: `/moderation/corrections/${correctionId}/review`,
        data,
      }),
      invalidatesTags: ['Moderation', 'Campsite', 'Alert'],
    }),
  }),
});

export const {
  useCreateCorrectionMutation,
  useGetCorrectionQuery,
  useListOwnCorrectionsInfiniteQuery,
  useListPendingCorrectionsInfiniteQuery,
  useReviewCorrectionMutation,
} = correctionsApi;

import { baseApi, createPagedQuery } from './baseApi';

/** @import { NewReport } from './apiTypes' */

const getBlockTags = (_result, error) => (error ? [] : ['BlockedUser', 'UserContent']);

export const reportsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['BlockedUser', 'Moderation'] })
  .injectEndpoints({
    endpoints: (build) => ({
      createReport: build.mutation({
        /** @param {NewReport} data */
        query: (data) => ({ method: 'POST', url: '/reports', data }),
        invalidatesTags: ['Moderation'],
      }),
      listBlockedUsers: build.infiniteQuery({
        ...createPagedQuery(() => ({ url: '/me/blocks' })),
        providesTags: ['BlockedUser'],
      }),
      blockUser: build.mutation({
        query: (userId) => ({ method: 'PUT', url: `/me/blocks/${userId}` }),
        invalidatesTags: getBlockTags,
      }),
      unblockUser: build.mutation({
        query: (userId) => ({ method: 'DELETE', url: `/me/blocks/${userId}` }),
        invalidatesTags: getBlockTags,
      }),
    }),
  });

export const {
  useBlockUserMutation,
  useCreateReportMutation,
  useListBlockedUsersInfiniteQuery,
  useUnblockUserMutation,
} = reportsApi;

import { baseApi } from './baseApi';

/** @import { AuthorizationResult, UserChanges } from './apiTypes' */

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAuthorizationSettings: build.query({
      query: () => ({ url: '/auth/settings' }),
    }),
    createSession: build.mutation({
      /** @param {AuthorizationResult} data */
      query: (data) => ({ method: 'POST', url: '/auth/session', data }),
    }),
    getCurrentUser: build.query({
      query: () => ({ url: '/me' }),
    }),
    updateCurrentUser: build.mutation({
      /** @param {UserChanges} data */
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: (user, _error, changes) => (user && changes.nickname ? ['UserContent'] : []),
    }),
  }),
});

export const {
  useCreateSessionMutation,
  useGetCurrentUserQuery,
  useLazyGetAuthorizationSettingsQuery,
  useUpdateCurrentUserMutation,
} = sessionApi;

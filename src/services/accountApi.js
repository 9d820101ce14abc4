import { baseApi } from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSupportContact: build.query({
      query: () => ({ url: '/support-contact' }),
    }),
    revokeToken: build.mutation({
      query: (token) => ({
        method: 'DELETE',
        url: '/auth/session',
        headers: { Authorization: `Bearer ${token}` },
        // 401 means that the session has already ended.
        validateStatus: (status) => status === 204 || status === 401,
      }),
    }),
    deleteAccount: build.mutation({
      /** @param {import('./apiTypes').operations['deleteCurrentUser']['parameters']['query']} params */
      query: (params) => ({ method: 'DELETE', url: '/me', params }),
    }),
  }),
});

export const { useDeleteAccountMutation, useGetSupportContactQuery, useRevokeTokenMutation } =
  accountApi;

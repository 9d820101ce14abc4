import { createApi } from '@reduxjs/toolkit/query/react';
import { endSession, selectToken } from '../store/sessionSlice';
import { httpClient, toRequestError } from './httpClient';

const MAX_CACHE_AGE_SECONDS = 60;

/** Sends an axios request config with the session token. A 401 for that token ends the session. */
async function sendRequest(requestConfig, { dispatch, getState, signal }) {
  const token = selectToken(getState());
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...requestConfig.headers };
  try {
    const response = await httpClient.request({ ...requestConfig, headers, signal });
    return { data: response.data ?? null };
  } catch (error) {
    const isTokenRejected = error.response?.status === 401 && token !== null;
    if (isTokenRejected && token === selectToken(getState())) dispatch(endSession('expired'));
    return { error: toRequestError(error) };
  }
}

/** Each `…Api.js` file injects its endpoints here. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
  tagTypes: [
    'Alert',
    'Forecast',
    // Campsite records. A moderator's edit invalidates them.
    'Campsite',
    // Posts, comments and messages. Signing in, blocking and moderating invalidate them.
    'UserContent',
  ],
  endpoints: () => ({}),
});

/** Returns the `build.infiniteQuery` options for an `{ items, nextCursor }` list. */
export function createPagedQuery(getRequestConfig) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query({ queryArg, pageParam }) {
      const { url, params } = getRequestConfig(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
  };
}

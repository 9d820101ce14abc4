import { createSlice } from '@reduxjs/toolkit';

/** Not persisted with the other slices: sessionEffects.js keeps the token in secure storage. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null, hasExpired: false },
  reducers: {
    /** Payload: `{ token, user }`. Dispatched on sign-in, and at launch for a stored session. */
    sessionStarted: (_state, { payload }) => ({ token: payload.token, hasExpired: false }),
    /** Payload: `{ reason, userId }`. A slice with a member's cached data clears it on this action. */
    sessionEnded: (_state, { payload }) => ({
      token: null,
      hasExpired: payload.reason === 'expired',
    }),
  },
  selectors: {
    selectToken: (state) => state.token,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { sessionEnded, sessionStarted } = sessionSlice.actions;
export const { selectHasSessionExpired, selectToken } = sessionSlice.selectors;

/** @param {'signedOut' | 'expired' | 'accountDeleted'} reason */
export function endSession(reason) {
  return (dispatch, getState) =>
    dispatch(sessionEnded({ reason, userId: getState().currentUser?.id }));
}

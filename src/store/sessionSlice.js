import { createSlice } from '@reduxjs/toolkit';

const initialState = { token: null, hasExpired: false, isDeletingAccount: false };

/** Not persisted with the other slices: sessionEffects.js keeps the token in secure storage. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Payload: `{ token, user }`. Dispatched on sign-in, and at launch for a stored session. */
    sessionStarted: (_state, { payload }) => ({ ...initialState, token: payload.token }),
    /** Payload: `{ reason, userId }`. A slice with a member's cached data clears it on this action. */
    sessionEnded: (_state, { payload }) => ({
      ...initialState,
      hasExpired: payload.reason === 'expired',
    }),
    accountDeletionStarted: (state) => ({ ...state, isDeletingAccount: true }),
    accountDeletionFailed: (state) => ({ ...state, isDeletingAccount: false }),
  },
  selectors: {
    selectToken: (state) => state.token,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { accountDeletionFailed, accountDeletionStarted, sessionEnded, sessionStarted } =
  sessionSlice.actions;
export const { selectHasSessionExpired, selectToken } = sessionSlice.selectors;

/** @param {'signedOut' | 'expired' | 'accountDeleted'} reason */
export function endSession(reason) {
  return (dispatch, getState) => {
    const { currentUser, session } = getState();
    // A deletion revokes the token, so another request's 401 can arrive before its own response.
    if (reason === 'expired' && session.isDeletingAccount) return;
    dispatch(sessionEnded({ reason, userId: currentUser?.id }));
  };
}

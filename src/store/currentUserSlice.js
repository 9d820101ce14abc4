import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionApi } from '../services/sessionApi';
import { sessionEnded, sessionStarted } from './sessionSlice';

const isUserResponse = isAnyOf(
  sessionApi.endpoints.getCurrentUser.matchFulfilled,
  sessionApi.endpoints.updateCurrentUser.matchFulfilled,
);

export const currentUserSlice = createSlice({
  name: 'currentUser',
  initialState: null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_user, { payload }) => payload.user)
      .addCase(sessionEnded, () => null)
      .addMatcher(isUserResponse, (user, { payload }) =>
        user?.id === payload.id ? payload : user,
      ),
});

export function selectCurrentUser(state) {
  return state.currentUser;
}

/** Returns the user once they have a nickname and have accepted the rules, else null. */
export function selectMember({ currentUser }) {
  return currentUser?.nickname && currentUser.hasAcceptedRules ? currentUser : null;
}

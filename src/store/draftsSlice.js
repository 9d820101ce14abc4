import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** Unsent input as `{ [userId]: { [draftKey]: value } }`. It outlives sign-out and a 401. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftSaved(state, { payload: { userId, draftKey, value } }) {
      state[userId] ??= {};
      state[userId][draftKey] = value;
    },
    draftCleared(state, { payload: { userId, draftKey } }) {
      delete state[userId]?.[draftKey];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state, { payload: { reason, userId } }) => {
      if (reason === 'accountDeleted') delete state[userId];
    }),
  selectors: {
    selectDraft: (state, userId, draftKey) => state[userId]?.[draftKey],
  },
});

export const { draftCleared, draftSaved } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';
import union from 'lodash/union';
import without from 'lodash/without';
import { reportsApi } from '../services/reportsApi';
import { sessionEnded } from './sessionSlice';

const { blockUser, listBlockedUsers, unblockUser } = reportsApi.endpoints;

/** Stored, so that saved chat messages are also filtered after an offline launch. */
export const blockedUserIdsSlice = createSlice({
  name: 'blockedUserIds',
  initialState: [],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => [])
      // The first page holds the whole list.
      .addMatcher(listBlockedUsers.matchFulfilled, (_userIds, { payload }) =>
        payload.pages[0].items.map((user) => user.id),
      )
      .addMatcher(blockUser.matchFulfilled, (userIds, { meta }) =>
        union(userIds, [meta.arg.originalArgs]),
      )
      .addMatcher(unblockUser.matchFulfilled, (userIds, { meta }) =>
        without(userIds, meta.arg.originalArgs),
      ),
  selectors: {
    selectBlockedUserIds: (userIds) => userIds,
  },
});

export const { selectBlockedUserIds } = blockedUserIdsSlice.selectors;

import { createSelector, createSlice } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import { bookmarksApi } from '../services/bookmarksApi';
import { sessionEnded, sessionStarted } from './sessionSlice';

const { listBookmarks, setBookmarked } = bookmarksApi.endpoints;

/** `bookmarks` is what the server has confirmed. `pendingChanges` has one entry per request id. */
const initialState = { bookmarks: [], fetchedAt: null, listRequestId: null, pendingChanges: {} };

function applyChange(bookmarks, { bookmark, isBookmarked }) {
  const others = bookmarks.filter(({ campsite }) => campsite.id !== bookmark.campsite.id);
  return isBookmarked ? orderBy([bookmark, ...others], 'createdAt', 'desc') : others;
}

/** The member's bookmarks, stored so that the list is readable offline. */
export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      // The requests of a previous launch never settle.
      .addCase(sessionStarted, (state) => {
        state.pendingChanges = {};
      })
      .addCase(sessionEnded, () => initialState)
      .addMatcher(listBookmarks.matchPending, (state, { meta }) => {
        state.listRequestId = meta.requestId;
      })
      .addMatcher(listBookmarks.matchFulfilled, (state, { payload, meta }) => {
        // The ids differ when the session ended during the request.
        if (meta.requestId !== state.listRequestId) return;
        state.bookmarks = payload.items;
        state.fetchedAt = meta.fulfilledTimeStamp;
      })
      .addMatcher(setBookmarked.matchPending, (state, { meta }) => {
        state.pendingChanges[meta.requestId] = meta.arg.originalArgs;
      })
      .addMatcher(setBookmarked.matchFulfilled, (state, { meta }) => {
        // There is no entry when the session ended during the request.
        const change = state.pendingChanges[meta.requestId];
        if (change) state.bookmarks = applyChange(state.bookmarks, change);
        delete state.pendingChanges[meta.requestId];
      })
      .addMatcher(setBookmarked.matchRejected, (state, { meta }) => {
        delete state.pendingChanges[meta.requestId];
      }),
  selectors: {
    /** Returns the bookmarks, newest first, as they will be if the pending changes succeed. */
    selectBookmarks: createSelector(
      [(state) => state.bookmarks, (state) => state.pendingChanges],
      (bookmarks, pendingChanges) => Object.values(pendingChanges).reduce(applyChange, bookmarks),
    ),
    selectBookmarksFetchedAt: (state) => state.fetchedAt,
  },
});

export const { selectBookmarks, selectBookmarksFetchedAt } = bookmarksSlice.selectors;

export function selectBookmark(state, campsiteId) {
  return selectBookmarks(state).find(({ campsite }) => campsite.id === campsiteId);
}

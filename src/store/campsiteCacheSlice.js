import { createSelector, createSlice } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { campsitesApi } from '../services/campsitesApi';
import { sessionEnded } from './sessionSlice';

const MAX_CAMPSITE_COUNT = 50;
const MAX_RECENT_QUERY_COUNT = 8;

const { getCampsite } = campsitesApi.endpoints;

/** The campsites (`{ campsite, savedAt }`) and search queries last used, newest first. */
export const campsiteCacheSlice = createSlice({
  name: 'campsiteCache',
  initialState: { entries: [], recentQueries: [] },
  reducers: {
    querySaved(state, { payload: query }) {
      if (query === '') return;
      const queries = uniqBy([query, ...state.recentQueries], (text) => text.toLowerCase());
      state.recentQueries = queries.slice(0, MAX_RECENT_QUERY_COUNT);
    },
    recentQueriesCleared(state) {
      state.recentQueries = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, (state) => {
        state.recentQueries = [];
      })
      .addMatcher(getCampsite.matchFulfilled, (state, { payload, meta }) => {
        const newEntry = { campsite: payload, savedAt: meta.fulfilledTimeStamp };
        const entries = uniqBy([newEntry, ...state.entries], (entry) => entry.campsite.id);
        state.entries = entries.slice(0, MAX_CAMPSITE_COUNT);
      })
      .addMatcher(getCampsite.matchRejected, (state, { payload, meta }) => {
        if (payload?.code !== 'campsite_not_found') return;
        const campsiteId = meta.arg.originalArgs;
        state.entries = state.entries.filter((entry) => entry.campsite.id !== campsiteId);
      }),
  selectors: {
    selectStoredCampsites: createSelector(
      (state) => state.entries,
      (entries) => entries.map((entry) => entry.campsite),
    ),
    selectCampsiteEntry: (state, campsiteId) =>
      state.entries.find((entry) => entry.campsite.id === campsiteId),
    selectRecentQueries: (state) => state.recentQueries,
  },
});

export const { querySaved, recentQueriesCleared } = campsiteCacheSlice.actions;
export const { selectCampsiteEntry, selectRecentQueries, selectStoredCampsites } =
  campsiteCacheSlice.selectors;

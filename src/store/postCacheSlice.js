import { createSlice } from '@reduxjs/toolkit';
import xor from 'lodash/xor';
import { postsApi } from '../services/postsApi';
import { reportsApi } from '../services/reportsApi';
import { sessionEnded } from './sessionSlice';

const MAX_POST_COUNT = 30;

const { deletePost, getPost } = postsApi.endpoints;
const { blockUser } = reportsApi.endpoints;

function findEntry(entries, postId) {
  return entries.find((entry) => entry.post.id === postId);
}

function omitEntry(entries, postId) {
  return entries.filter((entry) => entry.post.id !== postId);
}

/**
 * The posts last opened, newest first, as `{ post, savedAt, checkedIngredientIndexes }`. They keep
 * a recipe readable at a campsite without a connection.
 */
export const postCacheSlice = createSlice({
  name: 'postCache',
  initialState: [],
  reducers: {
    ingredientToggled(entries, { payload: { postId, index } }) {
      const entry = findEntry(entries, postId);
      if (entry) entry.checkedIngredientIndexes = xor(entry.checkedIngredientIndexes, [index]);
    },
    ingredientsUnchecked(entries, { payload: postId }) {
      findEntry(entries, postId).checkedIngredientIndexes = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => [])
      .addMatcher(getPost.matchFulfilled, (entries, { payload: post, meta }) => {
        if (post.isAuthorBlocked) return omitEntry(entries, post.id);
        const oldEntry = findEntry(entries, post.id);
        // An edit can move the ingredients to other indexes.
        const isSameVersion = oldEntry && oldEntry.post.editedAt === post.editedAt;
        const checkedIngredientIndexes = isSameVersion ? oldEntry.checkedIngredientIndexes : [];
        const newEntry = { post, savedAt: meta.fulfilledTimeStamp, checkedIngredientIndexes };
        return [newEntry, ...omitEntry(entries, post.id)].slice(0, MAX_POST_COUNT);
      })
      .addMatcher(getPost.matchRejected, (entries, { payload, meta }) =>
        payload?.code === 'post_not_found' ? omitEntry(entries, meta.arg.originalArgs) : entries,
      )
      .addMatcher(blockUser.matchFulfilled, (entries, { meta }) =>
        entries.filter((entry) => entry.post.author?.id !== meta.arg.originalArgs),
      )
      .addMatcher(deletePost.matchFulfilled, (entries, { meta }) =>
        omitEntry(entries, meta.arg.originalArgs),
      ),
  selectors: {
    selectPostEntries: (entries) => entries,
    selectPostEntry: findEntry,
  },
});

export const { ingredientsUnchecked, ingredientToggled } = postCacheSlice.actions;
export const { selectPostEntries, selectPostEntry } = postCacheSlice.selectors;

import {
  createAuthorSubquery,
  createBlockCondition,
  createCampsiteSubquery,
  createPhotosSubquery,
} from '../../database/subqueries.js';
import { createSearchLexemes } from './postSearch.js';

const EXCERPT_LENGTH = 140;

const CAMPSITE_AND_PHOTO_COLUMNS = `
  ${createCampsiteSubquery('posts.campsite_id')} as campsite,
  ${createPhotosSubquery('post', 'posts.id')} as photos`;

/** The fields of a PostSummary. The parameter is the viewer's id. */
const SUMMARY_COLUMNS = `
  posts.id, kind, topic, title, left(body, ${EXCERPT_LENGTH}) as excerpt, servings, cook_minutes,
  like_count, comment_count, hidden, created_at, edited_at,
  ${createAuthorSubquery('posts.user_id')} as author, ${CAMPSITE_AND_PHOTO_COLUMNS},
  (select count(*) > 0 from post_likes
    where post_id = posts.id and user_id = ? and removed_at is null) as is_liked`;

export const IS_AUTHOR_BLOCKED = createBlockCondition('posts.user_id');

function toRow(database, content) {
  const searchVector = database.raw('array_to_tsvector(?::text[])', [createSearchLexemes(content)]);
  return { ...content, searchVector };
}

export function selectPostSummaries(database, viewerId = null) {
  return database('posts').select(database.raw(SUMMARY_COLUMNS, [viewerId]));
}

/** Only its author can read a hidden post. */
function filterReadablePost(builder, postId, viewerId = null) {
  builder.where({ id: postId }).whereRaw('(not hidden or user_id = ?)', [viewerId]);
}

export function findReadablePost(database, postId, viewerId = null) {
  return selectPostSummaries(database, viewerId)
    .modify(filterReadablePost, postId, viewerId)
    .select(database.raw(`${IS_AUTHOR_BLOCKED} as is_author_blocked`, [viewerId]))
    .first('body', 'ingredients');
}

export async function isPostReadable(database, postId, viewerId) {
  return Boolean(await database('posts').modify(filterReadablePost, postId, viewerId).first('id'));
}

/** Locks in id order, so that two transactions cannot deadlock on the same posts. */
export function lockPosts(transaction, postIds) {
  return transaction('posts')
    .select('id', 'userId', 'kind', 'title', 'likeCount', 'hidden')
    .whereIn('id', postIds)
    .orderBy('id')
    .forNoKeyUpdate();
}

export function listPostIds(database, conditions) {
  return database('posts').where(conditions).pluck('id');
}

export function listPostsByIds(database, postIds) {
  return database('posts')
    .select('id', 'userId', 'title', 'body', 'ingredients', 'hidden')
    .select(database.raw(CAMPSITE_AND_PHOTO_COLUMNS))
    .whereIn('id', postIds);
}

/** Returns the new id, or undefined when the user already has a post with the idempotency key. */
export async function insertPost(database, fields) {
  const [row] = await database('posts')
    .insert(toRow(database, fields))
    .onConflict(['userId', 'idempotencyKey'])
    .ignore()
    .returning('id');
  return row?.id;
}

export async function updatePost(database, postId, changes) {
  await database('posts').where({ id: postId }).update(changes);
}

export async function updatePostContent(database, postId, content) {
  await updatePost(database, postId, toRow(database, content));
}

export async function deletePosts(database, postIds) {
  await database('posts').whereIn('id', postIds).delete();
}

/** Returns the number of likes added: 0 when the user already likes the post. */
export async function addLike(database, { postId, userId }, createdAt) {
  const { rowCount } = await database('postLikes')
    .insert({ postId, userId, createdAt })
    .onConflict()
    .ignore();
  return rowCount;
}

/** Returns the number of likes removed: 0 when the user does not like the post. */
export function removeLike(database, { postId, userId }, removedAt) {
  return database('postLikes').where({ postId, userId, removedAt: null }).update({ removedAt });
}

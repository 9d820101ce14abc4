import { createAuthorSubquery, createBlockCondition } from '../../database/subqueries.js';

const POST_SUBQUERY = `(select json_build_object('id', id, 'title', title, 'isHidden', hidden)
  from posts where id = comments.post_id)`;

function selectComments(database) {
  return database('comments')
    .leftJoin('comments as parents', 'parents.id', 'comments.parentId')
    .select('comments.*', {
      author: database.raw(createAuthorSubquery('comments.user_id')),
      parentAuthor: database.raw(createAuthorSubquery('parents.user_id')),
    });
}

/** A deleted comment is listed only while it is the first comment of a thread that has replies. */
const IS_LISTED = `(
  comments.deleted_at is null or exists (
    select from comments replies
    where replies.post_id = :postId
      and replies.thread_number = comments.sequence_number
      and replies.deleted_at is null
  )
)`;

export function listComments(database, postId, { viewerId = null, after, limit }) {
  const comments = selectComments(database)
    .select({ isAuthorBlocked: database.raw(createBlockCondition('comments.user_id'), [viewerId]) })
    .where('comments.postId', postId)
    .whereRaw(IS_LISTED, { postId })
    .orderBy(['comments.threadNumber', 'comments.sequenceNumber'])
    .limit(limit);
  return after
    ? comments.whereRaw('(comments.thread_number, comments.sequence_number) > (?, ?)', after)
    : comments;
}

/** Excludes deleted comments. */
export function listCommentsByIds(database, commentIds) {
  return selectComments(database)
    .select({ parentText: 'parents.text', post: database.raw(POST_SUBQUERY) })
    .whereIn('comments.id', commentIds)
    .whereNull('comments.deletedAt');
}

export function findComment(database, commentId) {
  return listCommentsByIds(database, [commentId]).first();
}

export function findCommentByIdempotencyKey(database, userId, idempotencyKey) {
  return selectComments(database)
    .where({ 'comments.userId': userId, 'comments.idempotencyKey': idempotencyKey })
    .first();
}

export function listUserComments(database, userId) {
  return database('comments').select('id', 'postId').where({ userId });
}

export async function countVisibleComments(database, postId) {
  const { commentCount } = await database('comments')
    .where({ postId, hidden: false, deletedAt: null })
    .count({ commentCount: '*' })
    .first();
  return commentCount;
}

/** Returns the new id, or undefined when the user already has a comment with the idempotency key. */
export async function insertComment(database, fields) {
  const [row] = await database('comments')
    .insert(fields)
    .onConflict(['userId', 'idempotencyKey'])
    .ignore()
    .returning('id');
  return row?.id;
}

export async function updateComments(database, commentIds, changes) {
  await database('comments').whereIn('id', commentIds).update(changes);
}

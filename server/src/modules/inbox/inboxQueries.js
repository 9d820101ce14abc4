import { chunk } from 'lodash-es';
import { createAuthorSubquery } from '../../database/subqueries.js';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

function selectVisibleItems(database, userId) {
  const blockOfActor = database('blocks')
    .where({ blockerId: userId })
    .whereRaw('blocked_id = inbox_items.actor_id');
  return database('inboxItems').where({ userId }).whereNotExists(blockOfActor);
}

export async function insertItems(database, items) {
  for (const batch of chunk(items, INSERT_BATCH_SIZE)) await database('inboxItems').insert(batch);
}

export function listItems(database, userId, { beforeSequenceNumber, limit }) {
  const query = selectVisibleItems(database, userId)
    .select('id', 'kind', 'postId', 'commentId', 'details', 'isRead', 'createdAt')
    .select('sequenceNumber', 'campsiteId')
    .select({ actor: database.raw(createAuthorSubquery('inbox_items.actor_id')) })
    .orderBy('sequenceNumber', 'desc')
    .limit(limit);
  if (beforeSequenceNumber !== undefined) query.where('sequenceNumber', '<', beforeSequenceNumber);
  return query;
}

export async function countUnreadItems(database, userId) {
  const [{ count }] = await selectVisibleItems(database, userId).where({ isRead: false }).count();
  return count;
}

export async function markItemsRead(database, conditions) {
  await database('inboxItems')
    .where({ ...conditions, isRead: false })
    .update({ isRead: true });
}

export async function deleteContentItems(database, { postIds = [], commentIds = [] }) {
  await database('inboxItems')
    .whereRaw('post_id = any(?) or comment_id = any(?)', [postIds, commentIds])
    .delete();
}

export async function deleteItemsBefore(database, time) {
  await database('inboxItems').where('createdAt', '<', time).delete();
}

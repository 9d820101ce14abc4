import { createAuthorSubquery, createCampsiteSubquery } from '../../database/subqueries.js';

/** Null when the action has no target, or the target has been deleted. */
const TARGET_TEXT_SUBQUERY = `(case target_type
  when 'post' then (select body from posts where id = target_id)
  when 'comment' then (select text from comments where id = target_id)
  when 'chat' then (select text from chat_messages where id = target_id)
  end)`;

export async function insertAction(database, action) {
  await database('moderationActions').insert(action);
}

export function listActions(database, { beforeId, limit }) {
  const query = database('moderationActions')
    .select('id', 'kind', 'targetType', 'targetId', 'changedFields', 'createdAt', {
      moderator: database.raw(createAuthorSubquery('moderation_actions.moderator_id')),
      user: database.raw(createAuthorSubquery('moderation_actions.user_id')),
      campsite: database.raw(createCampsiteSubquery('moderation_actions.campsite_id')),
      excerpt: database.raw(TARGET_TEXT_SUBQUERY),
    })
    .orderBy('id', 'desc')
    .limit(limit);
  return beforeId === undefined ? query : query.where('id', '<', beforeId);
}

export function listSuspendedUsers(database, { sortKey, limit }) {
  const query = database('users')
    .select('id', 'nickname', 'suspendedAt')
    .whereNotNull('suspendedAt')
    .where({ deletedAt: null })
    .orderBy('suspendedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  return sortKey ? query.whereRaw('(suspended_at, id) < (?, ?)', sortKey) : query;
}

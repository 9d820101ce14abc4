export async function insertAction(database, action) {
  await database('moderationActions').insert(action);
}

export function listActions(database, { beforeId, limit }) {
  const query = database('moderationActions').orderBy('id', 'desc').limit(limit);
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

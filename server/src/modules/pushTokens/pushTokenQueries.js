export async function upsertPushToken(database, pushToken) {
  await database('pushTokens').insert(pushToken).onConflict('token').merge();
}

export async function deleteOtherSessionTokens(database, { sessionId, token }) {
  await database('pushTokens').where({ sessionId }).whereNot({ token }).delete();
}

export async function deletePushTokens(database, conditions) {
  await database('pushTokens').where(conditions).delete();
}

export function listPushTokens(database, userIds) {
  return database('pushTokens').whereIn('userId', userIds);
}

export async function insertSession(database, session) {
  await database('sessions').insert(session);
}

export function findUnexpiredSession(database, tokenHash, currentTime) {
  return database('sessions').where({ tokenHash }).where('expiresAt', '>', currentTime).first();
}

export async function updateSessionExpiry(database, sessionId, expiresAt) {
  await database('sessions').where({ id: sessionId }).update({ expiresAt });
}

/** Deletes the sessions that match `conditions` and returns their ids. */
export async function deleteSessions(database, conditions) {
  const rows = await database('sessions').where(conditions).delete().returning('id');
  return rows.map((row) => row.id);
}

export async function deleteExpiredSessions(database, currentTime) {
  await database('sessions').where('expiresAt', '<=', currentTime).delete();
}

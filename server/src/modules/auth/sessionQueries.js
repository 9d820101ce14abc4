import { prepareQuery } from '../../database/preparedQueries.js';
import { USER_COLUMNS } from '../users/userResources.js';

export async function insertSession(database, session) {
  await database('sessions').insert(session);
}

/** Returns the user's row with the `sessionId` and `sessionExpiresAt` of an unexpired session. */
export function findSessionUser(database, tokenHash, currentTime) {
  return database('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where({ tokenHash, deletedAt: null })
    .where('expiresAt', '>', currentTime)
    .first(...USER_COLUMNS, { sessionId: 'sessions.id', sessionExpiresAt: 'expiresAt' })
    .modify(prepareQuery);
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

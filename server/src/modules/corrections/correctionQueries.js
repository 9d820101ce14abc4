import { createAuthorSubquery, createPhotosSubquery } from '../../database/subqueries.js';

function selectCorrections(database) {
  return database('corrections').select('*', {
    author: database.raw(createAuthorSubquery('corrections.user_id')),
    photos: database.raw(createPhotosSubquery('correction', 'corrections.id')),
  });
}

/** Returns the new id, or undefined when the user has already used the `clientCorrectionId`. */
export async function insertCorrection(database, correction) {
  const [row] = await database('corrections')
    .insert(correction)
    .onConflict(['userId', 'clientCorrectionId'])
    .ignore()
    .returning('id');
  return row?.id;
}

export function findCorrection(database, conditions) {
  return selectCorrections(database).where(conditions).first();
}

export function listUserCorrections(database, userId, { sortKey, limit }) {
  const query = selectCorrections(database)
    .where({ userId })
    .orderBy('sequenceNumber', 'desc')
    .limit(limit);
  return sortKey ? query.whereRaw('sequence_number < ?', sortKey) : query;
}

export function listPendingCorrections(database, { sortKey, limit }) {
  const query = selectCorrections(database)
    .where({ status: 'pending' })
    .orderBy('sequenceNumber')
    .limit(limit);
  return sortKey ? query.whereRaw('sequence_number > ?', sortKey) : query;
}

export async function countPendingCorrections(database) {
  const [{ count }] = await database('corrections').where({ status: 'pending' }).count();
  return count;
}

/** Returns false when the correction is no longer pending. */
export async function updatePendingCorrection(database, correctionId, changes) {
  const rowCount = await database('corrections')
    .where({ id: correctionId, status: 'pending' })
    .update(changes);
  return rowCount === 1;
}

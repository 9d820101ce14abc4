/** Returns the existing row, unchanged, when a user has the `authProviderId`. */
export async function upsertUser(database, fields) {
  const [row] = await database('users')
    .insert(fields)
    .onConflict('authProviderId')
    .merge(['authProviderId'])
    .returning('*');
  return row;
}

export function findUser(database, userId) {
  return database('users').where({ id: userId, deletedAt: null }).first();
}

export function findUserByNickname(database, nickname) {
  return database('users')
    .whereRaw('lower(nickname) = lower(?)', [nickname])
    .where({ deletedAt: null })
    .first();
}

export async function updateUser(database, userId, changes) {
  const [row] = await database('users').where({ id: userId }).update(changes).returning('*');
  return row;
}

export async function purgeUsersDeletedBefore(database, time) {
  await database('users').where('deletedAt', '<', time).delete();
}

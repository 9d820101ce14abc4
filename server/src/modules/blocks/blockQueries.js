export async function insertBlock(database, block) {
  await database('blocks').insert(block).onConflict(['blockerId', 'blockedId']).ignore();
}

export async function deleteBlock(database, { blockerId, blockedId }) {
  await database('blocks').where({ blockerId, blockedId }).delete();
}

export async function listBlockedUserIds(database, blockerId) {
  const rows = await database('blocks').select('blockedId').where({ blockerId });
  return rows.map((row) => row.blockedId);
}

export function listBlockedUsers(database, blockerId) {
  return database('blocks')
    .join('users', 'users.id', 'blocks.blockedId')
    .select('users.id', 'users.nickname', { blockedAt: 'blocks.createdAt' })
    .where({ blockerId, 'users.deletedAt': null })
    .orderBy([{ column: 'blocks.createdAt', order: 'desc' }, 'users.nickname']);
}

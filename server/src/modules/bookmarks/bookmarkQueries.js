export function listBookmarks(database, userId) {
  return database('bookmarks')
    .select('campsiteId', 'createdAt')
    .where({ userId })
    .orderBy([{ column: 'createdAt', order: 'desc' }, 'campsiteId']);
}

export async function countBookmarks(database, userId) {
  const { rowCount } = await database('bookmarks')
    .where({ userId })
    .count({ rowCount: '*' })
    .first();
  return rowCount;
}

/** Returns the stored row. An existing row keeps its createdAt. */
export async function upsertBookmark(database, fields) {
  const [row] = await database('bookmarks')
    .insert(fields)
    .onConflict(['userId', 'campsiteId'])
    .merge(['campsiteId'])
    .returning('*');
  return row;
}

export async function deleteBookmark(database, userId, campsiteId) {
  await database('bookmarks').where({ userId, campsiteId }).delete();
}

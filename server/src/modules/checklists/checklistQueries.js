export function listChecklists(database, ownerId) {
  return database('checklists')
    .select('id', 'title', 'order', 'items', 'version', 'updatedAt')
    .where({ ownerId })
    .orderBy(['order', 'id']);
}

export function listChecklistVersions(database, ownerId) {
  return database('checklists').select('id', 'version', 'changeId').where({ ownerId });
}

export async function upsertChecklist(database, { items, ...fields }) {
  await database('checklists')
    // pg would serialize an array as a PostgreSQL array, not as JSON.
    .insert({ ...fields, items: JSON.stringify(items) })
    .onConflict(['ownerId', 'id'])
    .merge();
}

export async function deleteChecklist(database, ownerId, checklistId) {
  await database('checklists').where({ ownerId, id: checklistId }).delete();
}

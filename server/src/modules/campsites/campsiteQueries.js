function toRow({ socialLinks, ...fields }) {
  // pg would serialize an array as a PostgreSQL array, not as JSON.
  return { ...fields, socialLinks: socialLinks && JSON.stringify(socialLinks) };
}

export function findCampsite(database, campsiteId) {
  return database('campsites').where({ id: campsiteId }).first();
}

export function listCampsitesByIds(database, campsiteIds) {
  return database('campsites').whereRaw('id = any(?)', [campsiteIds]);
}

export function listCampsiteLocations(database) {
  return database('campsites')
    .select('id', 'lat', 'lng', 'region', 'locationTypes', 'floorTypes', 'amenities', 'isOutdoor')
    .orderBy('id');
}

export function getCatalogueStatistics(database) {
  return database('campsites').count({ rowCount: '*' }).max({ lastUpdatedAt: 'updatedAt' }).first();
}

export async function insertCampsite(database, fields) {
  const [row] = await database('campsites').insert(toRow(fields)).returning('*');
  return row;
}

export async function updateCampsite(database, campsiteId, changes) {
  const [row] = await database('campsites')
    .where({ id: campsiteId })
    .update(toRow(changes))
    .returning('*');
  return row;
}

import { chunk } from 'lodash-es';
import { SUMMARY_COLUMNS } from './campsiteResources.js';

const UPSERT_BATCH_SIZE = 200;

function toRow({ socialLinks, ...fields }) {
  // pg would serialize an array as a PostgreSQL array, not as JSON.
  return { ...fields, socialLinks: socialLinks && JSON.stringify(socialLinks) };
}

export function findCampsite(database, campsiteId) {
  return database('campsites').where({ id: campsiteId }).first();
}

export function lockCampsite(transaction, campsiteId) {
  return findCampsite(transaction, campsiteId).forNoKeyUpdate();
}

export function lockCampsitesBySourceIds(transaction, sourceIds) {
  return transaction('campsites')
    .whereRaw('source_id = any(?)', [sourceIds])
    .orderBy('id')
    .forNoKeyUpdate();
}

export function listCampsitesByIds(database, campsiteIds) {
  return database('campsites').whereRaw('id = any(?)', [campsiteIds]);
}

export function listCampsiteLocations(database) {
  return database('campsites')
    .select('id', 'lat', 'lng', 'region', 'locationTypes', 'floorTypes', 'amenities', 'isOutdoor')
    .orderBy('id');
}

/** Rows that are allocated in the order in which a search scans them are faster to read. */
export function listSearchRows(database) {
  return database('campsites')
    .select(...SUMMARY_COLUMNS, 'sourceId', 'searchText', 'sortName')
    .orderBy('sortName');
}

export async function getCatalogueVersion(database) {
  const catalogue = await database('campsiteCatalogue').first('version');
  return catalogue?.version ?? 'empty';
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

/** Inserts `rows`, or updates their columns where the `sourceId` exists. */
export async function upsertImportedCampsites(transaction, rows) {
  for (const batch of chunk(rows, UPSERT_BATCH_SIZE)) {
    await transaction('campsites').insert(batch).onConflict('sourceId').merge();
  }
}

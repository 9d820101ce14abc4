import { compact, union } from 'lodash-es';
import { ApiError } from '../../errors.js';
import { getSeoulDate } from '../../utils/seoulTime.js';
import * as campsiteQueries from './campsiteQueries.js';
import { toCampsite, toCampsiteSummary } from './campsiteResources.js';

export function createCampsiteService({ database, clock }) {
  const getCurrentDate = () => getSeoulDate(clock.getCurrentTime());

  async function getCampsiteRow(transaction, campsiteId) {
    const row = await campsiteQueries.findCampsite(transaction, campsiteId);
    if (!row) throw new ApiError('campsite_not_found', `No campsite has id ${campsiteId}`);
    return row;
  }

  return {
    /** Throws `campsite_not_found`. */
    async getCampsite(campsiteId, transaction = database) {
      return toCampsite(await getCampsiteRow(transaction, campsiteId), getCurrentDate());
    },

    /** Returns a Map of CampsiteSummary. Unknown and null ids have no entry. */
    async getCampsiteSummariesById(campsiteIds, transaction = database) {
      const rows = await campsiteQueries.listCampsitesByIds(transaction, compact(campsiteIds));
      const currentDate = getCurrentDate();
      return new Map(rows.map((row) => [row.id, toCampsiteSummary(row, currentDate)]));
    },

    /** Returns the position and the filterable attributes of every campsite, ordered by id. */
    listCampsiteLocations() {
      return campsiteQueries.listCampsiteLocations(database);
    },

    /** Returns a string that changes whenever a campsite is added or updated. */
    async getCatalogueVersion() {
      const { rowCount, lastUpdatedAt } = await campsiteQueries.getCatalogueStatistics(database);
      return `${rowCount}-${Number(lastUpdatedAt)}`;
    },

    async createCampsite(transaction, fields) {
      const updatedAt = clock.getCurrentTime();
      const row = await campsiteQueries.insertCampsite(transaction, { ...fields, updatedAt });
      return toCampsite(row, getCurrentDate());
    },

    /** Applies a moderator's `changes` and records their names, so that imports keep them. */
    async editCampsite(transaction, campsiteId, changes) {
      const { editedFields } = await getCampsiteRow(transaction, campsiteId);
      const row = await campsiteQueries.updateCampsite(transaction, campsiteId, {
        ...changes,
        editedFields: union(editedFields, Object.keys(changes)),
        updatedAt: clock.getCurrentTime(),
      });
      return toCampsite(row, getCurrentDate());
    },
  };
}

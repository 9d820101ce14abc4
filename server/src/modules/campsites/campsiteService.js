import { isUndefined, omitBy, union } from 'lodash-es';
import { ApiError } from '../../errors.js';
import { getSeoulDate } from '../../utils/seoulTime.js';
import { createCampsiteCache } from './campsiteCache.js';
import { importGoCampingRecords } from './campsiteImport.js';
import * as campsiteQueries from './campsiteQueries.js';
import { toCampsite, toCampsiteSearchResult, toCampsiteSummary } from './campsiteResources.js';
import { searchCampsiteRows } from './campsiteSearch.js';
import { createSearchColumns } from './searchText.js';

function assertFound(row, campsiteId) {
  if (!row) throw new ApiError('campsite_not_found', `No campsite has id ${campsiteId}`);
}

export function createCampsiteService({ database, clock }) {
  const campsiteCache = createCampsiteCache(database);
  const getCurrentDate = () => getSeoulDate(clock.getCurrentTime());

  async function getResourcesById(campsiteIds, toResource) {
    const rows = await campsiteCache.listRowsByIds(campsiteIds);
    const currentDate = getCurrentDate();
    return new Map(rows.map((row) => [row.id, toResource(row, currentDate)]));
  }

  return {
    /** Throws `campsite_not_found`. */
    async getCampsite(campsiteId, transaction = database) {
      const row = await campsiteQueries.findCampsite(transaction, campsiteId);
      assertFound(row, campsiteId);
      return toCampsite(row, getCurrentDate());
    },

    async searchCampsites(parameters) {
      const page = searchCampsiteRows(await campsiteCache.getSearchIndex(), parameters);
      const currentDate = getCurrentDate();
      return {
        ...page,
        items: page.items.map((match) => toCampsiteSearchResult(match, currentDate)),
      };
    },

    /** Returns a Map of Campsite. Unknown ids have no entry. */
    getCampsitesById(campsiteIds) {
      return getResourcesById(campsiteIds, toCampsite);
    },

    /** Returns a Map of CampsiteSummary. Unknown and null ids have no entry. */
    getCampsiteSummariesById(campsiteIds) {
      return getResourcesById(campsiteIds, toCampsiteSummary);
    },

    /** Returns the position and the filterable attributes of every campsite, ordered by id. */
    listCampsiteLocations() {
      return campsiteQueries.listCampsiteLocations(database);
    },

    /** Returns a string that changes whenever a campsite is added or updated. */
    getCatalogueVersion() {
      return campsiteQueries.getCatalogueVersion(database);
    },

    async createCampsite(transaction, fields) {
      const row = await campsiteQueries.insertCampsite(transaction, {
        ...fields,
        ...createSearchColumns(fields),
        updatedAt: clock.getCurrentTime(),
      });
      return toCampsite(row, getCurrentDate());
    },

    /** Applies a moderator's `changes` and records their names, so that imports keep them. */
    async editCampsite(transaction, campsiteId, changes) {
      const currentRow = await campsiteQueries.lockCampsite(transaction, campsiteId);
      assertFound(currentRow, campsiteId);
      const changedFields = omitBy(changes, isUndefined);
      const row = await campsiteQueries.updateCampsite(transaction, campsiteId, {
        ...changedFields,
        ...createSearchColumns({ ...currentRow, ...changedFields }),
        editedFields: union(currentRow.editedFields, Object.keys(changedFields)),
        updatedAt: clock.getCurrentTime(),
      });
      return toCampsite(row, getCurrentDate());
    },

    /** Returns `{ addedCount, updatedCount, unchangedCount, skippedRecords }`. */
    importCampsites(goCampingRecords) {
      return database.transaction((transaction) =>
        importGoCampingRecords(transaction, goCampingRecords, clock.getCurrentTime()),
      );
    },
  };
}

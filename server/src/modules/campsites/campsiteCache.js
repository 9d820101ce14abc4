import { compact } from 'lodash-es';
import { createAsyncCache } from '../../utils/asyncCache.js';
import * as campsiteQueries from './campsiteQueries.js';
import { createSearchIndex } from './searchIndex.js';

/**
 * Keeps campsite rows in memory. Each read checks the catalogue's version, so a write by any
 * process is visible at once.
 */
export function createCampsiteCache(database) {
  const searchIndexCache = createAsyncCache({ max: 1 });
  const rowMapCache = createAsyncCache({ max: 1 });

  return {
    async getSearchIndex() {
      const version = await campsiteQueries.getCatalogueVersion(database);
      return searchIndexCache.getValue(version, async () =>
        createSearchIndex(await campsiteQueries.listSearchRows(database)),
      );
    },

    /** Omits unknown and null ids. */
    async listRowsByIds(campsiteIds) {
      const version = await campsiteQueries.getCatalogueVersion(database);
      const rowsById = await rowMapCache.getValue(version, () => new Map());
      const uncachedIds = campsiteIds.filter((id) => id !== null && !rowsById.has(id));
      if (uncachedIds.length > 0) {
        const rows = await campsiteQueries.listCampsitesByIds(database, uncachedIds);
        for (const row of rows) rowsById.set(row.id, row);
      }
      return compact(campsiteIds.map((id) => rowsById.get(id)));
    },
  };
}

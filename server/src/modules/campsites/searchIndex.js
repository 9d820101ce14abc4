import * as campsiteQueries from './campsiteQueries.js';

/**
 * Returns `getSearchRows()`, which resolves to this process's copy of every campsite's searchable
 * columns. Each call compares the catalogue version, so a write by any process is seen at once.
 */
export function createSearchIndex(database) {
  let index = null;

  async function loadRows() {
    try {
      return await campsiteQueries.listSearchRows(database);
    } catch (error) {
      index = null;
      throw error;
    }
  }

  return async function getSearchRows() {
    const version = await campsiteQueries.getCatalogueVersion(database);
    if (index?.version !== version) index = { version, rowsPromise: loadRows() };
    return index.rowsPromise;
  };
}

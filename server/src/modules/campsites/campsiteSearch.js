import { createPage, decodeCursor } from '../../database/pagination.js';
import { ApiError } from '../../errors.js';
import { countMatchingCampsites, listMatchingCampsites } from './campsiteSearchQueries.js';
import { parseSearchTerms } from './searchRules.js';

const SORT_ORDERS = {
  name: { sortColumn: 'sortName', cursorTypes: ['text', 'id'] },
  nearest: { sortColumn: 'distanceKm', cursorTypes: ['number', 'id'] },
};

function parsePosition({ lat, lng, sort }) {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== undefined || lng !== undefined) {
    throw new ApiError('invalid_request', 'lat and lng must be given together');
  }
  if (sort === 'nearest')
    throw new ApiError('invalid_request', 'sort=nearest requires lat and lng');
  return null;
}

/** Returns a page of campsite rows with `totalCount`, for the parameters of `GET /campsites`. */
export async function searchCampsiteRows(database, parameters) {
  const { query = '', lat, lng, sort, cursor, limit, ...attributeFilters } = parameters;
  const filters = { ...attributeFilters, terms: parseSearchTerms(query) };
  const position = parsePosition({ lat, lng, sort });
  const { sortColumn, cursorTypes } = SORT_ORDERS[sort ?? (position ? 'nearest' : 'name')];

  const rows = await listMatchingCampsites(database, filters, {
    position,
    sortColumn,
    afterKey: decodeCursor(cursor, cursorTypes),
    limit: limit + 1,
  });
  const page = createPage(rows, limit, (row) => [row[sortColumn], row.id]);
  const isOnlyPage = !cursor && !page.nextCursor;
  const totalCount = isOnlyPage ? rows.length : await countMatchingCampsites(database, filters);
  return { ...page, totalCount };
}

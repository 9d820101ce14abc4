import { compact, dropWhile, map, sortBy } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import { ApiError } from '../../errors.js';
import { parseSearchTerms } from './searchText.js';

const KM_PER_LATITUDE_DEGREE = 111.195;

function parsePosition({ lat, lng, sort }) {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== undefined || lng !== undefined) {
    throw new ApiError('invalid_request', 'lat and lng must be given together');
  }
  if (sort === 'nearest') {
    throw new ApiError('invalid_request', 'sort=nearest requires lat and lng');
  }
  return null;
}

/** The equirectangular approximation, which is accurate over distances within Korea. */
function getDistanceKm(origin, destination) {
  const meanLatRadians = ((origin.lat + destination.lat) / 2) * (Math.PI / 180);
  const eastDegrees = (destination.lng - origin.lng) * Math.cos(meanLatRadians);
  const northDegrees = destination.lat - origin.lat;
  return Math.sqrt(eastDegrees ** 2 + northDegrees ** 2) * KM_PER_LATITUDE_DEGREE;
}

function filterRows(rows, parameters) {
  const { query = '', region, isOutdoor, locationTypes, floorTypes, amenities = [] } = parameters;
  const predicates = compact([
    region && ((row) => row.region === region),
    isOutdoor !== undefined && ((row) => row.isOutdoor === isOutdoor),
    locationTypes && ((row) => locationTypes.some((type) => row.locationTypes.includes(type))),
    floorTypes && ((row) => floorTypes.some((type) => row.floorTypes.includes(type))),
    ...amenities.map((amenity) => (row) => row.amenities.includes(amenity)),
    ...parseSearchTerms(query).map((term) => (row) => row.searchText.includes(term)),
  ]);
  return predicates.reduce((matchingRows, predicate) => matchingRows.filter(predicate), rows);
}

/** A sort key is `[sortName, id]` or `[distanceKm, id]`. */
function isOrderedBefore([firstValue, firstId], [secondValue, secondId]) {
  return firstValue === secondValue ? firstId < secondId : firstValue < secondValue;
}

function getPageByName(rows, { cursor, limit }) {
  const getSortKey = (row) => [row.sortName, row.id];
  const cursorKey = decodeCursor(cursor, ['text', 'id']);
  const remainingRows = cursorKey
    ? dropWhile(rows, (row) => !isOrderedBefore(cursorKey, getSortKey(row)))
    : rows;
  return createPage(remainingRows, limit, getSortKey);
}

/** Keeps only the nearest `limit + 1` rows in order, which avoids sorting them all. */
function getPageByDistance(rows, { cursor, limit }, position) {
  const getSortKey = (row) => [getDistanceKm(position, row), row.id];
  const cursorKey = decodeCursor(cursor, ['number', 'id']);
  const nearestEntries = [];
  for (const row of rows) {
    const sortKey = getSortKey(row);
    if (cursorKey && !isOrderedBefore(cursorKey, sortKey)) continue;
    if (nearestEntries.length > limit) {
      if (isOrderedBefore(nearestEntries[limit].sortKey, sortKey)) continue;
      nearestEntries.pop();
    }
    const index = nearestEntries.findLastIndex((entry) => isOrderedBefore(entry.sortKey, sortKey));
    nearestEntries.splice(index + 1, 0, { row, sortKey });
  }
  return createPage(map(nearestEntries, 'row'), limit, getSortKey);
}

/** Returns `rows` in the order that searchCampsiteRows expects, whatever the database's collation. */
export function sortSearchRows(rows) {
  return sortBy(rows, 'sortName', 'id');
}

/**
 * Applies the parameters of `GET /campsites` to `rows`.
 * Returns a page of `{ row, distanceKm }` with `totalCount`.
 */
export function searchCampsiteRows(rows, parameters) {
  const position = parsePosition(parameters);
  const matchingRows = filterRows(rows, parameters);
  const { items, nextCursor } =
    position && parameters.sort !== 'name'
      ? getPageByDistance(matchingRows, parameters, position)
      : getPageByName(matchingRows, parameters);

  return {
    items: items.map((row) => ({ row, distanceKm: position && getDistanceKm(position, row) })),
    nextCursor,
    totalCount: matchingRows.length,
  };
}

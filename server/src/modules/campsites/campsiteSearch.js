import { compact, dropWhile, map } from 'lodash-es';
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

function listMatchingRows(searchIndex, parameters) {
  const { query = '', region, isOutdoor, locationTypes, floorTypes, amenities = [] } = parameters;
  const terms = parseSearchTerms(query);
  // Several types combine with OR, so only a single one is required of every match.
  const requiredTypes = [locationTypes, floorTypes].filter((types) => types?.length === 1).flat();
  const attributes = compact([region, ...requiredTypes, ...amenities]);
  const candidateRows = searchIndex.listCandidateRows({ attributes, terms });

  const predicates = compact([
    region && ((row) => row.region === region),
    isOutdoor !== undefined && ((row) => row.isOutdoor === isOutdoor),
    locationTypes && ((row) => locationTypes.some((type) => row.locationTypes.includes(type))),
    floorTypes && ((row) => floorTypes.some((type) => row.floorTypes.includes(type))),
    ...amenities.map((amenity) => (row) => row.amenities.includes(amenity)),
    ...terms.map((term) => (row) => row.searchText.includes(term)),
  ]);
  return predicates.reduce((rows, predicate) => rows.filter(predicate), candidateRows);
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
  let maxDistanceKm = Infinity;
  for (const row of rows) {
    // The difference in latitude alone rules out most rows.
    if (Math.abs(row.lat - position.lat) * KM_PER_LATITUDE_DEGREE > maxDistanceKm) continue;
    const sortKey = getSortKey(row);
    if (cursorKey && !isOrderedBefore(cursorKey, sortKey)) continue;

    const index = nearestEntries.findLastIndex((entry) => isOrderedBefore(entry.sortKey, sortKey));
    nearestEntries.splice(index + 1, 0, { row, sortKey });
    if (nearestEntries.length > limit + 1) {
      nearestEntries.pop();
      [maxDistanceKm] = nearestEntries[limit].sortKey;
    }
  }
  return createPage(map(nearestEntries, 'row'), limit, getSortKey);
}

/**
 * Applies the parameters of `GET /campsites` to the rows of `searchIndex`.
 * Returns a page of `{ row, distanceKm }` with `totalCount`.
 */
export function searchCampsiteRows(searchIndex, parameters) {
  const position = parsePosition(parameters);
  const matchingRows = listMatchingRows(searchIndex, parameters);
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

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

function includesAny(values, selectedValues) {
  return !selectedValues || selectedValues.some((value) => values.includes(value));
}

function filterRows(rows, parameters) {
  const { query = '', region, isOutdoor, locationTypes, floorTypes, amenities = [] } = parameters;
  const terms = parseSearchTerms(query);
  return rows.filter(
    (row) =>
      (region === undefined || row.region === region) &&
      (isOutdoor === undefined || row.isOutdoor === isOutdoor) &&
      includesAny(row.locationTypes, locationTypes) &&
      includesAny(row.floorTypes, floorTypes) &&
      amenities.every((amenity) => row.amenities.includes(amenity)) &&
      terms.every((term) => row.searchText.includes(term)),
  );
}

function isOrderedBefore(first, second) {
  if (first.sortValue === second.sortValue) return first.id < second.id;
  return first.sortValue < second.sortValue;
}

/** Returns the first `count` of `matches` in order, without the cost of sorting them all. */
function selectFirstMatches(matches, count) {
  const selectedMatches = [];
  for (const match of matches) {
    const index = selectedMatches.findLastIndex((other) => isOrderedBefore(other, match)) + 1;
    if (index === count) continue;
    selectedMatches.splice(index, 0, match);
    if (selectedMatches.length > count) selectedMatches.pop();
  }
  return selectedMatches;
}

/**
 * Applies the parameters of `GET /campsites` to `rows`.
 * Returns a page of `{ row, distanceKm }` with `totalCount`.
 */
export function searchCampsiteRows(rows, parameters) {
  const { sort, cursor, limit } = parameters;
  const position = parsePosition(parameters);
  const isNearestFirst = position !== null && sort !== 'name';
  const cursorKey = decodeCursor(cursor, [isNearestFirst ? 'number' : 'text', 'id']);
  const lastMatch = cursorKey && { sortValue: cursorKey[0], id: cursorKey[1] };

  const matches = filterRows(rows, parameters).map((row) => {
    const distanceKm = position && getDistanceKm(position, row);
    return { row, distanceKm, id: row.id, sortValue: isNearestFirst ? distanceKm : row.sortName };
  });
  const remainingMatches = lastMatch
    ? matches.filter((match) => isOrderedBefore(lastMatch, match))
    : matches;
  const pageMatches = selectFirstMatches(remainingMatches, limit + 1);

  return {
    ...createPage(pageMatches, limit, (match) => [match.sortValue, match.id]),
    totalCount: matches.length,
  };
}

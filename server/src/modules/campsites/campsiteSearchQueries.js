import { createSubstringPattern } from '../../utils/text.js';
import { SUMMARY_COLUMNS } from './campsiteResources.js';

const KM_PER_LATITUDE_DEGREE = 111.195;

function selectMatches(database, filters) {
  const { terms, region, locationTypes, floorTypes, amenities, isOutdoor } = filters;
  const query = database('campsites');
  for (const term of terms) query.where('searchText', 'like', createSubstringPattern(term));
  if (region) query.where({ region });
  if (locationTypes) query.whereRaw('location_types && ?', [locationTypes]);
  if (floorTypes) query.whereRaw('floor_types && ?', [floorTypes]);
  if (amenities) query.whereRaw('amenities @> ?', [amenities]);
  if (isOutdoor !== undefined) query.where({ isOutdoor });
  return query;
}

/** The equirectangular approximation needs no trigonometry per row, and suits Korea's extent. */
function createDistanceExpression(database, { lat, lng }) {
  return database.raw('(point((lng - ?) * ?, lat - ?) <-> point(0, 0)) * ?', [
    lng,
    Math.cos((lat * Math.PI) / 180),
    lat,
    KM_PER_LATITUDE_DEGREE,
  ]);
}

/** `sortColumn` is 'sortName' or 'distanceKm'. `afterKey` is its value and the id of the last row. */
export function listMatchingCampsites(
  database,
  filters,
  { position, sortColumn, afterKey, limit },
) {
  const distanceKm = position && createDistanceExpression(database, position);
  const sortExpression = sortColumn === 'distanceKm' ? distanceKm : database.ref(sortColumn);
  const query = selectMatches(database, filters).select(...SUMMARY_COLUMNS, 'sourceId', 'sortName');
  if (position) query.select({ distanceKm });
  if (afterKey) query.whereRaw('(?, id) > (?, ?)', [sortExpression, ...afterKey]);
  return query.orderBy([sortColumn, 'id']).limit(limit);
}

export async function countMatchingCampsites(database, filters) {
  const { rowCount } = await selectMatches(database, filters).count({ rowCount: '*' }).first();
  return rowCount;
}

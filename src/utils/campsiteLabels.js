import round from 'lodash/round';
import { i18n } from '../locales/i18n';
import { getAttributeLabel } from './campsiteFilters';

const MIN_DISTANCE_KM = 0.1;

/** Returns "0.4 km" or "38 km", or null when `distanceKm` is unknown. */
export function formatDistance(distanceKm) {
  if (typeof distanceKm !== 'number') return null;
  const roundedDistanceKm = round(distanceKm, distanceKm < 10 ? 1 : 0);
  return i18n.t('campsite.distance', { distanceKm: Math.max(roundedDistanceKm, MIN_DISTANCE_KM) });
}

/** Returns the campsite's location types and floor types as `{ group, value, label }`. */
export function listCampsiteTypes(campsite) {
  return ['locationTypes', 'floorTypes'].flatMap((group) =>
    campsite[group].map((value) => ({ group, value, label: getAttributeLabel(group, value) })),
  );
}

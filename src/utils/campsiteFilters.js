import xor from 'lodash/xor';
import { AMENITIES, FLOOR_TYPES, LOCATION_TYPES, REGIONS } from '../config/campsiteAttributes';
import { i18n } from '../locales/i18n';

export const EMPTY_FILTERS = {
  region: null,
  locationTypes: [],
  floorTypes: [],
  amenities: [],
  isOutdoor: false,
};

/** The options of each filter group. `region` takes one value; the others take a list. */
export const FILTER_OPTIONS = {
  region: REGIONS,
  locationTypes: LOCATION_TYPES,
  floorTypes: FLOOR_TYPES,
  amenities: AMENITIES,
};

export const FILTER_GROUPS = Object.keys(FILTER_OPTIONS);

export function getSelectedValues(filters, group) {
  if (group !== 'region') return filters[group];
  return filters.region ? [filters.region] : [];
}

export function toggleFilterValue(filters, group, value) {
  if (group !== 'region') return { ...filters, [group]: xor(filters[group], [value]) };
  return { ...filters, region: filters.region === value ? null : value };
}

/** Includes `isCalmWeatherOnly`, which only the map sets. */
export function countActiveFilters(filters) {
  const selectedValues = FILTER_GROUPS.flatMap((group) => getSelectedValues(filters, group));
  return [...selectedValues, filters.isOutdoor, filters.isCalmWeatherOnly].filter(Boolean).length;
}

export function getAttributeLabel(group, value) {
  return i18n.t(`attributes.${group === 'region' ? 'regions' : group}.${value}`);
}

/** Returns the request parameters for `filters`. `isOutdoor=false` would exclude outdoor sites. */
export function toFilterParameters(filters) {
  return { ...filters, isOutdoor: filters.isOutdoor || undefined };
}

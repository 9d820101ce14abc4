/** The day's strongest gust in m/s, and its total rain. */
export const CALM_WEATHER_LIMITS = { maxWindGust: 8, maxPrecipMm: 1 };

function includesAny(values, selectedValues) {
  return selectedValues.length === 0 || selectedValues.some((value) => values.includes(value));
}

/** Matches as Search does: any selected location type and floor type, and every selected amenity. */
export function filterMarkers(markers, filters) {
  return markers.filter(
    (marker) =>
      (!filters.region || marker.region === filters.region) &&
      (!filters.isOutdoor || marker.isOutdoor) &&
      includesAny(marker.locationTypes, filters.locationTypes) &&
      includesAny(marker.floorTypes, filters.floorTypes) &&
      filters.amenities.every((amenity) => marker.amenities.includes(amenity)),
  );
}

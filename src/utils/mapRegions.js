// A region is react-native-maps' { latitude, longitude, latitudeDelta, longitudeDelta }.
// Sizes and screen positions are in points.

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 17;

const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** From Jeju to Sokcho. The northern tip may lie under the toolbar. */
const COUNTRY_BOUNDS = { south: 33.15, north: 38.2, west: 125.9, east: 129.7 };
/** Includes the outlying islands. */
const SERVICE_BOUNDS = { south: 33, north: 38.7, west: 124.5, east: 131.9 };

/** Returns the Web Mercator ordinate, scaled like degrees of longitude. */
function projectLat(lat) {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLat(ordinate) {
  return Math.atan(Math.sinh(ordinate * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function getZoom({ longitudeDelta }, width) {
  // Android reports a negative longitudeDelta across the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return Math.log2((360 * width) / (TILE_SIZE * lngSpan));
}

/** Returns the region at `zoom` that shows `position` horizontally centred, at `screenY`. */
export function createRegion({ position, zoom, mapSize, screenY }) {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const topOrdinate = projectLat(position.lat) + screenY * degreesPerPoint;
  const north = unprojectLat(topOrdinate);
  const south = unprojectLat(topOrdinate - mapSize.height * degreesPerPoint);
  return {
    latitude: (north + south) / 2,
    longitude: position.lng,
    latitudeDelta: north - south,
    longitudeDelta: mapSize.width * degreesPerPoint,
  };
}

/** Returns the region that fits the country between the screen positions `topY` and `bottomY`. */
export function createCountryRegion({ mapSize, topY, bottomY }) {
  const { south, north, west, east } = COUNTRY_BOUNDS;
  const zoom = Math.min(
    getZoom({ longitudeDelta: east - west }, mapSize.width),
    getZoom({ longitudeDelta: projectLat(north) - projectLat(south) }, bottomY - topY),
  );
  const position = { lat: (north + south) / 2, lng: (east + west) / 2 };
  return createRegion({ position, zoom, mapSize, screenY: (topY + bottomY) / 2 });
}

export function isInServiceArea({ lat, lng }) {
  const { south, north, west, east } = SERVICE_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

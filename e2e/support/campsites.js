/** Returns the id of the dev seed's campsite number `campsiteNumber`. */
export function getSeededCampsiteId(campsiteNumber) {
  return `00000000-0000-4000-8000-${String(campsiteNumber).padStart(12, '0')}`;
}

export const CLOUD_RIDGE_ID = getSeededCampsiteId(1);
export const MIRROR_LAKE_ID = getSeededCampsiteId(2);
export const SUNSET_PINES_ID = getSeededCampsiteId(3);
export const COLDWATER_VALLEY_ID = getSeededCampsiteId(5);
export const STARFIELD_PLATEAU_ID = getSeededCampsiteId(6);

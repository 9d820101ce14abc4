import Supercluster from 'supercluster';

/** The selected campsite and the user's position bring the total to 80. */
const MAX_CLUSTER_COUNT = 78;
/** Campsites that are still together here are about 100 m apart at most, and never separate. */
const MAX_CLUSTER_ZOOM = 16;
const CLUSTER_RADIUS_POINTS = 54;
/** Markers just off screen are mounted too, so that a short pan reveals no gap. */
const VIEWPORT_SCALE = 1.3;

export function createClusterIndex(markers) {
  const options = { radius: CLUSTER_RADIUS_POINTS, extent: 256, maxZoom: MAX_CLUSTER_ZOOM };
  return new Supercluster(options).load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: marker,
      geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
    })),
  );
}

function toMapItem({ properties, geometry }) {
  if (!properties.cluster) return properties;
  const [lng, lat] = geometry.coordinates;
  const { cluster_id: clusterId, point_count: campsiteCount } = properties;
  return { id: `cluster-${lat}-${lng}`, lat, lng, clusterId, campsiteCount };
}

/**
 * Returns the campsite markers and the clusters (those with `campsiteCount`) around `region`. Where
 * there would be too many, it clusters as at a lower zoom. The order is stable, because React
 * moves a native marker by removing and adding it.
 */
export function listMapItems(clusterIndex, region, zoom) {
  const lngRadius = (region.longitudeDelta * VIEWPORT_SCALE) / 2;
  const latRadius = (region.latitudeDelta * VIEWPORT_SCALE) / 2;
  const bounds = [
    region.longitude - lngRadius,
    region.latitude - latRadius,
    region.longitude + lngRadius,
    region.latitude + latRadius,
  ];
  const features = clusterIndex.getClusters(bounds, Math.min(zoom, MAX_CLUSTER_ZOOM));
  if (features.length > MAX_CLUSTER_COUNT) return listMapItems(clusterIndex, region, zoom - 1);
  return features.map(toMapItem).sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Returns the zoom at which the cluster splits, or null when its campsites never separate. */
export function getExpansionZoom(clusterIndex, clusterId) {
  const expansionZoom = clusterIndex.getClusterExpansionZoom(clusterId);
  return expansionZoom > MAX_CLUSTER_ZOOM ? null : expansionZoom;
}

export function listClusterCampsiteIds(clusterIndex, clusterId) {
  return clusterIndex.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.id);
}

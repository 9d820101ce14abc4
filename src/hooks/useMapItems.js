import { useMemo, useState } from 'react';
import { MAX_ZOOM } from '../utils/mapRegions';
import {
  createClusterIndex,
  getExpansionZoom,
  listClusterCampsiteIds,
  listMapItems,
} from '../utils/markerClustering';

/** A native map fits a region only approximately; this keeps it above the intended zoom level. */
const ZOOM_MARGIN = 0.4;

/**
 * Clusters `markers` for the camera's region and handles presses on the result. `selection` is
 * `{ item, campsiteIds }`: a campsite's marker, or a cluster whose campsites share a position.
 */
export function useMapItems(markers, camera) {
  const { region, zoom } = camera;
  const [selection, setSelection] = useState(null);
  const selectedItemId = selection?.item.id;
  const clusterIndex = useMemo(() => createClusterIndex(markers), [markers]);

  const items = useMemo(() => {
    if (!region) return [];
    const regionItems = listMapItems(clusterIndex, region, zoom);
    // The selected campsite keeps its own marker when zooming out absorbs it into a cluster.
    const selectedMarker = selectedItemId && markers.find(({ id }) => id === selectedItemId);
    return selectedMarker && !regionItems.includes(selectedMarker)
      ? [...regionItems, selectedMarker]
      : regionItems;
  }, [clusterIndex, markers, region, zoom, selectedItemId]);

  function selectItem(item, campsiteIds) {
    setSelection({ item, campsiteIds });
    camera.showAboveSheet(item);
  }

  function pressCluster(cluster) {
    const expansionZoom = getExpansionZoom(clusterIndex, cluster.clusterId);
    if (expansionZoom === null) {
      selectItem(cluster, listClusterCampsiteIds(clusterIndex, cluster.clusterId));
      return;
    }
    // A crowded region is clustered as at a lower zoom, so expansionZoom can be the current one.
    const targetZoom = Math.max(expansionZoom, Math.floor(zoom) + 1) + ZOOM_MARGIN;
    setSelection(null);
    camera.showPosition(cluster, Math.min(targetZoom, MAX_ZOOM));
  }

  return {
    items,
    selection,
    pressItem: (item) => (item.campsiteCount ? pressCluster(item) : selectItem(item, [item.id])),
    clearSelection: () => setSelection(null),
  };
}

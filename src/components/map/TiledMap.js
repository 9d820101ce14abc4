import { Platform, StyleSheet } from 'react-native';
import { API_URL, MAPBOX_ACCESS_TOKEN, MAPBOX_API_URL } from '../../config/environment';
import { useAdapters } from '../../context/AdaptersContext';
import { MAX_ZOOM, MIN_ZOOM } from '../../utils/mapRegions';

const BASE_URL_TEMPLATE = `${MAPBOX_API_URL}/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=${MAPBOX_ACCESS_TOKEN}`;
/** Both layers have tiles of 256 points at twice the density. */
const TILE_PIXEL_SIZE = 512;
/** Keeps Apple's Legal link beside its logo, clear of MapAttribution. A zero inset is ignored. */
const LEGAL_LABEL_INSETS = { top: 0, right: 0, bottom: 12, left: 62 };

/** Mapbox tiles in place of the platform's map. `overlay` is `{ version, layer, epochHour }`. */
export default function TiledMap({ overlay, children, ...mapProps }) {
  const { MapView, UrlTile } = useAdapters().map;

  return (
    <MapView
      // Apple Maps has no "none" type; shouldReplaceMapContent hides it instead.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // The zoom is derived from longitudeDelta, which rotation and pitch would distort.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      legalLabelInsets={LEGAL_LABEL_INSETS}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    >
      {/* iOS draws the layer that was updated last on top, so these props must never change. */}
      <UrlTile
        urlTemplate={BASE_URL_TEMPLATE}
        tileSize={TILE_PIXEL_SIZE}
        zIndex={-2}
        shouldReplaceMapContent
      />
      {overlay && (
        // No tileCachePath: that cache ignores the URL and would show another hour's tiles.
        <UrlTile
          urlTemplate={`${API_URL}/map/tiles/${overlay.version}/${overlay.layer}/${overlay.epochHour}/{z}/{x}/{y}.png`}
          tileSize={TILE_PIXEL_SIZE}
          zIndex={-1}
        />
      )}
      {children}
    </MapView>
  );
}

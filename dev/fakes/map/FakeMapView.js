import { Map as PigeonMap } from 'pigeon-maps';
import { Children, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { getZoom } from '../../../src/utils/mapRegions';
import { ProjectionContext } from './FakeMarker';
import FakeTile, { UrlTemplatesContext } from './FakeTile';

/** pigeon-maps gives its container a light grey inline background. */
const TRANSPARENT_CONTAINER_CSS = 'div:has(> .pigeon-tiles-box) { background: none !important }';

function toCenter({ latitude, longitude }) {
  return [latitude, longitude];
}

/** pigeon-maps passes its projection, state and camera control to its direct children only. */
function MapContent({ mapRef, latLngToPixel, mapState, setCenterZoom, children }) {
  useImperativeHandle(mapRef, () => ({
    animateToRegion: (region) => setCenterZoom(toCenter(region), getZoom(region, mapState.width)),
    animateCamera: ({ center }) => setCenterZoom(toCenter(center), mapState.zoom),
  }));
  return <ProjectionContext value={{ latLngToPixel }}>{children}</ProjectionContext>;
}

export default function FakeMapView({
  ref,
  initialRegion,
  minZoomLevel,
  maxZoomLevel,
  onMapReady,
  onPress,
  onRegionChangeComplete,
  style,
  children,
}) {
  const [initialZoom, setInitialZoom] = useState(null);
  const urlTemplates = Children.toArray(children).flatMap((child) => child.props.urlTemplate ?? []);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setInitialZoom(getZoom(initialRegion, layout.width));
  }

  function handleBoundsChange({ center, bounds: { ne, sw }, initial: isInitial }) {
    if (isInitial) onMapReady();
    // A hidden screen has no size, and so no bounds.
    if (ne[1] <= sw[1]) return;
    onRegionChangeComplete({
      latitude: center[0],
      longitude: center[1],
      latitudeDelta: ne[0] - sw[0],
      longitudeDelta: ne[1] - sw[1],
    });
  }

  return (
    <View style={style} onLayout={handleLayout}>
      <style>{TRANSPARENT_CONTAINER_CSS}</style>
      {initialZoom !== null && (
        <UrlTemplatesContext value={urlTemplates}>
          <PigeonMap
            defaultCenter={toCenter(initialRegion)}
            defaultZoom={initialZoom}
            minZoom={minZoomLevel}
            maxZoom={maxZoomLevel}
            zoomSnap={false}
            attribution={false}
            provider={(x, y, z) => `${z}/${x}/${y}`}
            tileComponent={FakeTile}
            onClick={onPress}
            onBoundsChanged={handleBoundsChange}
          >
            <MapContent mapRef={ref}>{children}</MapContent>
          </PigeonMap>
        </UrlTemplatesContext>
      )}
    </View>
  );
}

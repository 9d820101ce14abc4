import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createCountryRegion, createRegion, getZoom } from '../utils/mapRegions';

// The typical heights of what covers the map.
const TOOLBAR_HEIGHT = 54;
const TIMELINE_HEIGHT = 222;
const SHEET_HEIGHT = 450;
const MIN_MARKER_CLEARANCE = 56;
const ANIMATION_DURATION_MS = 400;

/**
 * Tracks and moves the map's camera. `region` and `zoom` are those of the last completed move, and
 * null until `handleLayout` has measured the map. Android drops a move made before `isReady`.
 */
export function useMapCamera(mapRef) {
  const topY = useSafeAreaInsets().top + TOOLBAR_HEIGHT;
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const [mapSize, setMapSize] = useState(null);
  const [isReady, setIsReady] = useState(false);
  const [reportedRegion, setReportedRegion] = useState(null);

  const bottomY = mapSize && mapSize.height - TIMELINE_HEIGHT;
  const countryRegion = mapSize && createCountryRegion({ mapSize, topY, bottomY });
  const region = reportedRegion ?? countryRegion;
  const zoom = mapSize && getZoom(region, mapSize.width);

  return {
    region,
    zoom,
    countryRegion,
    isReady,
    handleMapReady: () => setIsReady(true),
    handleRegionChange: setReportedRegion,

    handleLayout({ nativeEvent }) {
      const { width, height } = nativeEvent.layout;
      // A hidden screen can report a size that leaves no room for the country.
      if (height > topY + TIMELINE_HEIGHT) setMapSize({ width, height });
    },

    showCountry() {
      mapRef.current.animateToRegion(countryRegion, duration);
    },

    showPosition(position, targetZoom) {
      const screenY = (topY + bottomY) / 2;
      const targetRegion = createRegion({ position, zoom: targetZoom, mapSize, screenY });
      mapRef.current.animateToRegion(targetRegion, duration);
    },

    /** Pans north or south, if need be, until `position` is between the toolbar and the sheet. */
    showAboveSheet(position) {
      const clearance = Math.max((mapSize.height - SHEET_HEIGHT - topY) / 2, MIN_MARKER_CLEARANCE);
      const getLatitude = (screenY) => createRegion({ position, zoom, mapSize, screenY }).latitude;
      const latitude = clamp(
        region.latitude,
        getLatitude(topY + MIN_MARKER_CLEARANCE),
        getLatitude(topY + clearance),
      );
      if (latitude === region.latitude) return;
      const center = { latitude, longitude: region.longitude };
      mapRef.current.animateCamera({ center }, { duration });
    },
  };
}

import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import CalmWeatherToggle from '../components/map/CalmWeatherToggle';
import CameraButtons from '../components/map/CameraButtons';
import CampsiteMap from '../components/map/CampsiteMap';
import MapFilterSheet from '../components/map/MapFilterSheet';
import MapLocationNotice from '../components/map/MapLocationNotice';
import { mapStyles } from '../components/map/mapStyles';
import MapToolbar from '../components/map/MapToolbar';
import MarkerStatus from '../components/map/MarkerStatus';
import SelectionSheet from '../components/map/SelectionSheet';
import TimelinePanel from '../components/map/TimelinePanel';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapItems } from '../hooks/useMapItems';
import { useMapLocation } from '../hooks/useMapLocation';
import { useMapMarkers } from '../hooks/useMapMarkers';
import { useMapTimeline } from '../hooks/useMapTimeline';
import { layout } from '../styles/layout';
import { applyOpacity, colors, spacing } from '../styles/tokens';
import { countActiveFilters, EMPTY_FILTERS } from '../utils/campsiteFilters';

/** Keeps the status bar legible over the bright end of the weather scale. */
const STATUS_BAR_GRADIENT = [0.6, 0].map((opacity) => applyOpacity(colors.background, opacity));

export default function MapScreen() {
  const insets = useSafeAreaInsets();
  const mapRef = useRef(null);
  const [layer, setLayer] = useState('wind');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  const timeline = useMapTimeline();
  const { forecast, debouncedEpochHour: epochHour } = timeline;
  const mapMarkers = useMapMarkers({ filters, layer, forecast, epochHour });
  const camera = useMapCamera(mapRef);
  const location = useMapLocation(camera);
  const mapItems = useMapItems(mapMarkers.markers, camera);

  const isCalmWeatherOnly = Boolean(forecast && filters.isCalmWeatherOnly);
  const filterCount = countActiveFilters({ ...filters, isCalmWeatherOnly });

  return (
    <Screen edges={[]}>
      <View testID="map-frame" onLayout={camera.handleLayout} style={StyleSheet.absoluteFill}>
        {camera.region && (
          <CampsiteMap
            ref={mapRef}
            initialRegion={camera.countryRegion}
            onMapReady={camera.handleMapReady}
            onRegionChangeComplete={camera.handleRegionChange}
            overlay={forecast && { version: forecast.version, layer, epochHour }}
            mapItems={mapItems}
            layer={layer}
            values={mapMarkers.values}
            userPosition={location.position}
            onItemPress={timeline.stopPlayback}
          />
        )}
      </View>
      <LinearGradient
        colors={STATUS_BAR_GRADIENT}
        style={[styles.statusBarShade, { height: insets.top + spacing.sm }]}
      />

      <View style={[mapStyles.touchTransparent, styles.controls]}>
        <MapToolbar
          layer={layer}
          onSelectLayer={setLayer}
          filterCount={filterCount}
          onOpenFilters={() => setIsFilterSheetOpen(true)}
        />
        {!mapItems.selection && (
          <>
            <View style={[mapStyles.touchTransparent, layout.fill]} />
            <View style={[mapStyles.touchTransparent, styles.buttonRow]}>
              {forecast && (
                <CalmWeatherToggle
                  isOn={isCalmWeatherOnly}
                  onChange={(isOn) => setFilters({ ...filters, isCalmWeatherOnly: isOn })}
                  epochHour={epochHour}
                  matchCount={mapMarkers.matchCount}
                />
              )}
              <CameraButtons camera={camera} location={location} />
            </View>
            <OfflineBanner
              savedAt={forecast?.fetchedAt}
              style={[mapStyles.floatingPanel, styles.offlineBanner]}
            />
            <MarkerStatus
              mapMarkers={mapMarkers}
              hasFilters={filterCount > 0}
              onClearFilters={() => setFilters(EMPTY_FILTERS)}
            />
            {location.problem && (
              <MapLocationNotice problem={location.problem} onDismiss={location.dismissProblem} />
            )}
            <TimelinePanel timeline={timeline} layer={layer} />
          </>
        )}
      </View>

      <SelectionSheet
        campsiteIds={mapItems.selection?.campsiteIds}
        onClose={mapItems.clearSelection}
      />
      <MapFilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        filters={filters}
        onChange={setFilters}
        resultCount={mapMarkers.matchCount}
        epochHour={epochHour}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBarShade: { pointerEvents: 'none' },
  controls: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  buttonRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  offlineBanner: { marginHorizontal: 0, marginBottom: 0 },
});

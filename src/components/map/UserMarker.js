import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../styles/tokens';
import MapMarker from './MapMarker';

const MARKER_SIZE = 34;

export default function UserMarker({ position }) {
  const { t } = useTranslation();
  return (
    <MapMarker
      position={position}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      zIndex={0}
      label={t('map.markers.user')}
    >
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: MARKER_SIZE / 2, backgroundColor: applyOpacity(colors.info, 0.35) },
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.info,
  },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import MapMarker from './MapMarker';

const HALO_WIDTH = spacing.xs;

function ClusterMarker({ cluster, isSelected, onPress }) {
  const { t } = useTranslation();
  const { campsiteCount } = cluster;
  const diameter = Math.round(28 + 6 * Math.log10(campsiteCount));
  const markerSize = Math.max(diameter + 2 * HALO_WIDTH, MIN_TOUCH_SIZE);

  return (
    <MapMarker
      position={cluster}
      width={markerSize}
      height={markerSize}
      zIndex={1}
      appearanceKey={`${campsiteCount}/${isSelected}`}
      label={t('search.resultCount', { count: campsiteCount })}
      isSelected={isSelected}
      onPress={() => onPress(cluster)}
    >
      <View style={styles.halo}>
        <View
          style={[
            styles.disc,
            isSelected && styles.selectedDisc,
            { width: diameter, height: diameter },
          ]}
        >
          <AppText
            variant="label"
            weight="bold"
            color={isSelected ? colors.onAccent : colors.text}
            allowFontScaling={false}
          >
            {campsiteCount}
          </AppText>
        </View>
      </View>
    </MapMarker>
  );
}

export default memo(ClusterMarker);

const styles = StyleSheet.create({
  halo: {
    padding: HALO_WIDTH,
    borderRadius: radii.sheet,
    backgroundColor: applyOpacity(colors.background, 0.3),
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.accentBright,
    backgroundColor: colors.surface,
  },
  selectedDisc: { borderColor: colors.text, backgroundColor: colors.accentBright },
});

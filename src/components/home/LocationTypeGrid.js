import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LOCATION_TYPES } from '../../config/campsiteAttributes';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import ScalePressable from '../common/ScalePressable';
import Landscape from '../illustrations/Landscape';

const GRID_ROWS = chunk(LOCATION_TYPES, 4);

export default function LocationTypeGrid({ onSelect }) {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      {GRID_ROWS.map((locationTypes) => (
        <View key={locationTypes[0]} style={styles.row}>
          {locationTypes.map((locationType) => (
            <ScalePressable
              key={locationType}
              onPress={() => onSelect(locationType)}
              style={styles.cell}
            >
              <View aria-hidden style={styles.picture}>
                <Landscape scene={locationType} />
              </View>
              <AppText
                variant="caption"
                weight="semiBold"
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`attributes.locationTypes.${locationType}`)}
              </AppText>
            </ScalePressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, gap: 6 },
  picture: { aspectRatio: 1, borderRadius: radii.card, overflow: 'hidden' },
});

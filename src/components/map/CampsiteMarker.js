import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import { isStrongGust } from '../../utils/weatherRules';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { MAP_LAYERS } from './mapLayers';
import MapMarker from './MapMarker';

const MARKER_WIDTH = 68;

/** One campsite with the `value` of `layer`, or with a campfire when `value` is null. */
function CampsiteMarker({ marker, layer, value, isSelected, onPress }) {
  const { t } = useTranslation();
  const { getColor, formatValue } = MAP_LAYERS[layer];
  const hasValue = value !== null;
  const isStrong = layer !== 'rain' && isStrongGust(value);
  const label = joinLabels([
    t('map.markers.campsite'),
    hasValue && t(`weather.spoken.${layer}`, { value: formatValue(value) }),
    isStrong && t('weather.spoken.strongWind'),
  ]);

  const valueColor = hasValue ? getColor(value) : colors.accent;
  const borderColor = isSelected ? colors.text : valueColor;
  const getContentColor = (color) => (isSelected ? colors.onAccent : color);

  return (
    <MapMarker
      position={marker}
      width={MARKER_WIDTH}
      height={MIN_TOUCH_SIZE}
      anchorY={1}
      zIndex={2}
      appearanceKey={`${label}/${isSelected}`}
      label={label}
      isSelected={isSelected}
      onPress={() => onPress(marker)}
    >
      <View style={[styles.bubble, isSelected && styles.selectedBubble, { borderColor }]}>
        {isStrong && <Icon name="warning" size={13} color={getContentColor(colors.danger)} />}
        {hasValue && !isStrong && <View style={[styles.swatch, { backgroundColor: valueColor }]} />}
        {hasValue ? (
          <AppText
            variant="label"
            weight="bold"
            color={getContentColor(colors.text)}
            allowFontScaling={false}
          >
            {formatValue(value)}
          </AppText>
        ) : (
          <Icon name="bonfire" size={16} color={getContentColor(colors.accentBright)} />
        )}
      </View>
      <View style={[styles.pointer, { borderTopColor: borderColor }]} />
    </MapMarker>
  );
}

export default memo(CampsiteMarker);

const styles = StyleSheet.create({
  bubble: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: 'auto',
    paddingHorizontal: 7,
    borderRadius: radii.button,
    borderWidth: 1.5,
    backgroundColor: colors.surface,
  },
  selectedBubble: { height: 34, borderWidth: 2.5, backgroundColor: colors.accentBright },
  swatch: { width: 9, height: 9, borderRadius: 5 },
  pointer: {
    marginTop: -1,
    borderTopWidth: 7,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderColor: 'transparent',
  },
});

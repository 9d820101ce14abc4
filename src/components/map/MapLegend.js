import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radii } from '../../styles/tokens';
import AppText from '../common/AppText';
import { MAP_LAYERS } from './mapLayers';

/** Each value is centred on its own colour. The unit takes the position of zero. */
export default function MapLegend({ layer }) {
  const { t } = useTranslation();
  const { scale, unitKey, labelKey } = MAP_LAYERS[layer];
  const unit = t(unitKey);

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.legend.label', { layer: t(labelKey), maxValue: scale.at(-1).value, unit })}
      style={styles.legend}
    >
      <LinearGradient
        colors={scale.map((stop) => stop.color)}
        locations={scale.map((_stop, index) => (index + 0.5) / scale.length)}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
      {scale.map(({ value }) => (
        <AppText
          key={value}
          variant="badge"
          weight="bold"
          align="center"
          color={value === 0 ? colors.text : colors.background}
          maxFontSizeMultiplier={1.2}
          style={layout.fill}
        >
          {value === 0 ? unit : value}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    paddingVertical: 2,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
});

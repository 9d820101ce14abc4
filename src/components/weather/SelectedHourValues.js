import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import {
  formatHour,
  formatPrecipitation,
  formatTemperature,
  formatWindDirection,
  formatWindSpeed,
} from '../../utils/weatherLabels';
import ValueLabel from './ValueLabel';
import ValueText from './ValueText';
import { getGustTextColor, getRainTextColor, SERIES_COLORS } from './weatherColors';

/** The chart's legend, with each series' value at the cursor. The chart itself announces them. */
export default function SelectedHourValues({ hour }) {
  const { t } = useTranslation();
  const series = [
    {
      fieldName: 'windGust',
      label: t('weather.gusts'),
      value: formatWindSpeed(hour.windGust),
      unit: t('weather.units.speed'),
      color: getGustTextColor(hour.windGust),
    },
    {
      fieldName: 'windSpeed',
      label: joinLabels([t('weather.wind'), formatWindDirection(hour.windDirection)]),
      value: formatWindSpeed(hour.windSpeed),
      unit: t('weather.units.speed'),
    },
    {
      fieldName: 'precipMm',
      label: t('weather.rain'),
      value: formatPrecipitation(hour.precipMm),
      unit: t('weather.units.precipitation'),
      color: getRainTextColor(hour.precipMm),
    },
  ];

  return (
    <View aria-hidden style={styles.container}>
      <View style={layout.row}>
        <ValueText variant="subtitle" weight="bold" style={layout.fill}>
          {formatHour(hour.time, new Date())}
        </ValueText>
        <ValueText variant="subtitle">{formatTemperature(hour.tempC)}</ValueText>
      </View>
      <View style={layout.compactRow}>
        {series.map(({ fieldName, label, value, unit, color }) => (
          <View key={fieldName} style={layout.fill}>
            <View style={styles.legend}>
              <View style={[styles.marker, { backgroundColor: SERIES_COLORS[fieldName] }]} />
              <ValueLabel>{label}</ValueLabel>
            </View>
            <ValueText variant="title" color={color} unit={unit}>
              {value}
            </ValueText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  marker: { width: 7, height: 7, borderRadius: 4 },
});

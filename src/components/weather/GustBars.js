import maxBy from 'lodash/maxBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { formatSeoulTime } from '../../utils/seoulTime';
import { formatWindSpeed } from '../../utils/weatherLabels';
import { STRONG_GUST_THRESHOLD_MPS } from '../../utils/weatherRules';
import { getWindColor } from '../../utils/weatherScales';
import ValueLabel from './ValueLabel';
import { getGustTextColor } from './weatherColors';

/** One bar for each of `hours`, under the peak's value and time. Renders nothing without a gust value. */
export default function GustBars({ hours }) {
  const { t } = useTranslation();
  const peakHour = maxBy(hours, 'windGust');
  if (!peakHour) return null;

  const axisMaxSpeed = Math.max(STRONG_GUST_THRESHOLD_MPS, peakHour.windGust);
  const middleHour = hours[Math.floor(hours.length / 2)];
  return (
    <View style={styles.container}>
      <View accessible style={styles.labels}>
        <ValueLabel>{t('weather.gustBars.title')}</ValueLabel>
        <ValueLabel weight="semiBold" color={getGustTextColor(peakHour.windGust)}>
          {t('weather.gustBars.peak', {
            speed: formatWindSpeed(peakHour.windGust),
            time: formatSeoulTime(peakHour.time, 'time'),
          })}
        </ValueLabel>
      </View>
      <View style={styles.columns}>
        {hours.map(({ time, windGust }) => (
          <View key={time} style={styles.column}>
            {windGust !== null && (
              <View
                style={{ flex: windGust / axisMaxSpeed, backgroundColor: getWindColor(windGust) }}
              />
            )}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.labels}>
        <ValueLabel>{t('weather.now')}</ValueLabel>
        <ValueLabel>{formatSeoulTime(middleHour.time, 'time')}</ValueLabel>
        <ValueLabel>{formatSeoulTime(hours.at(-1).time, 'time')}</ValueLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  columns: { height: 38, flexDirection: 'row', gap: 3 },
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: 4,
    backgroundColor: colors.cardBackground,
    overflow: 'hidden',
  },
});

import maxBy from 'lodash/maxBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { formatSeoulTime } from '../../utils/seoulTime';
import { formatPeriod, formatWholeWindSpeed } from '../../utils/weatherLabels';
import { getMaxValue, STRONG_GUST_THRESHOLD_MPS } from '../../utils/weatherRules';
import { getWindColor } from '../../utils/weatherScales';
import ValueLabel from './ValueLabel';
import { getGustTextColor } from './weatherColors';

const MAX_BAR_HEIGHT = 40;

/** One bar for each of `hours`. The highest carries its value. */
export default function GustBars({ hours }) {
  const { t } = useTranslation();
  const peakHour = maxBy(hours, 'windGust');
  const peakGust = getMaxValue(hours, 'windGust');
  const axisMaxSpeed = Math.max(STRONG_GUST_THRESHOLD_MPS, peakGust);
  const middleHour = hours[Math.floor(hours.length / 2)];

  const getBarStyle = ({ windGust }) =>
    windGust !== null && {
      height: (windGust / axisMaxSpeed) * MAX_BAR_HEIGHT,
      backgroundColor: getWindColor(windGust),
    };

  return (
    <View
      accessible
      role="img"
      aria-label={t('weather.spoken.gustBars', {
        period: formatPeriod(hours, new Date()),
        speed: formatWholeWindSpeed(peakGust),
      })}
    >
      <View style={styles.bars}>
        {hours.map((hour) => (
          <View key={hour.time} style={styles.column}>
            {hour === peakHour && (
              <View style={styles.peakLabel}>
                <ValueLabel weight="bold" color={getGustTextColor(peakGust)}>
                  {formatWholeWindSpeed(peakGust)}
                </ValueLabel>
              </View>
            )}
            <View style={[styles.bar, getBarStyle(hour)]} />
          </View>
        ))}
      </View>
      <View style={styles.timeLabels}>
        <ValueLabel>{t('weather.now')}</ValueLabel>
        <ValueLabel>{formatSeoulTime(middleHour.time, 'time')}</ValueLabel>
        <ValueLabel>{formatSeoulTime(hours.at(-1).time, 'time')}</ValueLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT + 16, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  column: { flex: 1, alignItems: 'center' },
  peakLabel: { width: spacing.xl, alignItems: 'center' },
  bar: { alignSelf: 'stretch', minHeight: 3, borderRadius: 4, backgroundColor: colors.divider },
  timeLabels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});

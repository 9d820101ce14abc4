import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../styles/tokens';
import { formatDayName, formatSeoulTime } from '../../utils/seoulTime';
import {
  describeDay,
  formatPrecipitation,
  formatTemperature,
  formatWholeWindSpeed,
} from '../../utils/weatherLabels';
import { isStrongGust } from '../../utils/weatherRules';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';
import ValueLabel from './ValueLabel';
import ValueText from './ValueText';
import { getGustTextColor, getRainTextColor } from './weatherColors';

export default function DayCard({ day, isSelected, onPress }) {
  const { t } = useTranslation();
  const currentTime = new Date();

  return (
    <ScalePressable
      role="tab"
      aria-selected={isSelected}
      aria-label={describeDay(day, currentTime)}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.heading}>
        <ValueText color={isSelected ? colors.accentBright : colors.text}>
          {formatDayName(day.date, currentTime, 'weekday')}
        </ValueText>
        {isStrongGust(day.maxWindGust) && <Icon name="warning" size={11} color={colors.danger} />}
      </View>
      <ValueText
        variant="title"
        color={getGustTextColor(day.maxWindGust)}
        unit={t('weather.units.speed')}
      >
        {formatWholeWindSpeed(day.maxWindGust)}
      </ValueText>
      {day.cutoffTime ? (
        <ValueLabel>
          {t('weather.cutoff', { time: formatSeoulTime(day.cutoffTime, 'time') })}
        </ValueLabel>
      ) : (
        <ValueLabel color={colors.text}>
          {formatTemperature(day.minTempC)} / {formatTemperature(day.maxTempC)}
        </ValueLabel>
      )}
      <ValueLabel color={getRainTextColor(day.precipMm)}>
        {formatPrecipitation(day.precipMm)} {t('weather.units.precipitation')}
      </ValueLabel>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.1) },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

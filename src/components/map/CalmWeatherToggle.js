import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { layout } from '../../styles/layout';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import { getHourStartMs } from '../../utils/mapTimeline';
import { CALM_WEATHER_LIMITS } from '../../utils/markerFilters';
import { formatDayName } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';
import { mapStyles } from './mapStyles';

/** The "Calm and dry" filter. While it is on, it shows its day, its result and its thresholds. */
export default function CalmWeatherToggle({ isOn, onChange, epochHour, matchCount }) {
  const { t } = useTranslation();
  const dayName = formatDayName(getHourStartMs(epochHour), useCurrentTime(), 'weekdayDay');
  const color = isOn ? colors.accentBright : colors.text;
  const filterName =
    isOn && matchCount !== undefined
      ? t('map.calmWeather.titleWithCount', { matchCount })
      : t('map.calmWeather.title');

  return (
    <ScalePressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <View
        style={[layout.compactRow, mapStyles.floatingPanel, styles.chip, isOn && styles.onChip]}
      >
        <Icon name={isOn ? 'checkmark-circle' : 'sunny-outline'} size={17} color={color} />
        <View style={layout.shrink}>
          <AppText variant="label" color={color}>
            {joinLabels([filterName, isOn && dayName])}
          </AppText>
          {isOn && (
            <AppText variant="badge" weight="medium">
              {t('map.calmWeather.limits', CALM_WEATHER_LIMITS)}
            </AppText>
          )}
        </View>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexShrink: 1,
    marginVertical: -spacing.xs,
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  onChip: { paddingHorizontal: spacing.sm, borderRadius: radii.input, borderColor: colors.accent },
});

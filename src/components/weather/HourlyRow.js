import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { applyOpacity, colors } from '../../styles/tokens';
import { formatSeoulTime, getSeoulHour } from '../../utils/seoulTime';
import {
  describeHour,
  formatPrecipitation,
  formatTemperature,
  formatWindSpeed,
} from '../../utils/weatherLabels';
import { isStrongGust } from '../../utils/weatherRules';
import Pill from '../common/Pill';
import GustIndicator from './GustIndicator';
import { tableStyles } from './tableStyles';
import ValueLabel from './ValueLabel';
import ValueText from './ValueText';
import { getGustTextColor, getRainTextColor } from './weatherColors';
import WindArrow from './WindArrow';

/** In a narrower window, or with larger text, the warning is only its icon. */
const MIN_WARNING_LABEL_WINDOW_WIDTH = 360;

function HourlyRow({ hour, isSelected }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasWarningLabel =
    isStrongGust(hour.windGust) && width / fontScale >= MIN_WARNING_LABEL_WINDOW_WIDTH;

  return (
    <View
      accessible
      role="listitem"
      aria-label={describeHour(hour, new Date())}
      style={[tableStyles.row, tableStyles.separator, isSelected && styles.selectedRow]}
    >
      <View style={hourlyColumnStyles.time}>
        {getSeoulHour(hour.time) === 0 && (
          <ValueLabel weight="bold" color={colors.text}>
            {formatSeoulTime(hour.time, 'weekday')}
          </ValueLabel>
        )}
        <ValueText
          variant="caption"
          color={isSelected ? colors.accentBright : colors.secondaryText}
        >
          {formatSeoulTime(hour.time, 'time')}
        </ValueText>
      </View>
      <View style={[tableStyles.cell, hourlyColumnStyles.wind]}>
        <WindArrow windDirection={hour.windDirection} />
        <ValueText weight="medium">{formatWindSpeed(hour.windSpeed)}</ValueText>
      </View>
      <View style={[tableStyles.cell, hourlyColumnStyles.gust]}>
        <ValueText weight="bold" color={getGustTextColor(hour.windGust)} style={styles.gustValue}>
          {formatWindSpeed(hour.windGust)}
        </ValueText>
        {hasWarningLabel ? (
          <Pill
            icon="warning"
            label={t('weather.strong')}
            color={colors.danger}
            allowFontScaling={false}
            style={styles.warning}
          />
        ) : (
          <GustIndicator windGust={hour.windGust} />
        )}
      </View>
      <View style={hourlyColumnStyles.rain}>
        <ValueText weight="medium" color={getRainTextColor(hour.precipMm)}>
          {formatPrecipitation(hour.precipMm)}
        </ValueText>
      </View>
      <View style={hourlyColumnStyles.temperature}>
        <ValueText>{formatTemperature(hour.tempC)}</ValueText>
      </View>
    </View>
  );
}

export default memo(HourlyRow);

export const hourlyColumnStyles = StyleSheet.create({
  time: { width: 48 },
  wind: { width: 56 },
  gust: { flex: 1 },
  rain: { width: 34, alignItems: 'flex-end' },
  temperature: { width: 44, alignItems: 'flex-end' },
});

const styles = StyleSheet.create({
  selectedRow: { backgroundColor: applyOpacity(colors.accent, 0.08) },
  gustValue: { minWidth: 32 },
  warning: { paddingHorizontal: 6, paddingVertical: 3 },
});

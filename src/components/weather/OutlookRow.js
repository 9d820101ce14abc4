import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { formatDayName } from '../../utils/seoulTime';
import { describeDay, formatPrecipitation, formatWholeWindSpeed } from '../../utils/weatherLabels';
import GustIndicator from './GustIndicator';
import { tableStyles } from './tableStyles';
import TemperatureRange from './TemperatureRange';
import ValueText from './ValueText';
import { getGustTextColor, getRainTextColor } from './weatherColors';

export default function OutlookRow({ day, temperatureAxis }) {
  const currentTime = new Date();
  return (
    <View
      accessible
      role="listitem"
      aria-label={describeDay(day, currentTime)}
      style={[tableStyles.row, tableStyles.separator]}
    >
      <ValueText style={outlookColumnStyles.date}>
        {formatDayName(day.date, currentTime, 'weekdayDay')}
      </ValueText>
      <View style={[tableStyles.cell, outlookColumnStyles.gust]}>
        <ValueText weight="bold" color={getGustTextColor(day.maxWindGust)} style={styles.gustValue}>
          {formatWholeWindSpeed(day.maxWindGust)}
        </ValueText>
        <GustIndicator windGust={day.maxWindGust} />
      </View>
      <View style={outlookColumnStyles.rain}>
        <ValueText weight="medium" color={getRainTextColor(day.precipMm)}>
          {formatPrecipitation(day.precipMm)}
        </ValueText>
      </View>
      <View style={outlookColumnStyles.temperature}>
        <TemperatureRange range={day} axis={temperatureAxis} />
      </View>
    </View>
  );
}

export const outlookColumnStyles = StyleSheet.create({
  date: { width: '26%' },
  gust: { flex: 1 },
  rain: { width: 34, alignItems: 'flex-end' },
  temperature: { flex: 2, alignItems: 'center', marginLeft: spacing.lg },
});

const styles = StyleSheet.create({
  gustValue: { minWidth: 20 },
});

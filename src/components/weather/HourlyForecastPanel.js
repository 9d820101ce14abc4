import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useForecastSelection } from '../../hooks/useForecastSelection';
import { spacing } from '../../styles/tokens';
import { summarizeDays } from '../../utils/weatherRules';
import Card from '../common/Card';
import DayCard from './DayCard';
import ForecastChart from './ForecastChart';
import HourlyTable from './HourlyTable';
import SelectedHourValues from './SelectedHourValues';
import WindAdviceNotice from './WindAdviceNotice';

export default function HourlyForecastPanel({ hours }) {
  const days = useMemo(() => summarizeDays(hours), [hours]);
  const { selectedHour, selectedDate, dayHours, selectTime, selectDate } =
    useForecastSelection(hours);

  return (
    <>
      <View role="tablist" style={styles.dayCards}>
        {days.map((day) => (
          <DayCard
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onPress={() => selectDate(day.date)}
          />
        ))}
      </View>
      <Card style={styles.card}>
        <View style={styles.chart}>
          <SelectedHourValues hour={selectedHour} />
          <ForecastChart hours={hours} selectedHour={selectedHour} onSelectTime={selectTime} />
        </View>
        <HourlyTable hours={hours} selectedHour={selectedHour} firstDayHour={dayHours[0]} />
      </Card>
      <WindAdviceNotice dayHours={dayHours} />
    </>
  );
}

const styles = StyleSheet.create({
  dayCards: { flexDirection: 'row', gap: spacing.sm },
  card: { padding: 0 },
  chart: { gap: spacing.md, padding: 14 },
});

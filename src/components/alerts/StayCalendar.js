import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { getSeoulDate } from '../../utils/seoulTime';
import { getNightStatusByDate } from '../../utils/stayAvailability';
import MonthCalendar from '../calendar/MonthCalendar';
import AppText from '../common/AppText';

/** Shows the stay from check-in to checkout, and marks the nights known to be free or full. */
export default function StayCalendar({
  stay,
  availability,
  isLoading,
  minDate,
  maxDate,
  onSelect,
}) {
  const { t } = useTranslation();

  const markedDates = mapValues(getNightStatusByDate(availability, stay.zone), (status) => ({
    indicatorStyle: indicatorStyles[status],
    description: t(`alerts.calendar.${status}`),
  }));
  for (let dayOffset = 0; dayOffset <= stay.nights; dayOffset += 1) {
    const date = getSeoulDate(stay.checkIn, dayOffset);
    markedDates[date] = {
      ...markedDates[date],
      selected: true,
      startingDay: dayOffset === 0,
      endingDay: dayOffset === stay.nights,
    };
  }

  return (
    <MonthCalendar
      initialDate={stay.checkIn}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={markedDates}
      onDayPress={(day) => onSelect(day.dateString)}
    >
      <View style={[layout.row, styles.legend]}>
        <AppText variant="caption" color={colors.secondaryText} style={layout.fill}>
          {t('alerts.calendar.hint')}
        </AppText>
        {isLoading && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accentBright} />
        )}
        {availability.length > 0 &&
          Object.entries(indicatorStyles).map(([status, indicatorStyle]) => (
            <View key={status} aria-hidden style={layout.wrappingRow}>
              <View style={indicatorStyle} />
              <AppText variant="caption" color={colors.secondaryText}>
                {t(`alerts.calendar.${status}`)}
              </AppText>
            </View>
          ))}
      </View>
    </MonthCalendar>
  );
}

const indicatorStyles = StyleSheet.create({
  free: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.success },
  full: { width: 8, height: 2, marginVertical: 2, borderRadius: 1, backgroundColor: colors.danger },
});

const styles = StyleSheet.create({
  legend: { minHeight: spacing.xl, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});

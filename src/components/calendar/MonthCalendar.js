import range from 'lodash/range';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { formatSeoulTime } from '../../utils/seoulTime';
import Card from '../common/Card';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';
import { DateRangeContext } from './DateRangeContext';

const MIN_GRID_WIDTH = 7 * MIN_TOUCH_SIZE;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library announces a month change to screen readers with the names of its own locale. */
function setCalendarLanguage(language) {
  const monthNames = range(12).map((index) => formatSeoulTime(Date.UTC(2000, index), 'month'));
  LocaleConfig.locales[language] = { ...LocaleConfig.locales[''], monthNames };
  LocaleConfig.defaultLocale = language;
}

/**
 * A card with one month, and `children` below it. Other props go to react-native-calendars'
 * Calendar; CalendarDay describes the values of `markedDates`.
 */
export default function MonthCalendar({ minDate, maxDate, children, ...calendarProps }) {
  const { i18n } = useTranslation();
  const dateRange = useMemo(() => ({ minDate, maxDate }), [minDate, maxDate]);

  useEffect(() => setCalendarLanguage(i18n.language), [i18n.language]);

  return (
    <Card style={styles.card}>
      <DateRangeContext value={dateRange}>
        <Calendar
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={CalendarHeader}
          dayComponent={CalendarDay}
          style={styles.calendar}
          {...calendarProps}
        />
      </DateRangeContext>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid takes the padding and the gutters, so each day keeps its touch size.
  card: {
    width: '100%',
    minWidth: MIN_GRID_WIDTH + 2,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  calendar: {
    width: '100%',
    minWidth: MIN_GRID_WIDTH,
    alignSelf: 'center',
    paddingLeft: 0,
    paddingRight: 0,
  },
});

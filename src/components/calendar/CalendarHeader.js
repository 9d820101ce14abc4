import range from 'lodash/range';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { formatSeoulTime, getSeoulDate } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import { DateRangeContext } from './DateRangeContext';

/** Any week from Sunday to Saturday. */
const WEEK_DATES = range(7).map((dayOffset) => getSeoulDate('2000-01-02', dayOffset));

/** `month` is an XDate. */
export default function CalendarHeader({ month, addMonth }) {
  const { t } = useTranslation();
  const { minDate, maxDate } = useContext(DateRangeContext);
  const yearMonth = month.toString('yyyy-MM');

  return (
    <>
      <View style={layout.row}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('alerts.calendar.previousMonth')}
          isDisabled={minDate?.slice(0, 7) >= yearMonth}
          onPress={() => addMonth(-1)}
        />
        <AppText role="heading" variant="subtitle" align="center" style={layout.fill}>
          {formatSeoulTime(`${yearMonth}-01`, 'monthYear')}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('alerts.calendar.nextMonth')}
          isDisabled={maxDate?.slice(0, 7) <= yearMonth}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEK_DATES.map((date) => (
          <AppText
            key={date}
            variant="caption"
            color={colors.secondaryText}
            align="center"
            style={layout.fill}
          >
            {formatSeoulTime(date, 'weekday')[0]}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
});

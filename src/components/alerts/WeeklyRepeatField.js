import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { isWeekendCheckIn, listWeeklyCheckIns } from '../../utils/alertRules';
import { formatSeoulTime } from '../../utils/seoulTime';
import Stepper from '../common/Stepper';
import SwitchRow from '../common/SwitchRow';

const DEFAULT_REPEAT_COUNT = 3;

/** "Also the next N weekends". A `repeatCount` of 0 is off. */
export default function WeeklyRepeatField({ checkIn, repeatCount, maxRepeatCount, onChange }) {
  const { t } = useTranslation();
  const unit = isWeekendCheckIn(checkIn) ? 'weekends' : 'weeks';
  const offeredCount = repeatCount || Math.min(DEFAULT_REPEAT_COUNT, maxRepeatCount);
  const repeatDates = listWeeklyCheckIns(checkIn, offeredCount).slice(1);

  return (
    <>
      <SwitchRow
        icon="repeat"
        title={t(`alerts.repeat.${unit}.title`, { count: offeredCount })}
        subtitle={repeatDates.map((date) => formatSeoulTime(date, 'dayMonth')).join(', ')}
        isOn={repeatCount > 0}
        onChange={(isOn) => onChange(isOn ? offeredCount : 0)}
      />
      {repeatCount > 0 && (
        <View style={styles.stepper}>
          <Stepper
            label={t(`alerts.repeat.${unit}.label`)}
            value={repeatCount}
            min={1}
            max={maxRepeatCount}
            onChange={onChange}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

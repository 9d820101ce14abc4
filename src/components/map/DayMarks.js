import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/tokens';
import { getHourDate, listTimelineDays } from '../../utils/mapTimeline';
import { formatSeoulTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';

/** A shorter part of a day has no room for its name. */
const MIN_LABELLED_STEP_COUNT = 10;
/** The distance from the slider's edge to the centre of its thumb at either end. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : 10;

/** Names the days under the slider, with a tick at each midnight. */
export default function DayMarks({ forecast, epochHour }) {
  const days = useMemo(() => listTimelineDays(forecast), [forecast]);

  return (
    <View aria-hidden style={styles.marks}>
      {days.map(({ date, stepCount }, index) => (
        <View key={date} style={[{ flex: stepCount }, styles.day]}>
          {index > 0 && <View style={styles.tick} />}
          {stepCount >= MIN_LABELLED_STEP_COUNT && (
            <AppText
              variant="badge"
              color={date === getHourDate(epochHour) ? colors.accentBright : colors.secondaryText}
              allowFontScaling={false}
            >
              {formatSeoulTime(date, 'weekday')}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', marginHorizontal: TRACK_INSET, pointerEvents: 'none' },
  day: { alignItems: 'center' },
  tick: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    width: 1,
    backgroundColor: colors.disabledText,
  },
});

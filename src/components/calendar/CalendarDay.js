import compact from 'lodash/compact';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, MIN_TOUCH_SIZE } from '../../styles/tokens';
import { formatSeoulTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import ScalePressable from '../common/ScalePressable';
import { DateRangeContext } from './DateRangeContext';

const BAND_HEIGHT = 40;
const BAND_RADIUS = BAND_HEIGHT / 2;

/**
 * `marking` is `{ selected }` for a single day; the days of a range also set `startingDay` and
 * `endingDay`. `indicatorStyle` draws a mark under the number, and `description` names it.
 */
export default function CalendarDay({ date, marking = {}, onPress }) {
  const { minDate, maxDate } = useContext(DateRangeContext);
  const { selected = false, startingDay = selected, endingDay = selected } = marking;
  const isDisabled = date.dateString < minDate || date.dateString > maxDate;
  const isRangeEnd = startingDay || endingDay;
  const textColor = isDisabled && !selected ? colors.disabledText : colors.text;
  const dayName = formatSeoulTime(date.dateString, 'fullDay');

  return (
    <ScalePressable
      aria-label={compact([dayName, marking.description]).join(', ')}
      aria-selected={selected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.band,
          selected && styles.inRange,
          isRangeEnd && styles.rangeEnd,
          startingDay && styles.firstDay,
          endingDay && styles.lastDay,
        ]}
      >
        <AppText
          weight={isRangeEnd ? 'bold' : 'medium'}
          color={isRangeEnd ? colors.onAccent : textColor}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </AppText>
        <View style={[styles.indicator, marking.indicatorStyle, isRangeEnd && styles.onAccent]} />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  day: { height: MIN_TOUCH_SIZE, alignSelf: 'stretch', justifyContent: 'center' },
  band: { height: BAND_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  inRange: { backgroundColor: applyOpacity(colors.accent, 0.25) },
  rangeEnd: { backgroundColor: colors.accentBright },
  firstDay: { borderTopLeftRadius: BAND_RADIUS, borderBottomLeftRadius: BAND_RADIUS },
  lastDay: { borderTopRightRadius: BAND_RADIUS, borderBottomRightRadius: BAND_RADIUS },
  indicator: { position: 'absolute', bottom: 4 },
  onAccent: { backgroundColor: colors.onAccent },
});

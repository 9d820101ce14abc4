import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { layout } from '../../styles/layout';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { getHourStartMs } from '../../utils/mapTimeline';
import { formatDayName, formatSeoulTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import DayMarks from './DayMarks';

/** The selected hour, its slider, Play and Now. */
export default function TimelineControls({ timeline }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { forecast, epochHour, isPlaying, selectHour, startPlayback, stopPlayback } = timeline;
  const { firstEpochHour, hourCount } = forecast;
  const timeMs = getHourStartMs(epochHour);
  const hourLabel = `${formatDayName(timeMs, currentTime, 'weekday')} ${formatSeoulTime(timeMs, 'time')}`;

  return (
    <View style={[layout.row, styles.controls]}>
      <IconButton
        variant="accent"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'map.timeline.pause' : 'map.timeline.play')}
        onPress={isPlaying ? stopPlayback : startPlayback}
      />
      <View style={layout.fill}>
        <View style={[layout.compactRow, styles.heading]}>
          <AppText variant="bodyLarge" weight="bold" style={layout.fill}>
            {hourLabel}
          </AppText>
          <Button
            variant="text"
            label={t('weather.now')}
            onPress={() => selectHour(firstEpochHour)}
          />
        </View>
        <Slider
          // Slider passes its props straight to a native view, which has no aria-* aliases.
          accessibilityLabel={t('map.timeline.slider')}
          accessibilityValue={{ text: hourLabel }}
          value={epochHour - firstEpochHour}
          maximumValue={Math.max(hourCount - 1, 1)}
          step={1}
          tapToSeek
          minimumTrackTintColor={colors.accentBright}
          maximumTrackTintColor={colors.disabledText}
          thumbTintColor={colors.text}
          thumbSize={20}
          onValueChange={(hourIndex) => selectHour(firstEpochHour + Math.round(hourIndex))}
          style={styles.slider}
        />
        <DayMarks forecast={forecast} epochHour={epochHour} />
      </View>
    </View>
  );
}

// The negative margins overlap the empty parts of the 44-point touch areas.
const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.sm },
  heading: { marginRight: -spacing.sm, marginBottom: -spacing.lg },
  slider: { height: MIN_TOUCH_SIZE, marginBottom: -14 },
});

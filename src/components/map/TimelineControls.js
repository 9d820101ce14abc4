import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { layout } from '../../styles/layout';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { joinLabels } from '../../utils/labels';
import { getHourStartMs } from '../../utils/mapTimeline';
import { formatDayName, formatSeoulTime, formatTimestamp } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import DayMarks from './DayMarks';

/** The selected hour, the forecast's time, the slider, Play and Now. */
export default function TimelineControls({ timeline }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { forecast, epochHour, isPlaying, selectHour, startPlayback, stopPlayback } = timeline;
  const { firstEpochHour, hourCount, fetchedAt } = forecast;
  const timeMs = getHourStartMs(epochHour);
  const hourLabel = `${formatDayName(timeMs, currentTime, 'fullWeekday')} ${formatSeoulTime(timeMs, 'time')}`;
  const sourceLabel = joinLabels([
    t('weather.attribution.source'),
    t('weather.attribution.updated', { time: formatTimestamp(fetchedAt, currentTime) }),
  ]);

  return (
    <View style={styles.controls}>
      <View style={layout.compactRow}>
        <IconButton
          variant="accent"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'map.timeline.pause' : 'map.timeline.play')}
          onPress={isPlaying ? stopPlayback : startPlayback}
        />
        <View style={layout.fill}>
          <AppText variant="subtitle" weight="bold">
            {hourLabel}
          </AppText>
          <AppText variant="badge" weight="medium" color={colors.secondaryText}>
            {sourceLabel}
          </AppText>
        </View>
        <Button
          variant="text"
          label={t('weather.now')}
          onPress={() => selectHour(firstEpochHour)}
          style={styles.nowButton}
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
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: 6 },
  nowButton: { marginRight: -spacing.xs },
  // DayMarks ignores touches, so it can lie in the lower part of the slider's touch area.
  slider: { height: MIN_TOUCH_SIZE, marginBottom: -spacing.md },
});

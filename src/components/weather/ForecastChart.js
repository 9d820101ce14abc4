import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CHART_HEIGHT, createChartGeometry } from '../../utils/forecastChartGeometry';
import { describeHour } from '../../utils/weatherLabels';
import ChartCursor from './ChartCursor';
import ChartPlot from './ChartPlot';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const PAN_ACTIVATION_OFFSETS = [-6, 6];
const PAN_FAILURE_OFFSETS = [-12, 12];

/** A tap or a horizontal drag selects an hour; a vertical drag scrolls the screen. */
export default function ForecastChart({ hours, selectedHour, onSelectTime }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(() => createChartGeometry(hours, width), [hours, width]);
  const selectedIndex = hours.indexOf(selectedHour);

  const gesture = useMemo(() => {
    const handleTouch = ({ x }) => onSelectTime(hours[geometry.getIndexAt(x)].time);
    const pan = Gesture.Pan()
      .activeOffsetX(PAN_ACTIVATION_OFFSETS)
      .failOffsetY(PAN_FAILURE_OFFSETS)
      .runOnJS(true)
      .onUpdate(handleTouch)
      .withTestId('forecast-chart-pan');
    return Gesture.Race(pan, Gesture.Tap().runOnJS(true).onStart(handleTouch));
  }, [hours, geometry, onSelectTime]);

  function handleAccessibilityAction({ nativeEvent }) {
    const hour = hours[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (hour) onSelectTime(hour.time);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('weather.chart')}
      aria-valuetext={describeHour(selectedHour, new Date())}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View>
            <ChartPlot hours={hours} geometry={geometry} />
            <ChartCursor hour={selectedHour} index={selectedIndex} geometry={geometry} />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});

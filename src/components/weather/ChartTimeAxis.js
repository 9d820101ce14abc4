import groupBy from 'lodash/groupBy';
import { G, Line, Text } from 'react-native-svg';
import { colors, fonts } from '../../styles/tokens';
import { CHART_HEIGHT, PLOT_BOTTOM } from '../../utils/forecastChartGeometry';
import { formatDayName, getSeoulDate, getSeoulHour } from '../../utils/seoulTime';

const DAY_LABEL_BASELINE = 11;
const MIN_DAY_LABEL_WIDTH = 40;
const HOUR_LABEL_WIDTH = 20;
const HOUR_LABEL_INTERVAL = 6;

/** Day names above the plot, a line at each midnight, and hours below. Labels that do not fit are omitted. */
export default function ChartTimeAxis({ hours, geometry: { width, hourWidth, getX } }) {
  const columns = hours.map(({ time }, index) => ({
    time,
    hourOfDay: getSeoulHour(time),
    x: getX(index),
  }));
  const labelledDays = Object.values(groupBy(columns, ({ time }) => getSeoulDate(time))).filter(
    (dayColumns) => dayColumns.length * hourWidth >= MIN_DAY_LABEL_WIDTH,
  );
  const ticks = columns.filter(
    ({ hourOfDay, x }) =>
      hourOfDay % HOUR_LABEL_INTERVAL === 0 && Math.min(x, width - x) >= HOUR_LABEL_WIDTH / 2,
  );

  return (
    <G textAnchor="middle" fontSize={11} fill={colors.secondaryText} {...fonts.medium}>
      {labelledDays.map((dayColumns) => (
        <Text
          key={dayColumns[0].time}
          x={(dayColumns[0].x + dayColumns.at(-1).x) / 2}
          y={DAY_LABEL_BASELINE}
        >
          {formatDayName(dayColumns[0].time, new Date(), 'weekday')}
        </Text>
      ))}
      {ticks.map(({ time, hourOfDay, x }) => (
        <G key={time}>
          {hourOfDay === 0 && <Line x1={x} x2={x} y2={PLOT_BOTTOM} stroke={colors.outline} />}
          <Text x={x} y={CHART_HEIGHT - 3}>
            {String(hourOfDay)}
          </Text>
        </G>
      ))}
    </G>
  );
}

import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Defs, Line, LinearGradient, Path, Rect, Stop, Svg, Text } from 'react-native-svg';
import { colors, fonts } from '../../styles/tokens';
import { CHART_HEIGHT } from '../../utils/forecastChartGeometry';
import { STRONG_GUST_THRESHOLD_MPS } from '../../utils/weatherRules';
import { WIND_SCALE } from '../../utils/weatherScales';
import ChartGustStrip from './ChartGustStrip';
import ChartTimeAxis from './ChartTimeAxis';
import { SERIES_COLORS } from './weatherColors';

const MAX_SCALE_SPEED_MPS = WIND_SCALE.at(-1).value;
const THRESHOLD_LABEL_WIDTH = 46;
const THRESHOLD_LABEL_HEIGHT = 16;

function ChartPlot({ hours, geometry }) {
  const { t } = useTranslation();
  const gradientId = useId();
  const { width, getY } = geometry;
  const thresholdY = getY(STRONG_GUST_THRESHOLD_MPS);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={getY(0)}
          y2={getY(MAX_SCALE_SPEED_MPS)}
        >
          {WIND_SCALE.map(({ value, color }) => {
            const offset = value / MAX_SCALE_SPEED_MPS;
            return (
              <Stop
                key={value}
                offset={offset}
                stopColor={color}
                stopOpacity={0.2 + 0.65 * offset}
              />
            );
          })}
        </LinearGradient>
      </Defs>
      <ChartTimeAxis hours={hours} geometry={geometry} />
      <Path d={geometry.gustAreaPath} fill={`url(#${gradientId})`} />
      <Path d={geometry.rainBarsPath} fill={SERIES_COLORS.precipMm} />
      <Line
        x2={width - THRESHOLD_LABEL_WIDTH}
        y1={thresholdY}
        y2={thresholdY}
        stroke={colors.danger}
        strokeDasharray="3 4"
      />
      <Path
        d={geometry.windLinePath}
        fill="none"
        stroke={SERIES_COLORS.windSpeed}
        strokeWidth={1.5}
      />
      <Path d={geometry.gustLinePath} fill="none" stroke={SERIES_COLORS.windGust} strokeWidth={2} />
      <Rect
        x={width - THRESHOLD_LABEL_WIDTH}
        y={thresholdY - THRESHOLD_LABEL_HEIGHT / 2}
        width={THRESHOLD_LABEL_WIDTH}
        height={THRESHOLD_LABEL_HEIGHT}
        rx={THRESHOLD_LABEL_HEIGHT / 2}
        fill={colors.cardBackground}
        fillOpacity={0.85}
      />
      <Text
        x={width - THRESHOLD_LABEL_WIDTH / 2}
        y={thresholdY + 4}
        textAnchor="middle"
        fontSize={11}
        fill={colors.danger}
        {...fonts.semiBold}
      >
        {`${STRONG_GUST_THRESHOLD_MPS} ${t('weather.units.speed')}`}
      </Text>
      <ChartGustStrip hours={hours} geometry={geometry} />
    </Svg>
  );
}

export default memo(ChartPlot);

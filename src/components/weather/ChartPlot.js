import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { CHART_HEIGHT } from '../../utils/forecastChartGeometry';
import { WIND_SCALE } from '../../utils/weatherScales';
import ChartGustStrip from './ChartGustStrip';
import ChartThreshold from './ChartThreshold';
import ChartTimeAxis from './ChartTimeAxis';
import { SERIES_COLORS } from './weatherColors';

const MAX_SCALE_SPEED_MPS = WIND_SCALE.at(-1).value;

function ChartPlot({ hours, geometry }) {
  const gradientId = useId();
  const { width, getY } = geometry;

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
      <Path
        d={geometry.windLinePath}
        fill="none"
        stroke={SERIES_COLORS.windSpeed}
        strokeWidth={1.5}
      />
      <Path d={geometry.gustLinePath} fill="none" stroke={SERIES_COLORS.windGust} strokeWidth={2} />
      <ChartThreshold geometry={geometry} />
      <ChartGustStrip hours={hours} geometry={geometry} />
    </Svg>
  );
}

export default memo(ChartPlot);

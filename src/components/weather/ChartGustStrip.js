import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../styles/tokens';
import { STRIP_HEIGHT, STRIP_TOP } from '../../utils/forecastChartGeometry';
import { getWindColor } from '../../utils/weatherScales';
import { WIND_ARROW_PATH } from './WindArrow';

const ARROW_INTERVAL_HOURS = 4;
const ARROW_Y = STRIP_TOP + STRIP_HEIGHT / 2;

/** Each hour's gust as its colour on the map, with arrows for the wind direction. */
export default function ChartGustStrip({ hours, geometry: { width, getX } }) {
  const gradientId = useId();
  const arrows = hours
    .map((hour, index) => ({ ...hour, x: getX(index) }))
    .filter((hour, index) => index % ARROW_INTERVAL_HOURS === 2 && hour.windDirection !== null);

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId}>
          {hours.map(({ time, windGust }, index) => (
            <Stop
              key={time}
              offset={getX(index) / width}
              stopColor={windGust === null ? colors.controlBackground : getWindColor(windGust)}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect y={STRIP_TOP} width={width} height={STRIP_HEIGHT} rx={5} fill={`url(#${gradientId})`} />
      {arrows.map(({ time, x, windDirection }) => (
        <Path
          key={time}
          d={WIND_ARROW_PATH}
          fill={colors.text}
          stroke={colors.background}
          strokeOpacity={0.7}
          strokeWidth={0.7}
          strokeLinejoin="round"
          transform={`translate(${x} ${ARROW_Y}) rotate(${windDirection})`}
        />
      ))}
    </G>
  );
}

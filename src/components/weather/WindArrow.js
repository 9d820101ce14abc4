import { Path, Svg } from 'react-native-svg';
import { colors } from '../../styles/tokens';

/** Centred on the origin and pointing south, so that a rotation by windDirection points downwind. */
export const WIND_ARROW_PATH = 'M0 5L3.6 -4.4L0 -2.2L-3.6 -4.4Z';

export default function WindArrow({ windDirection, size = 12 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-6 -6 12 12">
      {windDirection !== null && (
        <Path
          d={WIND_ARROW_PATH}
          fill={colors.secondaryText}
          transform={`rotate(${windDirection})`}
        />
      )}
    </Svg>
  );
}

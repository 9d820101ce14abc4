import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const SIZE = 54;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

/** `fraction` is from 0 to 1. */
export default function ProgressRing({ fraction }) {
  const isComplete = fraction === 1;

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.circles}>
        <Circle {...CIRCLE_PROPS} fill="none" stroke={colors.outline} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            fill="none"
            stroke={isComplete ? colors.success : colors.accentBright}
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {isComplete ? (
        <Icon name="checkmark" size={24} color={colors.success} />
      ) : (
        <AppText variant="caption" weight="bold" allowFontScaling={false}>
          {`${Math.floor(fraction * 100)}%`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

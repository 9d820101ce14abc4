import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.8;
const SPRING_CONFIG = { duration: 180, dampingRatio: 0.8 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every tappable control. Reanimated skips the spring under reduced motion. */
export default function ScalePressable({ pressedScale = PRESSED_SCALE, style, ...pressableProps }) {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}

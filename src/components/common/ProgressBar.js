import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../styles/tokens';

/** `fraction` is from 0 to 1. The text or the control around the bar states its value. */
export default function ProgressBar({ fraction, color = colors.accentBright, style }) {
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${fraction * 100}%`) }));
  return (
    <View aria-hidden style={[styles.track, style]}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.button,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.button },
});

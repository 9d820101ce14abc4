import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { layout } from '../../styles/layout';

const PULSE_DURATION_MS = 800;

/** Pulses `children`, which are SkeletonBlocks arranged in the shape of the awaited content. */
export default function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layout.stack, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from './AppText';
import BackButton from './BackButton';

const FADE_DURATION_MS = 160;

/**
 * Back and trailing controls (`children`) over a full-bleed image. With `isSolid`, once the image
 * has scrolled away, it gains a background and its title.
 */
export default function FloatingHeader({ title, subtitle, isSolid, children }) {
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View
      style={[
        layout.compactRow,
        styles.header,
        !isSolid && styles.transparentHeader,
        { paddingTop: top + spacing.md },
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <BackButton variant="floating" />
      <View style={styles.labels}>
        {isSolid && (
          <AppText variant="subtitle" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {title}
          </AppText>
        )}
        {isSolid && Boolean(subtitle) && (
          <AppText
            variant="caption"
            color={colors.secondaryText}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  transparentHeader: { pointerEvents: 'box-none' },
  background: { backgroundColor: colors.background, pointerEvents: 'none' },
  labels: { flex: 1, paddingLeft: spacing.xs, pointerEvents: 'none' },
});

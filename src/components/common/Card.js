import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../styles/tokens';
import ScalePressable from './ScalePressable';

const DEFAULT_GRADIENT = [colors.cardBackground, applyOpacity(colors.cardBackground, 0.2)];

/** A gradient card, tappable when it has `onPress`. `tint` colours its gradient and border. */
export default function Card({ tint, onPress, style, children, ...containerProps }) {
  const gradient = tint ? [applyOpacity(tint, 0.14), applyOpacity(tint, 0.02)] : DEFAULT_GRADIENT;
  const Container = onPress ? ScalePressable : View;
  const pressProps = onPress && { onPress, pressedScale: 0.98 };

  return (
    <Container
      style={[styles.card, tint && { borderColor: applyOpacity(tint, 0.4) }, style]}
      {...pressProps}
      {...containerProps}
    >
      <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});

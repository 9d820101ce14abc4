import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import AppText from '../common/AppText';

const MAX_FONT_SCALE = 1.2;

/** One line of a dense grid, with digits of equal width and an optional `unit` after the value. */
export default function ValueText({ unit, style, children, ...textProps }) {
  return (
    <AppText
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, style]}
      {...textProps}
    >
      {children}
      {unit && (
        <AppText
          variant="badge"
          weight="medium"
          color={colors.secondaryText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.unit}
        >
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  // Android applies a nested text's line height to the whole line, which would clip the value.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});

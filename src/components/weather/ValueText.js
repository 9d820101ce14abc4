import clamp from 'lodash/clamp';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../../styles/tokens';
import AppText from '../common/AppText';

const MAX_FONT_SCALE = 1.2;
/** At this window width the grids fit exactly, so their text has no room to grow. */
const MIN_WINDOW_WIDTH = 320;

/** One line of a dense grid, with digits of equal width and an optional `unit` after the value. */
export default function ValueText({ unit, style, children, ...textProps }) {
  const maxFontScale = clamp(useWindowDimensions().width / MIN_WINDOW_WIDTH, 1, MAX_FONT_SCALE);
  return (
    <AppText
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.text, style]}
      {...textProps}
    >
      {children}
      {unit && (
        <AppText
          variant="badge"
          weight="medium"
          color={colors.secondaryText}
          maxFontSizeMultiplier={maxFontScale}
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

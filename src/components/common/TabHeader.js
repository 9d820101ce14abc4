import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { layout } from '../../styles/layout';
import { colors, MIN_TOUCH_SIZE, spacing, typography } from '../../styles/tokens';
import AppText from './AppText';

/** Between these window widths, the longest title just fits on one line beside two controls. */
const WINDOW_WIDTH_RANGE = [320, 390];
const TITLE_SIZE_RANGE = [typography.title.fontSize, typography.largeTitle.fontSize];

/** The large header of a tab. `children` are its trailing controls. */
export default function TabHeader({ overline, title, children }) {
  const { width } = useWindowDimensions();
  const fontSize = interpolate(width, WINDOW_WIDTH_RANGE, TITLE_SIZE_RANGE, 'clamp');

  return (
    <View style={styles.header}>
      {Boolean(overline) && (
        <AppText variant="overline" color={colors.secondaryText}>
          {overline}
        </AppText>
      )}
      <View style={[layout.compactRow, styles.titleRow]}>
        <AppText
          role="heading"
          variant="largeTitle"
          allowFontScaling={false}
          style={[layout.fill, { fontSize }]}
        >
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
});

import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import AppText from './AppText';

/** The large header of a tab. `children` are its trailing controls. */
export default function TabHeader({ overline, title, children }) {
  return (
    <View style={[layout.compactRow, styles.header]}>
      <View style={styles.labels}>
        {Boolean(overline) && (
          <AppText variant="overline" color={colors.secondaryText}>
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  labels: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

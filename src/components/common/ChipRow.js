import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

/** One horizontally scrolling line of chips, from screen edge to screen edge. */
export default function ChipRow({ style, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

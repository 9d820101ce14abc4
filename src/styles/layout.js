import { StyleSheet } from 'react-native';
import { spacing } from './tokens';

/** Layout styles that recur across screens. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  stack: { gap: spacing.md },
  gutter: { paddingHorizontal: spacing.gutter },
  scrollContent: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});

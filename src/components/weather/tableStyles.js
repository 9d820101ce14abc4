import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/tokens';

/** Shared by the hourly table and the daily outlook. */
export const tableStyles = StyleSheet.create({
  row: { minHeight: 38, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14 },
  separator: { borderTopWidth: 1, borderTopColor: colors.divider },
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { colors, radii, spacing } from '../../styles/tokens';
import CheckboxRow from '../common/CheckboxRow';
import Icon from '../common/Icon';
import Pill from '../common/Pill';

/** Dragging the handle reorders. Pressing it opens the editor, which can also move the item. */
function ChecklistItemRow({ item, isFirst, isLast, onChangeChecked, onEdit }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        isDragged && styles.draggedRow,
      ]}
    >
      <CheckboxRow
        hasStrikethrough
        label={item.label}
        accessibilityHint={item.qty > 1 ? t('checklists.qtyHint', { qty: item.qty }) : undefined}
        isChecked={item.checked}
        onChange={(checked) => onChangeChecked(item, checked)}
        onLongPress={() => onEdit(item.id)}
        style={styles.checkbox}
      >
        {item.qty > 1 && <Pill label={`× ${item.qty}`} />}
      </CheckboxRow>
      <Pressable
        role="button"
        aria-label={t('checklists.editItemNamed', { label: item.label })}
        onPressIn={() => startDrag()}
        onPress={() => onEdit(item.id)}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" size={22} color={colors.secondaryText} />
      </Pressable>
    </View>
  );
}

export default memo(ChecklistItemRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.divider,
    // The row below draws the divider. A constant border keeps every row the same height.
    borderBottomColor: colors.cardBackground,
    backgroundColor: colors.cardBackground,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomColor: colors.divider,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  draggedRow: {
    borderRadius: radii.card,
    borderColor: colors.accent,
    borderBottomColor: colors.accent,
    backgroundColor: colors.controlBackground,
  },
  checkbox: { flex: 1, minHeight: 52, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
  handle: { width: 50, alignItems: 'center', justifyContent: 'center' },
});

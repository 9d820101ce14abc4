import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';
import { useLongPressDragProps } from '../../hooks/useLongPressDrag';
import { colors, radii, spacing } from '../../styles/tokens';
import CheckboxRow from '../common/CheckboxRow';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import ScalePressable from '../common/ScalePressable';

/** A shorter press of the handle is a tap. */
const DRAG_DELAY_MS = 200;

/** Dragging the handle reorders. Pressing it opens the editor, which can also move the item. */
function ChecklistItemRow({ item, isFirst, isLast, onChangeChecked, onEdit }) {
  const { t } = useTranslation();
  const dragProps = useLongPressDragProps(DRAG_DELAY_MS);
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
      <ScalePressable
        aria-label={t('checklists.editItemNamed', { label: item.label })}
        onPress={() => onEdit(item.id)}
        style={styles.handle}
        {...dragProps}
      >
        <Icon name="reorder-two-outline" size={22} color={colors.secondaryText} />
      </ScalePressable>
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

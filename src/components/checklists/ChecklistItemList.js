import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { createRows, getCategoryLabel } from '../../utils/checklistItems';
import AppText from '../common/AppText';
import SectionHeader from '../common/SectionHeader';
import ChecklistItemRow from './ChecklistItemRow';
import ChecklistProgressCard from './ChecklistProgressCard';
import ChecklistSyncError from './ChecklistSyncError';

/** Dragging starts after this much vertical movement, which leaves the back swipe to the stack. */
const DRAG_ACTIVATION_OFFSETS = [-4, 4];
const CELL_ANIMATIONS = { opacity: 1 };

/** Scrolls once to the item with `addedItemId`. */
export default function ChecklistItemList({ items, itemActions, addedItemId, onEditItem }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const scrolledItemIdRef = useRef(null);
  const rows = useMemo(() => createRows(items), [items]);
  const dragGesture = useMemo(() => Gesture.Pan().activeOffsetY(DRAG_ACTIVATION_OFFSETS), []);

  function scrollToAddedItem() {
    const index = rows.findIndex((row) => row.key === addedItemId);
    if (index === -1 || addedItemId === scrolledItemIdRef.current) return;
    scrolledItemIdRef.current = addedItemId;
    listRef.current.scrollToIndex({ index, viewPosition: 0.7 });
  }

  function renderRow({ item: row }) {
    if (!row.item) {
      return (
        <SectionHeader
          title={getCategoryLabel(row.category)}
          detail={`${row.checkedCount} / ${row.itemCount}`}
          style={styles.categoryHeader}
        />
      );
    }
    return (
      <ChecklistItemRow
        item={row.item}
        isFirst={row.isFirst}
        isLast={row.isLast}
        onChangeChecked={itemActions.setChecked}
        onEdit={onEditItem}
      />
    );
  }

  return (
    <ReorderableList
      ref={listRef}
      shouldUpdateActiveItem
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      panGesture={dragGesture}
      cellAnimations={CELL_ANIMATIONS}
      onReorder={({ from, to }) => itemActions.moveRow(from, to)}
      onContentSizeChange={scrollToAddedItem}
      // The index is past the last row that has been measured.
      onScrollToIndexFailed={() => listRef.current.scrollToEnd()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.gutter}
      ListHeaderComponent={
        <ChecklistProgressCard items={items} onUncheckItems={itemActions.uncheckItems} />
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <>
          <AppText variant="caption" color={colors.secondaryText} align="center">
            {t('checklists.itemHint')}
          </AppText>
          {/* Above the items, it would move them under the user's thumb on a weak connection. */}
          <ChecklistSyncError />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  categoryHeader: { marginTop: 0, paddingTop: spacing.gutter, paddingBottom: 10 },
  footer: { gap: spacing.lg, paddingVertical: spacing.gutter },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChecklistItemActions } from '../../hooks/useChecklistItemActions';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import EmptyState from '../common/EmptyState';
import ChecklistConflictNotices from './ChecklistConflictNotices';
import ChecklistItemComposer from './ChecklistItemComposer';
import ChecklistItemList from './ChecklistItemList';
import ChecklistItemSheet from './ChecklistItemSheet';

/** The items of `checklist`, the composer that adds one and the sheet that edits one. */
export default function ChecklistEditor({ checklist }) {
  const { t } = useTranslation();
  const itemActions = useChecklistItemActions(checklist.id);
  const [addedItemId, setAddedItemId] = useState(null);
  const [editedItemId, setEditedItemId] = useState(null);
  const { items } = checklist;
  const editedItem = items.find((item) => item.id === editedItemId);
  const sheetItem = useRetainedValue(editedItem);

  return (
    <>
      <ChecklistConflictNotices checklistId={checklist.id} style={styles.notice} />
      <View style={layout.fill}>
        {items.length === 0 ? (
          <EmptyState
            scene="forest"
            title={t('checklists.emptyList.title')}
            message={t('checklists.emptyList.message')}
          />
        ) : (
          <ChecklistItemList
            items={items}
            itemActions={itemActions}
            addedItemId={addedItemId}
            onEditItem={setEditedItemId}
          />
        )}
      </View>
      <ChecklistItemComposer checklist={checklist} onAdded={setAddedItemId} />
      {sheetItem && (
        <ChecklistItemSheet
          isOpen={Boolean(editedItem)}
          onClose={() => setEditedItemId(null)}
          item={sheetItem}
          items={items}
          itemActions={itemActions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});

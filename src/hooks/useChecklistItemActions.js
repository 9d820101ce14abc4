import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../context/SnackbarContext';
import { editChecklist } from '../store/checklistThunks';
import {
  insertItem,
  moveItemRow,
  removeItem,
  restoreItem,
  setItemsChecked,
  updateItem,
} from '../utils/checklistItems';

/** Actions on the items of one checklist. They are stable, so that rows can be memoized. */
export function useChecklistItemActions(checklistId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();

  return useMemo(() => {
    function editItems(getItems) {
      dispatch(editChecklist(checklistId, ({ items }) => ({ items: getItems(items) })));
    }

    function offerUndo(message, getRestoredItems) {
      showSnackbar(message, {
        label: t('common.undo'),
        onPress: () => editItems(getRestoredItems),
      });
    }

    return {
      setChecked: (item, checked) =>
        editItems((items) => setItemsChecked(items, [item.id], checked)),
      updateItem: (item, changes) => editItems((items) => updateItem(items, item, changes)),
      moveItem: (item, index) => editItems((items) => insertItem(items, item, index)),
      moveRow: (fromIndex, toIndex) => editItems((items) => moveItemRow(items, fromIndex, toIndex)),

      deleteItem(item) {
        editItems((items) => removeItem(items, item.id));
        offerUndo(t('checklists.itemDeleted'), (items) => restoreItem(items, item));
      },

      uncheckItems(checkedItems) {
        const itemIds = checkedItems.map((item) => item.id);
        editItems((items) => setItemsChecked(items, itemIds, false));
        offerUndo(t('checklists.allUnchecked'), (items) => setItemsChecked(items, itemIds, true));
      },
    };
  }, [checklistId, dispatch, showSnackbar, t]);
}

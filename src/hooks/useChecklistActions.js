import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_CHECKLIST_COUNT, MAX_ITEM_COUNT } from '../config/checklists';
import { useAdapters } from '../context/AdaptersContext';
import { useSnackbar } from '../context/SnackbarContext';
import { selectChecklists } from '../store/checklistsSlice';
import { addChecklist, deleteChecklist, editChecklist } from '../store/checklistThunks';
import { createItem } from '../utils/checklistItems';
import { createCopyTitle, createTextFile, getMovedOrder } from '../utils/checklists';

/** Actions on whole checklists. One that would exceed a limit explains it and changes nothing. */
export function useChecklistActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const { fileSharing } = useAdapters();
  const checklists = useSelector(selectChecklists);

  /** Returns the new checklist, or null at the limit. */
  function createChecklist(content) {
    if (checklists.length < MAX_CHECKLIST_COUNT) return dispatch(addChecklist(content));
    showSnackbar(t('checklists.checklistLimit', { maxCount: MAX_CHECKLIST_COUNT }));
    return null;
  }

  return {
    createChecklist,

    /** The copy starts with every item unchecked. */
    duplicateChecklist: ({ title, items }) =>
      createChecklist({ title: createCopyTitle(title), items: items.map(createItem) }),

    renameChecklist: ({ id }, title) => dispatch(editChecklist(id, () => ({ title }))),

    deleteChecklist: ({ id }) => dispatch(deleteChecklist(id)),

    moveChecklist(fromIndex, toIndex) {
      const order = getMovedOrder(checklists, fromIndex, toIndex);
      dispatch(editChecklist(checklists[fromIndex].id, () => ({ order })));
    },

    /** Returns whether `newItems` fitted. */
    addItems(checklist, newItems) {
      if (checklist.items.length + newItems.length > MAX_ITEM_COUNT) {
        showSnackbar(t('checklists.itemLimit', { maxCount: MAX_ITEM_COUNT }));
        return false;
      }
      dispatch(editChecklist(checklist.id, ({ items }) => ({ items: [...items, ...newItems] })));
      return true;
    },

    shareChecklist: (checklist) =>
      fileSharing
        .shareTextFile(createTextFile(checklist))
        .catch(() => showSnackbar(t('checklists.shareFailed'))),
  };
}

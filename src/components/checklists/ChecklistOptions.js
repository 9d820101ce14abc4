import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useChecklistActions } from '../../hooks/useChecklistActions';
import ActionSheet from '../common/ActionSheet';
import ConfirmDialog from '../common/ConfirmDialog';
import ChecklistTitleSheet from './ChecklistTitleSheet';

/** The action sheet of a checklist, with the rename sheet and the delete dialog that it opens. */
export default function ChecklistOptions({
  checklist,
  isOpen,
  onClose,
  extraActions = [],
  onDeleted,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const checklistActions = useChecklistActions();
  const [isRenaming, setIsRenaming] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function handleDuplicate() {
    const copy = checklistActions.duplicateChecklist(checklist);
    if (!copy) return;
    navigation.navigate('Checklist', { checklistId: copy.id });
    showSnackbar(t('checklists.duplicated'));
  }

  function handleDelete() {
    setIsConfirmingDeletion(false);
    checklistActions.deleteChecklist(checklist);
    onDeleted?.();
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={checklist.title}
        actions={[
          {
            label: t('checklists.rename'),
            icon: 'create-outline',
            onPress: () => setIsRenaming(true),
          },
          { label: t('checklists.duplicate'), icon: 'copy-outline', onPress: handleDuplicate },
          {
            label: t('checklists.share'),
            icon: 'share-outline',
            onPress: () => checklistActions.shareChecklist(checklist),
          },
          ...extraActions,
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setIsConfirmingDeletion(true),
          },
        ]}
      />
      <ChecklistTitleSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        heading={t('checklists.rename')}
        suggestedTitle={checklist.title}
        submitLabel={t('common.save')}
        onSubmit={(title) => checklistActions.renameChecklist(checklist, title)}
      />
      <ConfirmDialog
        isOpen={isConfirmingDeletion}
        title={t('checklists.deletion.title')}
        message={t('checklists.deletion.message', { title: checklist.title })}
        confirmLabel={t('checklists.deletion.confirm')}
        onConfirm={handleDelete}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}

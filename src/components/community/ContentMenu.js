import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../context/SignInContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useMember } from '../../hooks/useMember';
import ActionSheet from '../common/ActionSheet';
import ConfirmDialog from '../common/ConfirmDialog';
import BlockUserDialog from '../reports/BlockUserDialog';
import ReportSheet from '../reports/ReportSheet';

/**
 * The menu of `content`, a post or a comment as `targetType` says. After `actions` it offers Delete
 * to the author, and Report and Block to everyone else. `onDelete` returns a mutation's result.
 */
export default function ContentMenu({
  targetType,
  content,
  actions,
  onDelete,
  onRemoved,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const member = useMember();
  const showSnackbar = useSnackbar();
  const { runAsMember } = useSignIn();
  const [dialog, setDialog] = useState({});
  const { author } = content;
  const closeDialog = () => setDialog({});

  async function handleDelete() {
    setDialog({ name: 'delete', isLoading: true });
    const { error } = await onDelete();
    setDialog(error ? { name: 'delete', error } : {});
    if (error) return;
    showSnackbar(t(`community.menu.${targetType}.deleted`));
    onRemoved?.();
  }

  const authorActions = [
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setDialog({ name: 'delete' }),
    },
  ];
  const readerActions = [
    {
      label: t('community.menu.report'),
      icon: 'flag-outline',
      onPress: () => runAsMember('report', () => setDialog({ name: 'report' })),
    },
    author && {
      label: t('community.menu.block', { nickname: author.nickname }),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => runAsMember('report', () => setDialog({ name: 'block' })),
    },
  ];
  const isOwn = member !== null && author?.id === member.id;

  return (
    <>
      <ActionSheet
        actions={[...actions, ...(isOwn ? authorActions : readerActions)]}
        {...sheetProps}
      />
      <ConfirmDialog
        isOpen={dialog.name === 'delete'}
        title={t(`community.menu.${targetType}.deleteTitle`)}
        message={t(`community.menu.${targetType}.deleteMessage`)}
        confirmLabel={t(`community.menu.${targetType}.deleteConfirm`)}
        isLoading={dialog.isLoading}
        error={dialog.error}
        onConfirm={handleDelete}
        onCancel={closeDialog}
      />
      <ReportSheet
        target={dialog.name === 'report' ? { targetType, targetId: content.id } : null}
        onClose={closeDialog}
      />
      <BlockUserDialog
        author={dialog.name === 'block' ? author : null}
        onClose={closeDialog}
        onBlocked={onRemoved}
      />
    </>
  );
}

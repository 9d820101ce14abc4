import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useBlockUserMutation } from '../../services/reportsApi';
import ConfirmDialog from '../common/ConfirmDialog';

/** Open while `author` is not null. Open it only for a member. */
export default function BlockUserDialog({ author, onClose, onBlocked }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const nickname = useRetainedValue(author?.nickname);
  const [blockUser, { error, isLoading, reset }] = useBlockUserMutation();

  function handleCancel() {
    reset();
    onClose();
  }

  async function handleConfirm() {
    // The button stays on screen during the closing animation.
    if (!author) return;
    const result = await blockUser(author.id);
    if (result.error) return;
    onClose();
    onBlocked?.();
    showSnackbar(t('reports.block.done', { nickname }));
  }

  return (
    <ConfirmDialog
      isOpen={Boolean(author)}
      title={t('reports.block.title', { nickname })}
      message={t('reports.block.message')}
      confirmLabel={t('reports.block.confirm')}
      isLoading={isLoading}
      error={error}
      onConfirm={handleConfirm}
      onCancel={handleCancel}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import ConfirmDialog from '../common/ConfirmDialog';

/**
 * Confirms, while `user` is not null, the `mutation` (a mutation hook's result) that takes the
 * user's id. `keyPrefix` names the translations `title`, `message`, `confirm` and `done`.
 */
export default function UserActionDialog({ user, keyPrefix, mutation, onClose, onSuccess }) {
  const { t } = useTranslation(undefined, { keyPrefix });
  const showSnackbar = useSnackbar();
  const nickname = useRetainedValue(user?.nickname);
  const [sendRequest, { error, isLoading, reset }] = mutation;

  function handleCancel() {
    reset();
    onClose();
  }

  async function handleConfirm() {
    // The button stays on screen during the closing animation.
    if (!user) return;
    const result = await sendRequest(user.id);
    if (result.error) return;
    onClose();
    onSuccess?.();
    showSnackbar(t('done', { nickname }));
  }

  return (
    <ConfirmDialog
      isOpen={Boolean(user)}
      title={t('title', { nickname })}
      message={t('message')}
      confirmLabel={t('confirm')}
      isLoading={isLoading}
      error={error}
      onConfirm={handleConfirm}
      onCancel={handleCancel}
    />
  );
}

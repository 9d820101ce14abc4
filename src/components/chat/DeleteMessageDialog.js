import { useTranslation } from 'react-i18next';
import { useDeleteMessageMutation } from '../../services/chatApi';
import ConfirmDialog from '../common/ConfirmDialog';

/** Open while `messageId` is not null. */
export default function DeleteMessageDialog({ messageId, onClose }) {
  const { t } = useTranslation();
  const [deleteMessage, { error, isLoading, reset }] = useDeleteMessageMutation();

  function handleCancel() {
    reset();
    onClose();
  }

  async function handleConfirm() {
    // The button stays on screen during the closing animation.
    if (!messageId) return;
    const result = await deleteMessage(messageId);
    if (!result.error) onClose();
  }

  return (
    <ConfirmDialog
      isOpen={Boolean(messageId)}
      title={t('chat.deletion.title')}
      message={t('chat.deletion.message')}
      confirmLabel={t('chat.deletion.confirm')}
      isLoading={isLoading}
      error={error}
      onConfirm={handleConfirm}
      onCancel={handleCancel}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../../context/SnackbarContext';
import { useDeleteAccountMutation } from '../../services/accountApi';
import {
  accountDeletionFailed,
  accountDeletionStarted,
  endSession,
} from '../../store/sessionSlice';
import ConfirmDialog from '../common/ConfirmDialog';

export default function DeleteAccountDialog({ isOpen, deleteContent, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [deleteAccount, { error, isLoading, reset }] = useDeleteAccountMutation();

  function closeDialog() {
    onClose();
    reset();
  }

  async function handleConfirm() {
    dispatch(accountDeletionStarted());
    const result = await deleteAccount({ deleteContent });
    if (result.error) {
      dispatch(accountDeletionFailed());
      if (result.error.status === 401) dispatch(endSession('expired'));
      return;
    }
    closeDialog();
    dispatch(endSession('accountDeleted'));
    navigation.goBack();
    showSnackbar(t('account.deletion.done'));
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('account.deletion.confirmation.title')}
      message={t(
        `account.deletion.confirmation.${deleteContent ? 'removedContent' : 'keptContent'}`,
      )}
      confirmLabel={t('account.deletion.confirmation.confirm')}
      isLoading={isLoading}
      error={error}
      onConfirm={handleConfirm}
      onCancel={closeDialog}
    />
  );
}

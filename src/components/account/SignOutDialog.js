import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useRevokeTokenMutation } from '../../services/accountApi';
import { selectUnsyncedChecklistCount } from '../../store/checklistsSlice';
import { endSession, selectToken } from '../../store/sessionSlice';
import { signOutLocally } from '../../store/signOutEffects';
import ConfirmDialog from '../common/ConfirmDialog';

/** When the server cannot end the session, the dialog says that pushes continue and asks again. */
export default function SignOutDialog({ isOpen, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const unsyncedChecklistCount = useSelector(selectUnsyncedChecklistCount);
  const [revokeToken, { isError, isLoading, reset }] = useRevokeTokenMutation();

  async function signOut() {
    const { error } = await revokeToken(token);
    if (!error) dispatch(endSession('signedOut'));
  }

  function handleCancel() {
    onClose();
    reset();
  }

  const stepKey = isError ? 'account.signOut.failure' : 'account.signOut.confirmation';
  const paragraphs = [
    t(`${stepKey}.message`),
    unsyncedChecklistCount > 0 &&
      t('account.signOut.unsyncedChecklists', { count: unsyncedChecklistCount }),
  ];
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t(`${stepKey}.title`)}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t(`${stepKey}.confirm`)}
      isDestructive={isError || unsyncedChecklistCount > 0}
      isLoading={isLoading}
      onConfirm={isError ? () => dispatch(signOutLocally()) : signOut}
      onCancel={handleCancel}
    />
  );
}

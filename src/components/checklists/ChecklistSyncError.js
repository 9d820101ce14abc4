import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectChecklistOwnerState } from '../../store/checklistsSlice';
import { refreshChecklists } from '../../store/checklistThunks';
import { getErrorMessage } from '../../utils/errorMessages';
import Notice from '../common/Notice';

/** Renders nothing offline, where the offline banner explains the failure. */
export default function ChecklistSyncError() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const syncError = useSelector((state) => selectChecklistOwnerState(state).syncError);
  if (!syncError || !isOnline) return null;

  return (
    <Notice
      role="alert"
      icon="cloud-offline-outline"
      title={t('checklists.syncFailed')}
      message={getErrorMessage(syncError)}
      action={{ label: t('common.retry'), onPress: () => dispatch(refreshChecklists()) }}
    />
  );
}

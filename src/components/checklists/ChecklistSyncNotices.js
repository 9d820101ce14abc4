import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  conflictDismissed,
  selectChecklistOwnerId,
  selectChecklistOwnerState,
} from '../../store/checklistsSlice';
import { refreshChecklists } from '../../store/checklistThunks';
import { colors } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import Notice from '../common/Notice';

/** A failed sync, and the conflicts of `checklistId` or, without it, of every checklist. */
export default function ChecklistSyncNotices({ checklistId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const ownerId = useSelector(selectChecklistOwnerId);
  const { conflicts, syncError } = useSelector(selectChecklistOwnerState);
  const visibleConflicts = conflicts.filter(
    (conflict) => !checklistId || [conflict.checklistId, conflict.copyId].includes(checklistId),
  );

  function renderConflict(conflict, index) {
    const outcome = conflict.copyId ? 'copied' : 'restored';
    return (
      <Notice
        key={index}
        role="alert"
        icon="git-compare-outline"
        tint={colors.info}
        title={t(`checklists.conflict.${outcome}.title`)}
        message={t(`checklists.conflict.${outcome}.message`, { title: conflict.title })}
        action={{
          label: t('checklists.conflict.dismiss'),
          onPress: () =>
            dispatch(conflictDismissed({ ownerId, checklistId: conflict.checklistId })),
        }}
      />
    );
  }

  return (
    <>
      {syncError && isOnline && (
        <Notice
          role="alert"
          icon="cloud-offline-outline"
          title={t('checklists.syncFailed')}
          message={getErrorMessage(syncError)}
          action={{ label: t('common.retry'), onPress: () => dispatch(refreshChecklists()) }}
        />
      )}
      {visibleConflicts.map(renderConflict)}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  conflictDismissed,
  selectChecklistOwnerId,
  selectChecklistOwnerState,
} from '../../store/checklistsSlice';
import { colors } from '../../styles/tokens';
import Notice from '../common/Notice';

/** The sync conflicts that concern `checklistId` or, without it, any checklist. */
export default function ChecklistConflictNotices({ checklistId, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ownerId = useSelector(selectChecklistOwnerId);
  const conflicts = useSelector((state) => selectChecklistOwnerState(state).conflicts);
  const visibleConflicts = conflicts.filter(
    (conflict) => !checklistId || [conflict.checklistId, conflict.copyId].includes(checklistId),
  );

  return visibleConflicts.map((conflict, index) => {
    const outcome = conflict.copyId ? 'copied' : 'restored';
    return (
      <Notice
        key={index}
        role="alert"
        icon="copy-outline"
        tint={colors.info}
        style={style}
        title={t(`checklists.conflict.${outcome}.title`)}
        message={t(`checklists.conflict.${outcome}.message`, { title: conflict.title })}
        action={{
          label: t('checklists.conflict.dismiss'),
          onPress: () =>
            dispatch(conflictDismissed({ ownerId, checklistId: conflict.checklistId })),
        }}
      />
    );
  });
}

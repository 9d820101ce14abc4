import { useTranslation } from 'react-i18next';
import ModeratorScreen from '../components/moderation/ModeratorScreen';
import RestrictedUserList from '../components/reports/RestrictedUserList';
import { useModeratorQueryOptions } from '../hooks/useModerator';
import {
  useListSuspendedUsersInfiniteQuery,
  useSuspendUserMutation,
  useUnsuspendUserMutation,
} from '../services/moderationApi';

export default function SuspendedUsersScreen() {
  const { t } = useTranslation();
  const query = useListSuspendedUsersInfiniteQuery(undefined, useModeratorQueryOptions());
  const [suspendUser] = useSuspendUserMutation();
  const [unsuspendUser] = useUnsuspendUserMutation();

  return (
    <ModeratorScreen title={t('moderation.screens.SuspendedUsers')}>
      <RestrictedUserList
        query={query}
        keyPrefix="moderation.suspended"
        getStartTime={(user) => user.suspendedAt}
        onLift={unsuspendUser}
        onRestrict={suspendUser}
      />
    </ModeratorScreen>
  );
}

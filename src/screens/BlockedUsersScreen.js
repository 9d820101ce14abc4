import { useTranslation } from 'react-i18next';
import MembersOnly from '../components/common/MembersOnly';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import RestrictedUserList from '../components/reports/RestrictedUserList';
import { useMember } from '../hooks/useMember';
import {
  useBlockUserMutation,
  useListBlockedUsersInfiniteQuery,
  useUnblockUserMutation,
} from '../services/reportsApi';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const query = useListBlockedUsersInfiniteQuery(undefined, { skip: !member });
  const [blockUser] = useBlockUserMutation();
  const [unblockUser] = useUnblockUserMutation();

  return (
    <Screen>
      <ScreenHeader title={t('reports.blocked.title')} />
      <MembersOnly reason="report">
        <RestrictedUserList
          query={query}
          keyPrefix="reports.blocked"
          getStartTime={(user) => user.blockedAt}
          onLift={unblockUser}
          onRestrict={blockUser}
        />
      </MembersOnly>
    </Screen>
  );
}

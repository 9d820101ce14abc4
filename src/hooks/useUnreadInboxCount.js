import { useGetUnreadCountQuery } from '../services/inboxApi';
import { useLiveMemberQueryOptions } from './useLiveMemberQueryOptions';
import { useMember } from './useMember';

export function useUnreadInboxCount() {
  const member = useMember();
  const { data } = useGetUnreadCountQuery(undefined, useLiveMemberQueryOptions());
  return member && data ? data.unreadCount : 0;
}

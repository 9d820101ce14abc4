import { useMemo } from 'react';
import { useListBlockedUsersQuery } from '../services/reportsApi';
import { useMember } from './useMember';

/** Returns the ids of the users whom the member has blocked, as a Set. It is empty for a guest. */
export function useBlockedUserIds() {
  const member = useMember();
  const { currentData: blockedUsers } = useListBlockedUsersQuery(undefined, { skip: !member });
  return useMemo(() => new Set(blockedUsers?.map((user) => user.id)), [blockedUsers]);
}

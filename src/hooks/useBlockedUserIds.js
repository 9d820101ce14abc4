import { useMemo } from 'react';
import { useListBlockedUsersInfiniteQuery } from '../services/reportsApi';
import { useMember } from './useMember';

/** Returns the ids of the users whom the member has blocked, as a Set. It is empty for a guest. */
export function useBlockedUserIds() {
  const member = useMember();
  const { currentData } = useListBlockedUsersInfiniteQuery(undefined, { skip: !member });
  // The first page holds the whole list.
  const blockedUsers = currentData?.pages[0].items;
  return useMemo(() => new Set(blockedUsers?.map((user) => user.id)), [blockedUsers]);
}

import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useListBlockedUsersInfiniteQuery } from '../services/reportsApi';
import { selectBlockedUserIds } from '../store/blockedUserIdsSlice';
import { useMember } from './useMember';

/** Returns the ids of the users whom the member has blocked, as a Set. It is empty for a guest. */
export function useBlockedUserIds() {
  const member = useMember();
  // Keeps blockedUserIdsSlice current.
  useListBlockedUsersInfiniteQuery(undefined, { skip: !member });
  const userIds = useSelector(selectBlockedUserIds, shallowEqual);
  return useMemo(() => new Set(userIds), [userIds]);
}

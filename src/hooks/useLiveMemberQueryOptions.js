import { useIsFocused } from '@react-navigation/native';
import { useMember } from './useMember';

const POLLING_INTERVAL_MS = 60_000;

/** Returns options for a member's query that refreshes on focus, on foreground and every minute. */
export function useLiveMemberQueryOptions() {
  const member = useMember();
  const isFocused = useIsFocused();
  return {
    skip: !member || !isFocused,
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  };
}

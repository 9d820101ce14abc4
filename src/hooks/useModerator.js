import { FRESH_QUERY_OPTIONS } from '../services/moderationApi';
import { useMember } from './useMember';

export function useIsModerator() {
  return useMember()?.role === 'moderator';
}

/** Returns the options of a query that only a moderator may send. */
export function useModeratorQueryOptions() {
  return { ...FRESH_QUERY_OPTIONS, skip: !useIsModerator() };
}

import { useSelector } from 'react-redux';
import { useGetCampsiteQuery } from '../services/campsitesApi';
import { selectCampsiteEntry } from '../store/campsiteCacheSlice';

/**
 * Fetches a campsite and returns its stored copy, which survives a restart. `campsite` and `error`
 * are both set when a stored copy could not be refreshed.
 */
export function useCampsite(campsiteId) {
  const { error, isFetching, refetch } = useGetCampsiteQuery(campsiteId, { skip: !campsiteId });
  const entry = useSelector((state) => selectCampsiteEntry(state, campsiteId));
  return {
    campsite: entry?.campsite,
    savedAt: entry?.savedAt,
    error: isFetching ? undefined : error,
    refetch,
  };
}

import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useListPostsInfiniteQuery } from '../services/postsApi';
import { selectPostEntries } from '../store/postCacheSlice';

/**
 * Returns `{ query, isFallback }`. With `hasOfflineFallback`, a list that cannot be fetched holds
 * the stored posts of its kind instead.
 */
export function usePostList(parameters, hasOfflineFallback) {
  const query = useListPostsInfiniteQuery(parameters);
  const isUnreachable = !query.currentData && query.error?.code === 'network_error';
  const storedEntries = useSelector((state) =>
    hasOfflineFallback && isUnreachable ? selectPostEntries(state) : undefined,
  );

  const fallbackResult = useMemo(() => {
    const entries = storedEntries?.filter((entry) => entry.post.kind === parameters.kind) ?? [];
    if (entries.length === 0) return null;
    return {
      currentData: { pages: [{ items: entries.map((entry) => entry.post) }] },
      fulfilledTimeStamp: entries[0].savedAt,
    };
  }, [storedEntries, parameters.kind]);

  return { query: { ...query, ...fallbackResult }, isFallback: fallbackResult !== null };
}

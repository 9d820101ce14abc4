import { useSelector } from 'react-redux';
import { useGetPostQuery } from '../services/postsApi';
import { selectPostEntry } from '../store/postCacheSlice';

/** Fetches a post. Until that succeeds, `post` is the copy stored when it was last opened. */
export function usePost(postId) {
  const { currentData, error, isFetching, refetch } = useGetPostQuery(postId, {
    skip: !postId,
    refetchOnMountOrArgChange: true,
  });
  const entry = useSelector((state) => selectPostEntry(state, postId));
  const isRemoved = error?.code === 'post_not_found';

  return {
    post: isRemoved ? undefined : (currentData ?? entry?.post),
    savedAt: entry?.savedAt,
    error: isFetching ? undefined : error,
    refetch,
  };
}

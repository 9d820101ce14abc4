import { useEffect, useMemo } from 'react';
import { useListCommentsInfiniteQuery } from '../services/commentsApi';
import { listThreadedComments } from '../utils/commentThreads';

/** Returns a post's loaded comments. It loads further pages until `targetCommentId` is among them. */
export function useComments(postId, targetCommentId) {
  const {
    currentData,
    error,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
    isFetchNextPageError,
  } = useListCommentsInfiniteQuery(postId, { refetchOnMountOrArgChange: true });
  const comments = useMemo(() => listThreadedComments(currentData?.pages ?? []), [currentData]);
  const targetIndex = comments.findIndex((comment) => comment.id === targetCommentId);
  const canLoadNextPage = hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (targetCommentId && targetIndex === -1 && canLoadNextPage) fetchNextPage();
  }, [targetCommentId, targetIndex, canLoadNextPage, fetchNextPage, comments]);

  return {
    comments,
    targetIndex,
    isComplete: Boolean(currentData) && !hasNextPage,
    error: isFetching ? undefined : error,
    refetch,
    retryRequest: isFetchNextPageError ? fetchNextPage : refetch,
    loadNextPage() {
      if (canLoadNextPage) fetchNextPage();
    },
  };
}

import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useComments } from '../../hooks/useComments';
import { useMember } from '../../hooks/useMember';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { isReplyToReply } from '../../utils/commentThreads';
import CommentListFooter from './CommentListFooter';
import CommentMenu from './CommentMenu';
import CommentPlaceholder from './CommentPlaceholder';
import CommentRow from './CommentRow';

/** The comments on `post`, scrolled to `highlightedCommentId`. Other props go to FlashList. */
export default function CommentList({
  post,
  highlightedCommentId,
  onReply,
  onRefresh,
  ...listProps
}) {
  const member = useMember();
  const canReply = !post.hidden && !member?.isSuspended;
  const listRef = useRef(null);
  const [menu, setMenu] = useState(null);
  const { comments, targetIndex, isComplete, error, refetch, retryRequest, loadNextPage } =
    useComments(post.id, highlightedCommentId);
  const refreshControl = usePullToRefresh(() => Promise.all([onRefresh(), refetch()]));
  const openMenu = useCallback((comment) => setMenu({ comment, isOpen: true }), []);

  useEffect(() => {
    if (targetIndex === -1) return;
    listRef.current.scrollToIndex({ index: targetIndex, viewPosition: 0.6, animated: true });
  }, [targetIndex]);

  function renderComment({ item: comment }) {
    if (comment.status !== 'visible') return <CommentPlaceholder comment={comment} />;
    return (
      <CommentRow
        comment={comment}
        isByPostAuthor={comment.author !== null && comment.author.id === post.author?.id}
        isHighlighted={comment.id === highlightedCommentId}
        mentionedAuthor={isReplyToReply(comment, comments) ? comment.parentAuthor : null}
        onReply={canReply ? onReply : null}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={comments}
        keyExtractor={(comment) => comment.id}
        getItemType={(comment) => comment.status}
        renderItem={renderComment}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        // The post above the comments must not move when they load.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={
          <CommentListFooter
            isEmpty={comments.length === 0 && !post.hidden}
            isComplete={isComplete}
            error={error}
            onRetry={retryRequest}
          />
        }
        {...listProps}
      />
      {menu && <CommentMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}

import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignIn } from '../../context/SignInContext';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import ComposerScreen from '../common/ComposerScreen';
import FloatingHeader from '../common/FloatingHeader';
import ScreenHeader from '../common/ScreenHeader';
import CommentBar from './CommentBar';
import CommentList from './CommentList';
import PostActions from './PostActions';
import PostContent from './PostContent';
import PostGallery from './PostGallery';

const GALLERY_ASPECT_RATIOS = { board: 1.25, recipe: 1.05 };
const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.md;

/** A loaded post with its comments. `initialCommentId` names a comment to scroll to. */
export default function PostDetail({ post, savedAt, refreshError, initialCommentId, onRefresh }) {
  const { t } = useTranslation();
  const { runAsMember } = useSignIn();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const commentBarRef = useRef(null);
  const [highlightedCommentId, setHighlightedCommentId] = useState(initialCommentId);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const hasPhotos = post.photos.length > 0;
  const galleryHeight = Math.round(width / GALLERY_ASPECT_RATIOS[post.kind]);

  const startComment = useCallback(
    (parent) => runAsMember('comment', () => commentBarRef.current?.startComment(parent)),
    [runAsMember],
  );

  function handleScroll({ nativeEvent }) {
    setIsHeaderSolid(nativeEvent.contentOffset.y > galleryHeight - top - HEADER_HEIGHT);
  }

  return (
    <ComposerScreen edges={hasPhotos ? [] : ['top']}>
      {!hasPhotos && (
        <ScreenHeader title={t(`community.kinds.${post.kind}`)}>
          <PostActions post={post} />
        </ScreenHeader>
      )}
      <CommentList
        post={post}
        highlightedCommentId={highlightedCommentId}
        onReply={startComment}
        onRefresh={onRefresh}
        onScroll={handleScroll}
        onScrollBeginDrag={() => setHighlightedCommentId(undefined)}
        ListHeaderComponent={
          <>
            {hasPhotos && <PostGallery photos={post.photos} height={galleryHeight} />}
            <PostContent
              post={post}
              savedAt={savedAt}
              refreshError={refreshError}
              onRetry={onRefresh}
              onCommentPress={() => startComment(null)}
            />
          </>
        }
      />
      {!post.hidden && (
        <CommentBar
          ref={commentBarRef}
          postId={post.id}
          onSent={(comment) => setHighlightedCommentId(comment.id)}
        />
      )}
      {hasPhotos && (
        <FloatingHeader title={post.title} isSolid={isHeaderSolid}>
          <PostActions post={post} variant="floating" />
        </FloatingHeader>
      )}
    </ComposerScreen>
  );
}

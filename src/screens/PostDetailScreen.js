import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import PostDetail from '../components/community/PostDetail';
import PostDetailSkeleton from '../components/community/PostDetailSkeleton';
import { usePost } from '../hooks/usePost';

export default function PostDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { postId, commentId } = route.params;
  const { post, savedAt, error, refetch } = usePost(postId);

  if (post && !post.isAuthorBlocked) {
    return (
      <PostDetail
        key={postId}
        post={post}
        savedAt={savedAt}
        refreshError={error}
        initialCommentId={commentId}
        onRefresh={refetch}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Community')} />
      {post?.isAuthorBlocked && (
        <EmptyState
          scene="valley"
          icon="ban-outline"
          title={t('community.post.blockedTitle')}
          message={t('community.post.blockedMessage')}
          action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
        />
      )}
      {!post && (error ? <ErrorState error={error} onRetry={refetch} /> : <PostDetailSkeleton />)}
    </Screen>
  );
}

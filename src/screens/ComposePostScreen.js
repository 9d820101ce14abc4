import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ContributorsOnly from '../components/common/ContributorsOnly';
import ErrorState from '../components/common/ErrorState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import PostDetailSkeleton from '../components/community/PostDetailSkeleton';
import PostForm from '../components/community/PostForm';
import { useSnackbar } from '../context/SnackbarContext';
import { useMember } from '../hooks/useMember';
import { usePost } from '../hooks/usePost';

/** Edits the post `postId`, or writes a new one with the other route params as presets. */
export default function ComposePostScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { postId, kind, topic, campsiteId, campsiteName } = route.params;
  const member = useMember();
  const showSnackbar = useSnackbar();
  const [resetCount, setResetCount] = useState(0);
  const { post: existingPost, error, refetch } = usePost(postId);
  const campsite = campsiteId && { id: campsiteId, name: campsiteName };
  const post = postId ? existingPost : { kind, topic, campsite };
  const title = t(`community.compose.${postId ? 'editTitle' : 'newTitle'}.${kind}`);

  function handleSaved(savedPost) {
    showSnackbar(t(postId ? 'community.compose.updated' : 'community.compose.published'));
    // The member can leave the screen while the request is pending.
    if (!navigation.isFocused()) return;
    if (postId) navigation.goBack();
    else navigation.replace('PostDetail', { postId: savedPost.id });
  }

  if (member && !member.isSuspended && post) {
    return (
      <PostForm
        key={resetCount}
        title={title}
        post={post}
        onSaved={handleSaved}
        onDraftDiscarded={() => setResetCount(resetCount + 1)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ContributorsOnly reason="post">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <PostDetailSkeleton />}
      </ContributorsOnly>
    </Screen>
  );
}

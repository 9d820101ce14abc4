import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSignIn } from '../../context/SignInContext';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { setPostLiked } from '../../services/postLikes';
import { colors } from '../../styles/tokens';
import { playLightHaptic } from '../../utils/haptics';
import CountButton from './CountButton';

export default function LikeButton({ post }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showError = useErrorSnackbar();
  const { runAsMember } = useSignIn();

  async function toggleLike() {
    playLightHaptic();
    const { error } = await dispatch(setPostLiked(post.id, !post.isLiked));
    if (error) showError(error);
  }

  return (
    <CountButton
      icon={post.isLiked ? 'heart' : 'heart-outline'}
      iconColor={post.isLiked ? colors.danger : undefined}
      count={post.likeCount}
      label={t('community.post.like', { count: post.likeCount })}
      aria-selected={post.isLiked}
      disabled={post.hidden}
      onPress={() => runAsMember('like', toggleLike)}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import { useShareLink } from '../../hooks/useShareLink';
import { useDeletePostMutation } from '../../services/postsApi';
import IconButton from '../common/IconButton';
import ContentMenu from './ContentMenu';

/** The header controls of a post. `variant` is that of an IconButton. */
export default function PostActions({ post, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const shareLink = useShareLink();
  const [deletePost] = useDeletePostMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const canEdit = member !== null && post.author?.id === member.id && !post.hidden;
  const editAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('ComposePost', { kind: post.kind, postId: post.id }),
  };

  return (
    <>
      {!post.hidden && (
        <IconButton
          variant={variant}
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareLink(post.title, `posts/${post.id}`)}
        />
      )}
      <IconButton
        variant={variant}
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ContentMenu
        targetType="post"
        content={post}
        title={post.title}
        isOpen={isMenuOpen}
        actions={[canEdit && editAction]}
        onClose={() => setIsMenuOpen(false)}
        onDelete={() => deletePost(post.id)}
        onRemoved={() => navigation.goBack()}
      />
    </>
  );
}

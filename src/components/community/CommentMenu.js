import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../hooks/useCopyText';
import { useDeleteCommentMutation } from '../../services/commentsApi';
import { colors } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import AppText from '../common/AppText';
import ContentMenu from './ContentMenu';

export default function CommentMenu({ comment, isOpen, onClose }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [deleteComment] = useDeleteCommentMutation();

  return (
    <ContentMenu
      targetType="comment"
      content={comment}
      title={getAuthorName(comment.author)}
      isOpen={isOpen}
      actions={[
        { label: t('common.copy'), icon: 'copy-outline', onPress: () => copyText(comment.text) },
      ]}
      onClose={onClose}
      onDelete={() => deleteComment({ postId: comment.postId, commentId: comment.id })}
    >
      <AppText color={colors.secondaryText} numberOfLines={3}>
        {comment.text}
      </AppText>
    </ContentMenu>
  );
}

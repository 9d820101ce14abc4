import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMMENT_LENGTH } from '../../config/community';
import { useSignIn } from '../../context/SignInContext';
import { useCommentDraft } from '../../hooks/useCommentDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMember } from '../../hooks/useMember';
import { useCreateCommentMutation } from '../../services/commentsApi';
import Button from '../common/Button';
import Composer from '../common/Composer';
import ErrorNotice from '../common/ErrorNotice';
import FooterBar from '../common/FooterBar';
import Notice from '../common/Notice';
import SuspensionNotice from '../common/SuspensionNotice';
import CommentReplyTarget from './CommentReplyTarget';

/**
 * Holds the draft itself, so that typing does not re-render the comments.
 * `ref.startComment(parent)` focuses the input; `parent` is the Comment to answer, or null.
 */
export default function CommentBar({ ref, postId, onSent }) {
  const { t } = useTranslation();
  const member = useMember();
  const isOnline = useIsOnline();
  const { runAsMember } = useSignIn();
  const inputRef = useRef(null);
  const { draft, updateDraft, discardSentDraft } = useCommentDraft(postId);
  const [createComment, { isLoading, error }] = useCreateCommentMutation();

  useImperativeHandle(ref, () => ({
    startComment(parent) {
      updateDraft({ parent });
      inputRef.current?.focus();
    },
  }));

  async function handleSubmit(text) {
    const data = { text, parentId: draft.parent?.id };
    const result = await createComment({ postId, data, idempotencyKey: draft.idempotencyKey });
    if (result.error) return;
    discardSentDraft(draft);
    inputRef.current?.blur();
    onSent(result.data);
  }

  if (!member) {
    return (
      <FooterBar>
        <Button
          variant="outline"
          label={t('community.comments.signIn')}
          onPress={() => runAsMember('comment')}
        />
      </FooterBar>
    );
  }

  if (member.isSuspended) {
    return (
      <FooterBar>
        <SuspensionNotice />
      </FooterBar>
    );
  }

  return (
    <FooterBar>
      {isOnline && <ErrorNotice error={error} />}
      {!isOnline && draft.text !== '' && (
        <Notice icon="cloud-offline-outline" message={t('community.comments.offline')} />
      )}
      {draft.parent && (
        <CommentReplyTarget comment={draft.parent} onCancel={() => updateDraft({ parent: null })} />
      )}
      <Composer
        ref={inputRef}
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        placeholder={t('community.comments.placeholder')}
        characterLimit={MAX_COMMENT_LENGTH}
        submitLabel={t('community.comments.send')}
        isSubmitDisabled={!isOnline}
        isSubmitting={isLoading}
        onSubmit={handleSubmit}
      />
    </FooterBar>
  );
}

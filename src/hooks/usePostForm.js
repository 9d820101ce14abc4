import { yupResolver } from '@hookform/resolvers/yup';
import cloneDeep from 'lodash/cloneDeep';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_POST_PHOTO_COUNT } from '../config/community';
import { useSnackbar } from '../context/SnackbarContext';
import { useCreatePostMutation, useUpdatePostMutation } from '../services/postsApi';
import { createPostInput, POST_SCHEMAS } from '../utils/postDrafts';
import { usePhotoAttachments } from './usePhotoAttachments';
import { usePostDraft } from './usePostDraft';

/** The compose form's state. `post` is a Post, or `{ kind, topic?, campsite? }` for a new one. */
export function usePostForm(post, onSaved) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [createPost, creation] = useCreatePostMutation();
  const [updatePost, update] = useUpdatePostMutation();
  const { initialDraft, isRestored, updateDraft, recordSubmission, clearDraft } =
    usePostDraft(post);
  const { control, handleSubmit, setFocus, subscribe } = useForm({
    defaultValues: initialDraft.values,
    resolver: yupResolver(POST_SCHEMAS[post.kind]),
    mode: 'onChange',
  });
  const photoAttachments = usePhotoAttachments({
    maxCount: MAX_POST_PHOTO_COUNT,
    initialAttachments: initialDraft.attachments,
    onChange: (attachments) => updateDraft({ attachments }),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft({ values: cloneDeep(values) }),
      }),
    [subscribe, updateDraft],
  );

  async function savePost(values) {
    const { isUploading, hasFailedUpload, photoIds } = photoAttachments;
    if (isUploading || hasFailedUpload) {
      showSnackbar(t(`community.compose.${isUploading ? 'uploadPending' : 'uploadFailed'}`));
      return;
    }

    const data = createPostInput(post.kind, values, photoIds);
    const result = await (post.id
      ? updatePost({ postId: post.id, data })
      : createPost({ data, idempotencyKey: recordSubmission(data) }));
    if (result.error) return;
    clearDraft();
    onSaved(result.data);
  }

  const { isLoading, error } = post.id ? update : creation;
  return {
    control,
    setFocus,
    photoAttachments,
    isRestored,
    clearDraft,
    submitPost: handleSubmit(savePost),
    isSubmitting: isLoading,
    error,
  };
}

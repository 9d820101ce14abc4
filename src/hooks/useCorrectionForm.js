import { yupResolver } from '@hookform/resolvers/yup';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import { i18n } from '../locales/i18n';
import { useCreateCorrectionMutation } from '../services/correctionsApi';
import { createId } from '../utils/ids';
import { createTextSchema } from '../utils/textValidation';
import { useDraft } from './useDraft';
import { usePhotoAttachments } from './usePhotoAttachments';

export const MAX_CORRECTION_LENGTH = 1000;
const MAX_PHOTO_COUNT = 3;

const correctionSchema = object({
  field: string().required(() => i18n.t('corrections.form.fieldRequired')),
  text: createTextSchema({ maxLength: MAX_CORRECTION_LENGTH }),
});

/** The correction form's state, which is kept as a draft for each campsite until it is sent. */
export function useCorrectionForm({ campsiteId, initialField, onSent }) {
  const { getDraft, saveDraft, clearDraft } = useDraft(`correction:${campsiteId}`);
  const [restoredContent] = useState(() => getDraft()?.content);
  const [createCorrection, { error, isLoading }] = useCreateCorrectionMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      field: initialField ?? restoredContent?.field ?? null,
      text: restoredContent?.text ?? '',
    },
    resolver: yupResolver(correctionSchema),
  });
  const photoAttachments = usePhotoAttachments({
    maxCount: MAX_PHOTO_COUNT,
    initialAttachments: restoredContent?.attachments,
  });
  const { attachments, photoIds } = photoAttachments;
  const { field, text } = useWatch({ control });

  useEffect(() => {
    const content = { field, text, attachments };
    if (text === '' && attachments.length === 0) clearDraft();
    else if (!isEqual(content, getDraft()?.content)) saveDraft({ content });
  }, [field, text, attachments, getDraft, saveDraft, clearDraft]);

  async function sendCorrection(values) {
    // The id lasts until the content changes, so that a retry cannot store the correction twice.
    const { content, clientCorrectionId = createId() } = getDraft();
    saveDraft({ content, clientCorrectionId });
    const result = await createCorrection({ ...values, clientCorrectionId, campsiteId, photoIds });
    if (result.error) return;
    clearDraft();
    onSent();
  }

  return {
    control,
    field,
    photoAttachments,
    error,
    isSending: isLoading,
    isDraftRestored: Boolean(restoredContent),
    clearDraft,
    submitForm: handleSubmit(sendCorrection),
  };
}

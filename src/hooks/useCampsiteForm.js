import { yupResolver } from '@hookform/resolvers/yup';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';
import { createCampsiteSchema } from '../utils/campsiteFormSchemas';
import { getCampsiteChanges, toCampsiteFields, toFormValues } from '../utils/campsiteFormValues';
import { createPhotoAttachment } from '../utils/photoAttachments';
import { usePhotoAttachments } from './usePhotoAttachments';

const MAX_PHOTO_COUNT = 10;

/** A campsite stores only URLs, some of them on other servers. */
function createUrlAttachment(url) {
  return createPhotoAttachment({ id: url, url, thumbnailUrl: url });
}

/**
 * The state of the CampsiteFieldEditors for `fields`. `addedPhotoUrls` start after the campsite's
 * photos. `createSubmitHandler(onValid)` calls `onValid({ campsiteFields, changes })`.
 */
export function useCampsiteForm({ campsite, fields, addedPhotoUrls = [] }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  // Changes are relative to the values that the moderator saw, even if `campsite` is refetched.
  const [initialCampsite] = useState(campsite);
  const initialValues = toFormValues(initialCampsite);
  const initialPhotoUrls = [...initialCampsite.photos, ...addedPhotoUrls];
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: initialValues,
    resolver: yupResolver(createCampsiteSchema(fields)),
    mode: 'onTouched',
  });
  const photoAttachments = usePhotoAttachments({
    maxCount: MAX_PHOTO_COUNT,
    initialAttachments: initialPhotoUrls.map(createUrlAttachment),
  });
  const photoUrls = photoAttachments.attachments.map(({ photo }) => photo?.url);
  const arePhotosValid = !photoUrls.includes(undefined) && photoUrls.length <= MAX_PHOTO_COUNT;

  function createSubmitHandler(onValid) {
    return handleSubmit(
      (values) => {
        if (!arePhotosValid) {
          const maxCount = MAX_PHOTO_COUNT;
          return showSnackbar(t('moderation.editor.validation.photos', { maxCount }));
        }
        const initialFields = toCampsiteFields(initialValues, initialCampsite.photos);
        const campsiteFields = toCampsiteFields(values, photoUrls);
        const changes = getCampsiteChanges(initialFields, campsiteFields);
        return onValid({ campsiteFields, changes });
      },
      () => showSnackbar(t('moderation.editor.validation.fields')),
    );
  }

  return {
    control,
    photoAttachments,
    isDirty: formState.isDirty || !isEqual(photoUrls, initialPhotoUrls),
    setFormValue: (name, value) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    createSubmitHandler,
  };
}

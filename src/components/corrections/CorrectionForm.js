import { useTranslation } from 'react-i18next';
import { CORRECTION_FIELD_ICONS, CORRECTION_FIELDS } from '../../config/correctionFields';
import { MAX_CORRECTION_LENGTH, useCorrectionForm } from '../../hooks/useCorrectionForm';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FormScrollView from '../common/FormScrollView';
import FormTextField from '../common/FormTextField';
import OfflineBanner from '../common/OfflineBanner';
import RestoredDraftNotice from '../community/RestoredDraftNotice';
import FormSelectField from '../forms/FormSelectField';
import PhotoAttachmentField from '../photos/PhotoAttachmentField';
import CurrentValue from './CurrentValue';

/** `onDiscarded` must remount the form, which then starts without its draft. */
export default function CorrectionForm({ campsite, initialField, onSent, onDiscarded }) {
  const { t } = useTranslation();
  const form = useCorrectionForm({ campsiteId: campsite.id, initialField, onSent });
  const { control, field, photoAttachments } = form;

  function discardDraft() {
    form.clearDraft();
    onDiscarded();
  }

  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button
        label={t(
          photoAttachments.isUploading ? 'corrections.form.uploading' : 'corrections.form.send',
        )}
        isDisabled={photoAttachments.hasFailedUpload}
        isLoading={form.isSending || photoAttachments.isUploading}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <>
      <OfflineBanner message={t('corrections.form.offline')} />
      <FormScrollView footer={footer}>
        {form.isDraftRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
        <FormSelectField
          control={control}
          name="field"
          label={t('corrections.form.field')}
          placeholder={t('corrections.form.fieldPlaceholder')}
          options={CORRECTION_FIELDS.map((value) => ({
            value,
            label: t(`corrections.fields.${value}`),
            icon: CORRECTION_FIELD_ICONS[value],
          }))}
        />
        <CurrentValue campsite={campsite} field={field} />
        <FormTextField
          control={control}
          name="text"
          label={t('corrections.form.text')}
          placeholder={t([`corrections.prompts.${field}`, 'corrections.prompts.other'])}
          characterLimit={MAX_CORRECTION_LENGTH}
          multiline
        />
        <PhotoAttachmentField photoAttachments={photoAttachments} />
      </FormScrollView>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCampsiteForm } from '../../hooks/useCampsiteForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { findWebUrl, getSuggestedValue } from '../../utils/correctionValues';
import { countCharacters } from '../../utils/textValidation';
import CampsiteFieldEditor from '../campsiteEditor/CampsiteFieldEditor';
import ConfirmDialog from '../common/ConfirmDialog';
import FormScrollView from '../common/FormScrollView';
import OfflineBanner from '../common/OfflineBanner';
import SectionHeader from '../common/SectionHeader';
import TextField from '../common/TextField';
import AddFieldButton from './AddFieldButton';
import CorrectionReviewFooter from './CorrectionReviewFooter';
import SuggestionCard from './SuggestionCard';

const MAX_NOTE_LENGTH = 300;

export default function CorrectionReviewForm({ correction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { campsite, field, photos, text } = correction;
  const [fields, setFields] = useState(field === 'other' ? [] : [field]);
  const [reviewNote, setReviewNote] = useState('');
  // The photos of a correction to any other field are only evidence.
  const addedPhotoUrls = field === 'photos' ? photos.map((photo) => photo.url) : [];
  const campsiteForm = useCampsiteForm({ campsite, fields, addedPhotoUrls });
  const discardConfirmation = useDiscardConfirmation(campsiteForm.isDirty || reviewNote !== '');
  const suggestedValue = getSuggestedValue(correction);
  const isNoteTooLong = countCharacters(reviewNote.trim()) > MAX_NOTE_LENGTH;

  function handleReviewed() {
    discardConfirmation.skipConfirmation();
    navigation.goBack();
  }

  const footer = (
    <CorrectionReviewFooter
      correction={correction}
      campsiteForm={campsiteForm}
      reviewNote={reviewNote.trim()}
      isDisabled={isNoteTooLong}
      onReviewed={handleReviewed}
    />
  );

  return (
    <>
      <OfflineBanner />
      <FormScrollView footer={footer}>
        <SuggestionCard correction={correction} />
        <SectionHeader
          title={t('moderation.corrections.newValue')}
          action={
            suggestedValue && {
              label: t('moderation.corrections.useSuggestion'),
              onPress: () => campsiteForm.setFormValue(field, suggestedValue),
            }
          }
        />
        {fields.map((editedField) => (
          <CampsiteFieldEditor
            key={editedField}
            field={editedField}
            campsiteForm={campsiteForm}
            suggestedUrl={findWebUrl(text)}
          />
        ))}
        <AddFieldButton
          shownFields={fields}
          onAdd={(addedField) => setFields([...fields, addedField])}
        />
        <SectionHeader title={t('moderation.corrections.reply')} />
        <TextField
          label={t('moderation.corrections.note')}
          value={reviewNote}
          onChangeText={setReviewNote}
          characterLimit={MAX_NOTE_LENGTH}
          errorMessage={
            isNoteTooLong && t('common.validation.tooLong', { maxLength: MAX_NOTE_LENGTH })
          }
          multiline
        />
      </FormScrollView>
      <ConfirmDialog {...discardConfirmation.dialogProps} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EDITABLE_FIELDS } from '../../config/correctionFields';
import { useSnackbar } from '../../context/SnackbarContext';
import { useCampsiteForm } from '../../hooks/useCampsiteForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSaveCampsite } from '../../hooks/useSaveCampsite';
import { EMPTY_CAMPSITE } from '../../utils/campsiteFormValues';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import ErrorNotice from '../common/ErrorNotice';
import FormScrollView from '../common/FormScrollView';
import Notice from '../common/Notice';
import OfflineBanner from '../common/OfflineBanner';
import SectionHeader from '../common/SectionHeader';
import BookingFeedsEditor from './BookingFeedsEditor';
import CampsiteFieldEditor from './CampsiteFieldEditor';

const FIELDS_BY_SECTION = {
  basics: ['name', 'description', 'phone', 'photos'],
  location: ['address', 'position'],
  facilities: ['isOutdoor', 'locationTypes', 'floorTypes', 'amenities'],
  socialLinks: ['socialLinks'],
  booking: ['reservationUrl', 'reservationOpensAt', 'closure'],
};

/** Creates a campsite when there is no `campsite`. */
export default function CampsiteEditorForm({ campsite, bookingFeeds = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const campsiteForm = useCampsiteForm({
    campsite: campsite ?? EMPTY_CAMPSITE,
    fields: EDITABLE_FIELDS,
  });
  const [editedFeeds, setEditedFeeds] = useState(null);
  const { saveCampsite, isSaving, error } = useSaveCampsite(campsite?.id);
  const hasChanges = campsiteForm.isDirty || editedFeeds !== null;
  const discardConfirmation = useDiscardConfirmation(hasChanges);

  async function handleValidForm({ campsiteFields, changes }) {
    const campsiteId = await saveCampsite({ campsiteFields, changes, bookingFeeds: editedFeeds });
    if (!campsiteId) return;
    showSnackbar(t('moderation.editor.saved'));
    discardConfirmation.skipConfirmation();
    if (campsite) navigation.goBack();
    else navigation.replace('CampsiteDetail', { campsiteId });
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t(campsite ? 'moderation.editor.save' : 'moderation.editor.create')}
        isDisabled={!hasChanges}
        isLoading={isSaving}
        onPress={campsiteForm.createSubmitHandler(handleValidForm)}
      />
    </>
  );

  return (
    <>
      <OfflineBanner />
      <FormScrollView footer={footer}>
        {campsite && (
          <Notice icon="shield-checkmark-outline" message={t('moderation.editor.importNote')} />
        )}
        {Object.entries(FIELDS_BY_SECTION).map(([section, fields]) => (
          <Fragment key={section}>
            <SectionHeader title={t(`moderation.editor.sections.${section}`)} />
            {fields.map((field) => (
              <CampsiteFieldEditor key={field} field={field} campsiteForm={campsiteForm} />
            ))}
          </Fragment>
        ))}
        <SectionHeader title={t('moderation.editor.sections.bookingFeeds')} />
        <BookingFeedsEditor bookingFeeds={editedFeeds ?? bookingFeeds} onChange={setEditedFeeds} />
      </FormScrollView>
      <ConfirmDialog {...discardConfirmation.dialogProps} />
    </>
  );
}

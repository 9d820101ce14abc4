import { useTranslation } from 'react-i18next';
import { REGIONS } from '../../config/campsiteAttributes';
import { CORRECTION_FIELD_ICONS } from '../../config/correctionFields';
import { getAttributeLabel } from '../../utils/campsiteFilters';
import { MAX_DESCRIPTION_LENGTH } from '../../utils/campsiteFormSchemas';
import FormTextField from '../common/FormTextField';
import FormSelectField from '../forms/FormSelectField';
import FormSwitchField from '../forms/FormSwitchField';
import FormUrlField from '../forms/FormUrlField';
import PhotoAttachmentField from '../photos/PhotoAttachmentField';
import AttributeEditor from './AttributeEditor';
import ClosureEditor from './ClosureEditor';
import OpeningEditor from './OpeningEditor';
import PositionEditor from './PositionEditor';
import SocialLinksEditor from './SocialLinksEditor';

/** The inputs for one of EDITABLE_FIELDS. `campsiteForm` is the result of useCampsiteForm. */
export default function CampsiteFieldEditor({ field, campsiteForm, suggestedUrl }) {
  const { t } = useTranslation();
  const { control, photoAttachments } = campsiteForm;
  const getInputProps = (name) => ({ control, name, label: t(`moderation.editor.fields.${name}`) });

  switch (field) {
    case 'name':
      return <FormTextField {...getInputProps('name')} autoCapitalize="words" />;
    case 'description':
      return (
        <>
          <FormTextField {...getInputProps('tagline')} />
          <FormTextField
            {...getInputProps('description')}
            characterLimit={MAX_DESCRIPTION_LENGTH}
            multiline
          />
        </>
      );
    case 'phone':
      return <FormTextField {...getInputProps('phone')} keyboardType="numbers-and-punctuation" />;
    case 'photos':
      return <PhotoAttachmentField photoAttachments={photoAttachments} />;
    case 'address':
      return (
        <>
          <FormSelectField
            {...getInputProps('region')}
            placeholder={t('moderation.editor.chooseRegion')}
            options={REGIONS.map((value) => ({ value, label: getAttributeLabel('region', value) }))}
          />
          <FormTextField
            {...getInputProps('district')}
            hint={t('moderation.editor.hints.district')}
          />
          <FormTextField {...getInputProps('address')} />
        </>
      );
    case 'position':
      return <PositionEditor campsiteForm={campsiteForm} />;
    case 'isOutdoor':
      return (
        <FormSwitchField
          {...getInputProps('isOutdoor')}
          icon={CORRECTION_FIELD_ICONS.isOutdoor}
          subtitle={t('moderation.editor.hints.isOutdoor')}
        />
      );
    case 'locationTypes':
    case 'floorTypes':
    case 'amenities':
      return <AttributeEditor {...getInputProps(field)} />;
    case 'reservationUrl':
      return <FormUrlField {...getInputProps('reservationUrl')} />;
    case 'reservationOpensAt':
      return <OpeningEditor control={control} />;
    case 'closure':
      return <ClosureEditor control={control} />;
    case 'socialLinks':
      return <SocialLinksEditor control={control} suggestedUrl={suggestedUrl} />;
    default:
      return null;
  }
}

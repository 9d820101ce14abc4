import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CORRECTION_FIELD_ICONS } from '../../config/correctionFields';
import FormDateField from '../forms/FormDateField';
import FormSwitchField from '../forms/FormSwitchField';

export default function ClosureEditor({ control }) {
  const { t } = useTranslation();
  const isClosed = useWatch({ control, name: 'isClosed' });

  return (
    <>
      <FormSwitchField
        control={control}
        name="isClosed"
        icon={CORRECTION_FIELD_ICONS.closure}
        label={t('moderation.editor.fields.isClosed')}
      />
      {isClosed && (
        <FormDateField
          control={control}
          name="closedUntil"
          label={t('moderation.editor.fields.closedUntil')}
        />
      )}
    </>
  );
}

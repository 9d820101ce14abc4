import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatTimeInput } from '../../utils/campsiteFormValues';
import FormTextField from '../common/FormTextField';
import FormDateField from '../forms/FormDateField';

export default function OpeningEditor({ control }) {
  const { t } = useTranslation();
  const openingDate = useWatch({ control, name: 'openingDate' });
  const { field: timeField } = useController({ control, name: 'openingTime' });

  return (
    <>
      <FormDateField
        control={control}
        name="openingDate"
        label={t('moderation.editor.fields.reservationOpensAt')}
      />
      {openingDate && (
        <FormTextField
          control={control}
          name="openingTime"
          label={t('moderation.editor.openingTime')}
          hint={t('moderation.editor.hints.openingTime')}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={(text) => timeField.onChange(formatTimeInput(text))}
        />
      )}
    </>
  );
}

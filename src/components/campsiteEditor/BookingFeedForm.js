import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { bookingFeedSchema } from '../../utils/campsiteFormSchemas';
import Button from '../common/Button';
import FormTextField from '../common/FormTextField';
import FormUrlField from '../forms/FormUrlField';
import LinkKindField from './LinkKindField';

export default function BookingFeedForm({ link, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { ...link, zone: link.zone ?? '' },
    resolver: yupResolver(bookingFeedSchema),
  });
  const selectedKind = useWatch({ control, name: 'kind' });

  return (
    <>
      <LinkKindField
        control={control}
        kinds={['json', 'icalendar']}
        getLabel={(kind) => t(`moderation.editor.feeds.kinds.${kind}`)}
      />
      <FormUrlField
        control={control}
        name="url"
        label={t('moderation.editor.url')}
        hint={t(`moderation.editor.feeds.kindHints.${selectedKind}`)}
      />
      {selectedKind === 'icalendar' && (
        <FormTextField control={control} name="zone" label={t('moderation.editor.feeds.zone')} />
      )}
      <Button label={t('common.done')} onPress={handleSubmit(onSubmit)} />
    </>
  );
}

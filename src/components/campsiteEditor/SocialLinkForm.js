import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { socialLinkSchema } from '../../utils/campsiteFormSchemas';
import Button from '../common/Button';
import FormTextField from '../common/FormTextField';
import FormUrlField from '../forms/FormUrlField';
import LinkKindField from './LinkKindField';

export default function SocialLinkForm({ link, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: link,
    resolver: yupResolver(socialLinkSchema),
  });

  return (
    <>
      <LinkKindField
        control={control}
        kinds={['video', 'review']}
        getLabel={(kind) => t(`campsite.reviews.kinds.${kind}`)}
      />
      <FormUrlField control={control} name="url" label={t('moderation.editor.url')} />
      <FormTextField control={control} name="title" label={t('moderation.editor.links.title')} />
      <Button label={t('common.done')} onPress={handleSubmit(onSubmit)} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useProfileForm } from '../../hooks/useProfileForm';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import NicknameField, { nicknameSchema } from './NicknameField';

const schema = object({ nickname: nicknameSchema });

export default function NicknameForm({ nickname, onSaved }) {
  const { t } = useTranslation();
  const { control, submitForm, isSaving, formError } = useProfileForm({
    schema,
    defaultValues: { nickname },
    onSaved,
  });

  return (
    <>
      <NicknameField control={control} onSubmitEditing={submitForm} />
      <ErrorNotice error={formError} />
      <Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />
    </>
  );
}

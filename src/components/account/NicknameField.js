import { useTranslation } from 'react-i18next';
import { createTextSchema } from '../../utils/textValidation';
import FormTextField from '../common/FormTextField';

const MAX_NICKNAME_LENGTH = 20;

export const nicknameSchema = createTextSchema({ minLength: 2, maxLength: MAX_NICKNAME_LENGTH });

export default function NicknameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="nickname"
      label={t('signIn.profile.nickname')}
      hint={t('signIn.profile.nicknameHint')}
      characterLimit={MAX_NICKNAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';
import { useUpdateCurrentUserMutation } from '../../services/sessionApi';
import { getErrorMessage } from '../../utils/errorMessages';
import Button from '../common/Button';
import CheckboxRow from '../common/CheckboxRow';
import ErrorNotice from '../common/ErrorNotice';
import FooterBar from '../common/FooterBar';
import FormScrollView from '../common/FormScrollView';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SectionHeader from '../common/SectionHeader';
import CommunityRules from './CommunityRules';
import NicknameField, { nicknameSchema } from './NicknameField';

const profileSchema = object({ nickname: nicknameSchema, hasAcceptedRules: boolean().isTrue() });

export default function ProfileSetupForm() {
  const { t } = useTranslation();
  const [updateCurrentUser, { error, isLoading }] = useUpdateCurrentUserMutation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { nickname: '', hasAcceptedRules: false },
    resolver: yupResolver(profileSchema),
  });
  const { field: rulesField } = useController({ control, name: 'hasAcceptedRules' });

  async function saveProfile(profile) {
    const result = await updateCurrentUser(profile);
    if (result.error?.code === 'nickname_taken') {
      setError('nickname', { message: getErrorMessage(result.error) }, { shouldFocus: true });
    }
  }

  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('signIn.profile.title')} subtitle={t('signIn.profile.subtitle')} />
      <FormScrollView>
        <NicknameField control={control} />
        <SectionHeader title={t('signIn.rules.title')} />
        <CommunityRules />
      </FormScrollView>
      <FooterBar>
        {error?.code !== 'nickname_taken' && <ErrorNotice error={error} />}
        <CheckboxRow
          label={t('signIn.profile.acceptRules')}
          isChecked={rulesField.value}
          onChange={rulesField.onChange}
        />
        <Button
          label={t('signIn.profile.submit')}
          isDisabled={!rulesField.value}
          isLoading={isLoading}
          onPress={handleSubmit(saveProfile)}
        />
      </FooterBar>
    </Screen>
  );
}

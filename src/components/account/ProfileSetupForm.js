import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';
import { useProfileForm } from '../../hooks/useProfileForm';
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
  const { control, submitForm, isSaving, formError } = useProfileForm({
    defaultValues: { nickname: '', hasAcceptedRules: false },
    schema: profileSchema,
  });
  const { field: rulesField } = useController({ control, name: 'hasAcceptedRules' });

  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('signIn.profile.title')} subtitle={t('signIn.profile.subtitle')} />
      <FormScrollView>
        <NicknameField control={control} />
        <SectionHeader title={t('signIn.rules.title')} />
        <CommunityRules />
      </FormScrollView>
      <FooterBar>
        <ErrorNotice error={formError} />
        <CheckboxRow
          label={t('signIn.profile.acceptRules')}
          isChecked={rulesField.value}
          onChange={rulesField.onChange}
        />
        <Button
          label={t('signIn.profile.submit')}
          isDisabled={!rulesField.value}
          isLoading={isSaving}
          onPress={submitForm}
        />
      </FooterBar>
    </Screen>
  );
}

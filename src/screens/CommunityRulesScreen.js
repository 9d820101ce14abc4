import { useTranslation } from 'react-i18next';
import CommunityRules from '../components/account/CommunityRules';
import InformationPage from '../components/account/InformationPage';

export default function CommunityRulesScreen() {
  const { t } = useTranslation();
  return (
    <InformationPage title={t('signIn.rules.title')} introduction={t('account.rulesIntroduction')}>
      <CommunityRules />
    </InformationPage>
  );
}

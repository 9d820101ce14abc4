import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText';
import MembersOnly from '../components/common/MembersOnly';
import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';
import { useMember } from '../hooks/useMember';

export default function MyScreen() {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.tabs.My')} />
      <MembersOnly reason="account">
        <AppText>{member?.nickname}</AppText>
      </MembersOnly>
    </Screen>
  );
}

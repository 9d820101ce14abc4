import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useGetSupportContactQuery } from '../../services/accountApi';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import SupportContactRow from './SupportContactRow';

const LINKS = [
  { routeName: 'CommunityRules', icon: 'people-outline', titleKey: 'signIn.rules.title' },
  { routeName: 'Privacy', icon: 'lock-closed-outline', titleKey: 'account.privacy.title' },
  { routeName: 'Credits', icon: 'ribbon-outline', titleKey: 'account.credits.title' },
];

export default function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: contact, isFetching, refetch } = useGetSupportContactQuery();

  return (
    <>
      <SectionHeader title={t('account.about')} />
      <ListCard>
        {LINKS.map(({ routeName, icon, titleKey }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
        {contact?.email !== null && (
          <SupportContactRow email={contact?.email} isLoading={isFetching} onRetry={refetch} />
        )}
        <ListRow
          accessible
          icon="information-circle-outline"
          title={t('account.version')}
          value={Constants.expoConfig.version}
        />
      </ListCard>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

const GUEST_ROUTE_ICONS = { Checklists: 'checkbox-outline' };
const MEMBER_ROUTE_ICONS = {
  ...GUEST_ROUTE_ICONS,
  PastAlerts: 'time-outline',
  MyPosts: 'document-text-outline',
  MyCorrections: 'create-outline',
  BlockedUsers: 'person-remove-outline',
};

export default function ActivitySection({ isMember }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('account.activity.title')} />
      <ListCard>
        {Object.entries(isMember ? MEMBER_ROUTE_ICONS : GUEST_ROUTE_ICONS).map(
          ([routeName, icon]) => (
            <ListRow
              key={routeName}
              icon={icon}
              title={t(`account.activity.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ),
        )}
      </ListCard>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import AlertSummary, { THUMBNAIL_SIZE } from '../components/alerts/AlertSummary';
import EmptyState from '../components/common/EmptyState';
import ListCard from '../components/common/ListCard';
import ListSkeleton from '../components/common/ListSkeleton';
import MembersOnly from '../components/common/MembersOnly';
import PagedList from '../components/common/PagedList';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useMember } from '../hooks/useMember';
import { useListPastAlertsInfiniteQuery } from '../services/alertsApi';

export default function PastAlertsScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const currentTime = useCurrentTime();
  const query = useListPastAlertsInfiniteQuery(undefined, { skip: !member });

  return (
    <Screen>
      <ScreenHeader title={t('alerts.past.title')} />
      <MembersOnly reason="alert">
        <PagedList
          query={query}
          skeleton={<ListSkeleton rowCount={6} thumbnailSize={THUMBNAIL_SIZE} />}
          renderItem={({ item }) => (
            <ListCard>
              <AlertSummary alert={item} currentTime={currentTime} />
            </ListCard>
          )}
          emptyState={
            <EmptyState
              scene="forest"
              title={t('alerts.past.emptyTitle')}
              message={t('alerts.past.emptyMessage')}
              action={{
                label: t('alerts.findCampsite'),
                onPress: () => navigation.navigate('Search'),
              }}
            />
          }
        />
      </MembersOnly>
    </Screen>
  );
}

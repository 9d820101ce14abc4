import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import MembersOnly from '../components/common/MembersOnly';
import PagedList from '../components/common/PagedList';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import OwnCorrectionCard from '../components/corrections/OwnCorrectionCard';
import ReviewCardSkeleton from '../components/corrections/ReviewCardSkeleton';
import { useMember } from '../hooks/useMember';
import { useListOwnCorrectionsInfiniteQuery } from '../services/correctionsApi';
import { FRESH_QUERY_OPTIONS } from '../services/moderationApi';

export default function MyCorrectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const query = useListOwnCorrectionsInfiniteQuery(undefined, {
    ...FRESH_QUERY_OPTIONS,
    skip: !member,
  });

  return (
    <Screen>
      <ScreenHeader title={t('corrections.own.title')} />
      <MembersOnly reason="correction">
        <PagedList
          query={query}
          skeleton={<ReviewCardSkeleton />}
          emptyState={
            <EmptyState
              scene="forest"
              icon="create-outline"
              title={t('corrections.own.emptyTitle')}
              message={t('corrections.own.emptyMessage')}
              action={{
                label: t('corrections.own.findCampsite'),
                onPress: () => navigation.navigate('Search'),
              }}
            />
          }
          renderItem={({ item }) => <OwnCorrectionCard correction={item} />}
        />
      </MembersOnly>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import PagedList from '../components/common/PagedList';
import ReviewCardSkeleton from '../components/corrections/ReviewCardSkeleton';
import ModeratorScreen from '../components/moderation/ModeratorScreen';
import SuggestionCard from '../components/moderation/SuggestionCard';
import { useModeratorQueryOptions } from '../hooks/useModerator';
import { useListPendingCorrectionsInfiniteQuery } from '../services/correctionsApi';

export default function CorrectionQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useListPendingCorrectionsInfiniteQuery(undefined, useModeratorQueryOptions());

  return (
    <ModeratorScreen title={t('moderation.screens.CorrectionQueue')}>
      <PagedList
        query={query}
        skeleton={<ReviewCardSkeleton />}
        emptyState={
          <EmptyState
            scene="forest"
            icon="checkmark"
            title={t('moderation.corrections.emptyTitle')}
            message={t('moderation.corrections.emptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <SuggestionCard correction={item}>
            <Button
              variant="outline"
              isCompact
              label={t('moderation.corrections.review')}
              onPress={() => navigation.navigate('CorrectionReview', { correctionId: item.id })}
            />
          </SuggestionCard>
        )}
      />
    </ModeratorScreen>
  );
}

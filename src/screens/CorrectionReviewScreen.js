import { useTranslation } from 'react-i18next';
import ErrorState from '../components/common/ErrorState';
import FormSkeleton from '../components/forms/FormSkeleton';
import CorrectionReviewForm from '../components/moderation/CorrectionReviewForm';
import ModeratorScreen from '../components/moderation/ModeratorScreen';
import { useModeratorQueryOptions } from '../hooks/useModerator';
import { useGetCorrectionQuery } from '../services/correctionsApi';

export default function CorrectionReviewScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetCorrectionQuery(route.params.correctionId, useModeratorQueryOptions());
  const correction = query.currentData;

  function renderContent() {
    if (correction) return <CorrectionReviewForm key={correction.id} correction={correction} />;
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <FormSkeleton />;
  }

  return (
    <ModeratorScreen title={t('moderation.corrections.reviewTitle')} edges={['top']}>
      {renderContent()}
    </ModeratorScreen>
  );
}

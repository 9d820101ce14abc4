import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import CampsiteEditorForm from '../components/campsiteEditor/CampsiteEditorForm';
import ErrorState from '../components/common/ErrorState';
import FormSkeleton from '../components/forms/FormSkeleton';
import ModeratorScreen from '../components/moderation/ModeratorScreen';
import { useModeratorQueryOptions } from '../hooks/useModerator';
import { useGetEditableCampsiteQuery } from '../services/campsiteEditorApi';

export default function CampsiteEditorScreen({ route }) {
  const { t } = useTranslation();
  const campsiteId = route.params?.campsiteId;
  const query = useGetEditableCampsiteQuery(campsiteId ?? skipToken, useModeratorQueryOptions());
  const { campsite, bookingFeeds } = query.currentData ?? {};

  function renderContent() {
    if (campsite || !campsiteId) {
      return (
        <CampsiteEditorForm key={campsiteId} campsite={campsite} bookingFeeds={bookingFeeds} />
      );
    }
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <FormSkeleton />;
  }

  return (
    <ModeratorScreen
      title={t(campsiteId ? 'moderation.editor.editTitle' : 'moderation.editor.newTitle')}
      subtitle={campsite?.name}
      edges={['top']}
    >
      {renderContent()}
    </ModeratorScreen>
  );
}

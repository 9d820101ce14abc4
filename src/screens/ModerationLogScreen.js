import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import ListSkeleton from '../components/common/ListSkeleton';
import PagedList from '../components/common/PagedList';
import ModerationActionCard from '../components/moderation/ModerationActionCard';
import ModeratorScreen from '../components/moderation/ModeratorScreen';
import { useModeratorQueryOptions } from '../hooks/useModerator';
import { useListModerationActionsInfiniteQuery } from '../services/moderationApi';

const getActionKey = (action) => String(action.id);

export default function ModerationLogScreen() {
  const { t } = useTranslation();
  const query = useListModerationActionsInfiniteQuery(undefined, useModeratorQueryOptions());

  return (
    <ModeratorScreen title={t('moderation.screens.ModerationLog')}>
      <PagedList
        query={query}
        keyExtractor={getActionKey}
        skeleton={<ListSkeleton rowCount={7} thumbnailSize={40} />}
        emptyState={
          <EmptyState
            scene="island"
            icon="time-outline"
            title={t('moderation.log.emptyTitle')}
            message={t('moderation.log.emptyMessage')}
          />
        }
        renderItem={({ item }) => <ModerationActionCard action={item} />}
      />
    </ModeratorScreen>
  );
}

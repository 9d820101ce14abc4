import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import ListSkeleton from '../components/common/ListSkeleton';
import MembersOnly from '../components/common/MembersOnly';
import PagedList from '../components/common/PagedList';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import InboxItemCard, { IMAGE_SIZE } from '../components/inbox/InboxItemCard';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useErrorSnackbar } from '../hooks/useErrorSnackbar';
import { useLiveMemberQueryOptions } from '../hooks/useLiveMemberQueryOptions';
import { useMember } from '../hooks/useMember';
import { useUnreadInboxCount } from '../hooks/useUnreadInboxCount';
import {
  useListInboxItemsInfiniteQuery,
  useMarkInboxItemReadMutation,
  useMarkInboxReadMutation,
} from '../services/inboxApi';
import { colors } from '../styles/tokens';
import { getInboxItemRoute } from '../utils/inboxItems';

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const currentTime = useCurrentTime();
  const showError = useErrorSnackbar();
  const unreadCount = useUnreadInboxCount();
  const [markItemRead] = useMarkInboxItemReadMutation();
  const [markAllRead, { isLoading: isMarkingAllRead }] = useMarkInboxReadMutation();
  const query = useListInboxItemsInfiniteQuery(undefined, {
    ...useLiveMemberQueryOptions(),
    // Skipping while another screen is on top would discard the scroll position.
    skip: !member,
  });

  function openItem(item) {
    if (!item.isRead) markItemRead(item.id);
    navigation.navigate(...getInboxItemRoute(item));
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('inbox.title')}
        subtitle={unreadCount > 0 && t('inbox.unreadCount', { unreadCount })}
      >
        {unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            color={colors.accentBright}
            label={t('inbox.markAllRead')}
            isLoading={isMarkingAllRead}
            onPress={() => markAllRead().unwrap().catch(showError)}
          />
        )}
      </ScreenHeader>
      <MembersOnly reason="inbox">
        <PagedList
          query={query}
          skeleton={<ListSkeleton rowCount={6} thumbnailSize={IMAGE_SIZE} />}
          renderItem={({ item }) => (
            <InboxItemCard item={item} currentTime={currentTime} onPress={() => openItem(item)} />
          )}
          emptyState={
            <EmptyState
              scene="island"
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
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

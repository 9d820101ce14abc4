import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useBookmarkActions } from '../../hooks/useBookmarkActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useListBookmarksQuery } from '../../services/bookmarksApi';
import { selectBookmarks, selectBookmarksFetchedAt } from '../../store/bookmarksSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import DataCredit from '../campsites/DataCredit';
import ErrorNotice from '../common/ErrorNotice';
import ErrorState from '../common/ErrorState';
import ListSkeleton from '../common/ListSkeleton';
import OfflineBanner from '../common/OfflineBanner';
import SectionHeader from '../common/SectionHeader';
import BookmarkRow from './BookmarkRow';
import BookmarksEmptyState from './BookmarksEmptyState';

export default function BookmarkList() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const bookmarks = useSelector(selectBookmarks);
  const fetchedAt = useSelector(selectBookmarksFetchedAt);
  const { error, isFetching, refetch } = useListBookmarksQuery(undefined, { refetchOnFocus: true });
  const { removeBookmark } = useBookmarkActions();
  const refreshControl = usePullToRefresh(refetch);
  const hasFailed = Boolean(error) && !isFetching;

  if (bookmarks.length === 0) {
    if (hasFailed) return <ErrorState error={error} onRetry={refetch} />;
    return fetchedAt ? <BookmarksEmptyState /> : <ListSkeleton style={layout.gutter} />;
  }

  return (
    <>
      <OfflineBanner savedAt={fetchedAt} />
      {hasFailed && isOnline && (
        <ErrorNotice error={error} onRetry={refetch} style={styles.error} />
      )}
      <FlashList
        data={bookmarks}
        keyExtractor={(bookmark) => bookmark.campsite.id}
        refreshControl={refreshControl}
        // A bookmark that is added at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={layout.gutter}
        ListHeaderComponent={
          <SectionHeader
            title={t('bookmarks.count', { count: bookmarks.length })}
            detail={t('bookmarks.swipeHint')}
            style={styles.header}
          />
        }
        ListFooterComponent={<DataCredit align="center" style={styles.credit} />}
        renderItem={({ item: bookmark }) => (
          <BookmarkRow campsite={bookmark.campsite} onRemove={() => removeBookmark(bookmark)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  credit: { marginBottom: spacing.lg },
  header: { marginTop: spacing.xs, marginBottom: spacing.md },
});

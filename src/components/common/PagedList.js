import { FlashList } from '@shopify/flash-list';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import ErrorNotice from './ErrorNotice';
import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';
import OfflineBanner from './OfflineBanner';

const getItemId = (item) => item.id;

function ItemGap() {
  return <View style={styles.gap} />;
}

/**
 * Shows the result of an infinite query hook with its loading, empty, error and offline states,
 * pull to refresh and endless paging. Other props go to FlashList.
 */
export default function PagedList({
  query,
  skeleton = <ListSkeleton />,
  emptyState,
  keyExtractor = getItemId,
  bottomPadding = spacing.xl,
  ...listProps
}) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(() => refetch({ refetchCachedPages: false }));
  const items = useMemo(
    () =>
      uniqBy(
        currentData?.pages.flatMap((page) => page.items),
        keyExtractor,
      ),
    [currentData, keyExtractor],
  );
  const hasFailed = Boolean(error) && !isFetching;

  function handleEndReached() {
    if (hasNextPage && !isFetching && !query.isFetchNextPageError) fetchNextPage();
  }

  if (items.length === 0 && hasFailed) return <ErrorState error={error} onRetry={refetch} />;
  if (!currentData) return <View style={styles.skeleton}>{skeleton}</View>;
  if (items.length === 0) return emptyState;

  return (
    <View style={layout.fill}>
      <OfflineBanner savedAt={query.fulfilledTimeStamp} />
      {hasFailed && isOnline && !query.isFetchNextPageError && (
        <ErrorNotice error={error} onRetry={refetch} style={styles.refreshError} />
      )}
      <FlashList
        data={items}
        keyExtractor={keyExtractor}
        ItemSeparatorComponent={ItemGap}
        refreshControl={refreshControl}
        onEndReached={handleEndReached}
        // Items added at the top by a refresh must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottomPadding }}
        ListFooterComponent={
          hasNextPage ? (
            <View style={styles.footer}>
              {hasFailed ? (
                <ErrorNotice error={error} onRetry={fetchNextPage} />
              ) : (
                <ActivityIndicator color={colors.accentBright} />
              )}
            </View>
          ) : null
        }
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.md },
  skeleton: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  refreshError: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});

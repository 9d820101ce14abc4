import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenCompose } from '../../hooks/useOpenCompose';
import { usePostList } from '../../hooks/usePostList';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import PagedList from '../common/PagedList';
import SectionHeader from '../common/SectionHeader';
import ComposeButton, { COMPOSE_BUTTON_INSET } from './ComposeButton';
import PostCard from './PostCard';
import PostListSkeleton from './PostListSkeleton';
import RecipeCard from './RecipeCard';
import RecipeGridSkeleton from './RecipeGridSkeleton';

const CARD_LAYOUT = {
  skeleton: <PostListSkeleton />,
  renderItem: ({ item }) => <PostCard post={item} />,
  getItemType: (post) => post.photos.length,
};

const GRID_LAYOUT = {
  skeleton: <RecipeGridSkeleton />,
  renderItem: ({ item, index }) => (
    <View style={[styles.cell, index % 2 === 0 ? styles.leftCell : styles.rightCell]}>
      <RecipeCard recipe={item} />
    </View>
  ),
  numColumns: 2,
  ItemSeparatorComponent: null,
};

/**
 * The posts that `parameters` select, as cards or a grid of recipes. `composeParams` adds a
 * compose button, except to the empty state. Other props go to PagedList.
 */
export default function PostList({
  parameters,
  composeParams,
  hasOfflineFallback = false,
  ...listProps
}) {
  const { t } = useTranslation();
  const openCompose = useOpenCompose();
  const { query, isFallback } = usePostList(parameters, hasOfflineFallback);
  const hasPosts = query.currentData?.pages[0].items.length > 0;
  const isLoading = !query.currentData && query.isFetching;

  function renderComposeButton() {
    if (hasPosts || isLoading) return <ComposeButton {...composeParams} />;
    if (!query.error) return null;
    // A floating button would cover the error state's Retry on a small phone.
    return (
      <Button
        variant="text"
        icon="create-outline"
        label={t(`community.writeAction.${composeParams.kind}`)}
        onPress={() => openCompose(composeParams)}
        style={styles.inlineButton}
      />
    );
  }

  return (
    <View style={layout.fill}>
      <PagedList
        // Each selection starts at the top.
        key={JSON.stringify(parameters)}
        query={query}
        bottomPadding={composeParams && COMPOSE_BUTTON_INSET}
        ListHeaderComponent={
          isFallback ? (
            <SectionHeader title={t('community.recentlyOpened')} style={styles.header} />
          ) : null
        }
        {...(parameters.kind === 'recipe' ? GRID_LAYOUT : CARD_LAYOUT)}
        {...listProps}
      />
      {composeParams && renderComposeButton()}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 0, marginBottom: spacing.md },
  // The negative margin leaves the error state enough height for Retry on a 640-point screen.
  inlineButton: { marginTop: -spacing.xs },
  cell: { flex: 1, paddingBottom: spacing.md },
  leftCell: { paddingRight: spacing.md / 2 },
  rightCell: { paddingLeft: spacing.md / 2 },
});

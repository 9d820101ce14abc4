import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePostList } from '../../hooks/usePostList';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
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
 * ComposeButton, except over the empty state. Other props go to PagedList.
 */
export default function PostList({
  parameters,
  composeParams,
  hasOfflineFallback = false,
  ...listProps
}) {
  const { t } = useTranslation();
  const { query, isFallback } = usePostList(parameters, hasOfflineFallback);
  const isEmpty = query.currentData?.pages[0].items.length === 0 && !query.error;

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
      {composeParams && !isEmpty && <ComposeButton {...composeParams} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 0, marginBottom: spacing.md },
  cell: { flex: 1, paddingBottom: spacing.md },
  leftCell: { paddingRight: spacing.md / 2 },
  rightCell: { paddingLeft: spacing.md / 2 },
});

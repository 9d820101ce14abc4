import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenCompose } from '../../hooks/useOpenCompose';
import { useListPostsInfiniteQuery } from '../../services/postsApi';
import { layout } from '../../styles/layout';
import ErrorNotice from '../common/ErrorNotice';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import PostCard from './PostCard';
import PostListSkeleton from './PostListSkeleton';

const PREVIEW_POST_COUNT = 2;

/** The newest posts that tag `campsite`, and a way to write one. */
export default function CampsitePostsSection({ campsite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCompose = useOpenCompose();
  const { currentData, isError, error, hasNextPage, refetch } = useListPostsInfiniteQuery({
    campsiteId: campsite.id,
    limit: PREVIEW_POST_COUNT,
  });
  const posts = currentData?.pages[0].items;
  const campsiteParams = { campsiteId: campsite.id, campsiteName: campsite.name };
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('CampsitePosts', campsiteParams),
  };

  return (
    <View style={layout.stack}>
      <SectionHeader title={t('community.campsite.title')} action={hasNextPage && seeAllAction} />
      {!posts &&
        (isError ? (
          <ErrorNotice error={error} onRetry={refetch} />
        ) : (
          <PostListSkeleton cardCount={1} />
        ))}
      {posts?.map((post) => (
        <PostCard key={post.id} post={post} hasCampsiteTag={false} />
      ))}
      <ListCard>
        <ListRow
          icon="create-outline"
          title={t('community.campsite.write')}
          subtitle={posts?.length === 0 && t('community.campsite.emptyMessage')}
          onPress={() => openCompose({ kind: 'board', ...campsiteParams })}
        />
      </ListCard>
    </View>
  );
}

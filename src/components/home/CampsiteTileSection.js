import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import ErrorNotice from '../common/ErrorNotice';
import SectionHeader from '../common/SectionHeader';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';
import CampsiteTile, { TILE_WIDTH } from './CampsiteTile';

const TILE_HEIGHT = 189;

/** A titled, horizontal list. It shows a skeleton without `campsites`, and nothing for an empty list. */
export default function CampsiteTileSection({ title, campsites, error, onRetry, onSeeAll }) {
  const { t } = useTranslation();
  if (campsites?.length === 0) return null;

  const seeAllAction = onSeeAll && {
    label: t('common.seeAll'),
    'aria-label': t('home.seeAllOf', { title }),
    onPress: onSeeAll,
  };

  return (
    <>
      <SectionHeader title={title} action={seeAllAction} />
      {campsites && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={campsites}
          initialNumToRender={3}
          windowSize={3}
          renderItem={({ item }) => <CampsiteTile campsite={item} />}
          style={styles.list}
          contentContainerStyle={[layout.gutter, layout.stack]}
        />
      )}
      {!campsites && <ErrorNotice error={error} onRetry={onRetry} />}
      {!campsites && !error && (
        <Skeleton style={[styles.list, layout.gutter, styles.skeleton]}>
          <SkeletonBlock width={TILE_WIDTH} height={TILE_HEIGHT} radius={radii.card} />
          <SkeletonBlock width={TILE_WIDTH} height={TILE_HEIGHT} radius={radii.card} />
        </Skeleton>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
});

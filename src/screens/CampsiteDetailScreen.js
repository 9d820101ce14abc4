import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BookmarkButton from '../components/bookmarks/BookmarkButton';
import CampsiteDetailSkeleton from '../components/campsiteDetail/CampsiteDetailSkeleton';
import CampsiteFooter from '../components/campsiteDetail/CampsiteFooter';
import CampsiteHeading from '../components/campsiteDetail/CampsiteHeading';
import CampsitePhotos from '../components/campsiteDetail/CampsitePhotos';
import CampsiteSections from '../components/campsiteDetail/CampsiteSections';
import ErrorNotice from '../components/common/ErrorNotice';
import ErrorState from '../components/common/ErrorState';
import FloatingHeader from '../components/common/FloatingHeader';
import IconButton from '../components/common/IconButton';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import { useCampsite } from '../hooks/useCampsite';
import { useIsOnline } from '../hooks/useIsOnline';
import { useShareLink } from '../hooks/useShareLink';
import { useTagRefresh } from '../hooks/useTagRefresh';
import { layout } from '../styles/layout';
import { MIN_TOUCH_SIZE, spacing } from '../styles/tokens';
import { formatCampsiteArea } from '../utils/labels';

const PHOTO_ASPECT_RATIO = 4 / 3;
const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.md;

export default function CampsiteDetailScreen({ route }) {
  const { t } = useTranslation();
  const { campsite, savedAt, error, refetch } = useCampsite(route.params.campsiteId);
  const isOnline = useIsOnline();
  const shareLink = useShareLink();
  const refreshControl = useTagRefresh(['Campsite', 'Forecast', 'Alert', 'UserContent']);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const photoHeight = Math.round(useWindowDimensions().width / PHOTO_ASPECT_RATIO);
  const solidHeaderOffset = photoHeight - useSafeAreaInsets().top - HEADER_HEIGHT;

  if (!campsite && error) {
    return (
      <Screen>
        <ScreenHeader title={t('campsite.title')} />
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }

  if (!campsite) {
    return (
      <Screen edges={[]}>
        <CampsiteDetailSkeleton photoHeight={photoHeight} />
        <FloatingHeader isSolid={false} />
      </Screen>
    );
  }

  return (
    <Screen edges={[]}>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > solidHeaderOffset)
        }
      >
        <CampsitePhotos campsite={campsite} height={photoHeight} />
        <View style={layout.scrollContent}>
          <CampsiteHeading campsite={campsite} />
          <OfflineBanner savedAt={savedAt} style={styles.banner} />
          {isOnline && <ErrorNotice error={error} onRetry={refetch} />}
          <CampsiteSections campsite={campsite} />
        </View>
      </ScrollView>
      <FloatingHeader
        title={campsite.name}
        subtitle={formatCampsiteArea(campsite)}
        isSolid={isHeaderSolid}
      >
        {!isHeaderSolid && (
          <IconButton
            variant="floating"
            icon="share-outline"
            label={t('common.share')}
            onPress={() =>
              shareLink(`${campsite.name}\n${campsite.address}`, `campsites/${campsite.id}`)
            }
          />
        )}
        <BookmarkButton campsite={campsite} variant="floating" />
      </FloatingHeader>
      <CampsiteFooter campsite={campsite} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginBottom: 0 },
});

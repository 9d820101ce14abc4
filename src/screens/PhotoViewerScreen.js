import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery } from 'react-native-zoom-toolkit';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import FittedPhoto from '../components/photos/FittedPhoto';
import PhotoViewerControls from '../components/photos/PhotoViewerControls';

/** A vertical pull of this many points closes the viewer. */
const DISMISS_DISTANCE = 120;

export default function PhotoViewerScreen({ navigation, route }) {
  const { urls, initialIndex = 0 } = route.params;
  const { t } = useTranslation();
  const galleryRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [failedUrls, setFailedUrls] = useState([]);
  const [isDismissed, setIsDismissed] = useState(false);

  function handleVerticalPull({ translateY, released }) {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(setIsDismissed, true);
  }

  // The Gallery reports a released pull on every frame of its return, so closing goes through state.
  useEffect(() => {
    if (isDismissed) navigation.goBack();
  }, [isDismissed, navigation]);

  function selectIndex(index) {
    setActiveIndex(index);
    galleryRef.current.setIndex(index);
  }

  function renderPhoto(url, index) {
    if (failedUrls.includes(url)) return <View />;
    return (
      <FittedPhoto
        url={url}
        label={t('photos.photo', { position: index + 1 })}
        onError={() => setFailedUrls((current) => [...current, url])}
      />
    );
  }

  return (
    <Screen edges={[]}>
      <Gallery
        ref={galleryRef}
        data={urls}
        initialIndex={initialIndex}
        gap={24}
        maxScale={4}
        tapOnEdgeToItem={false}
        renderItem={renderPhoto}
        onIndexChange={setActiveIndex}
        onVerticalPull={handleVerticalPull}
      />
      {failedUrls.includes(urls[activeIndex]) && (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          <EmptyState
            isCompact
            scene="valley"
            icon="image-outline"
            title={t('common.loadFailed')}
            message={t('photos.loadFailed')}
            action={{ label: t('common.retry'), onPress: () => setFailedUrls([]) }}
          />
        </View>
      )}
      <PhotoViewerControls
        index={activeIndex}
        photoCount={urls.length}
        onSelectIndex={selectIndex}
        onClose={() => setIsDismissed(true)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { justifyContent: 'center', pointerEvents: 'box-none' },
});

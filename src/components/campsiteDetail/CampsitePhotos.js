import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors } from '../../styles/tokens';
import CampsiteImage from '../campsites/CampsiteImage';
import BottomFade from '../common/BottomFade';
import Carousel from '../common/Carousel';
import ScalePressable from '../common/ScalePressable';

// Keeps the light status bar readable over a bright photo.
const SCRIM_COLORS = [applyOpacity(colors.background, 0.6), applyOpacity(colors.background, 0)];

/** The campsite's photos, which open full screen, or its landscape when it has none. */
export default function CampsitePhotos({ campsite, height }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos } = campsite;
  const hasPhotos = photos.length > 0;

  function renderPage(photoUrl, index) {
    const image = <CampsiteImage campsite={campsite} photoUrl={photoUrl} style={layout.fill} />;
    if (!hasPhotos) return image;
    return (
      <ScalePressable
        aria-label={t('campsite.openPhoto', { photoNumber: index + 1, photoCount: photos.length })}
        pressedScale={1}
        onPress={() => navigation.navigate('PhotoViewer', { urls: photos, initialIndex: index })}
        style={layout.fill}
      >
        {image}
      </ScalePressable>
    );
  }

  return (
    <Carousel items={hasPhotos ? photos : [null]} height={height} renderPage={renderPage}>
      {hasPhotos && <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />}
      <BottomFade />
    </Carousel>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, width: '100%', height: '35%', pointerEvents: 'none' },
});

import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors } from '../../styles/tokens';
import Carousel from '../common/Carousel';
import ScalePressable from '../common/ScalePressable';
import PostImage from './PostImage';

/** Keeps the light status bar readable over a bright photo. */
const SCRIM_COLORS = [applyOpacity(colors.background, 0.6), applyOpacity(colors.background, 0)];

export default function PostGallery({ photos, height }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const urls = photos.map((photo) => photo.url);

  return (
    <Carousel
      items={photos}
      height={height}
      renderPage={(photo, index) => (
        <ScalePressable
          aria-label={t('community.post.openPhoto', { position: index + 1 })}
          pressedScale={1}
          onPress={() => navigation.navigate('PhotoViewer', { urls, initialIndex: index })}
          style={layout.fill}
        >
          <PostImage isFullSize photo={photo} style={layout.fill} />
        </ScalePressable>
      )}
    >
      <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
    </Carousel>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, width: '100%', height: '28%', pointerEvents: 'none' },
});

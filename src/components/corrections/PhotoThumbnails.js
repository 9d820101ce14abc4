import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import { resolveMediaUrl } from '../../utils/urls';
import ScalePressable from '../common/ScalePressable';

/** Thumbnails that open the photo viewer. */
export default function PhotoThumbnails({ photos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (photos.length === 0) return null;

  const urls = photos.map((photo) => photo.url);
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      {photos.map((photo, index) => (
        <ScalePressable
          key={photo.id}
          aria-label={t('photos.photo', { position: index + 1 })}
          onPress={() => navigation.navigate('PhotoViewer', { urls, initialIndex: index })}
        >
          <Image source={resolveMediaUrl(photo.thumbnailUrl)} alt="" style={styles.thumbnail} />
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  thumbnail: {
    width: 68,
    height: 68,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.controlBackground,
  },
});

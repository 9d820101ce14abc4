import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import { resolveMediaUrl } from '../../utils/urls';

/** A photo's thumbnail. With `isFullSize`, the thumbnail shows until the full image has loaded. */
export default function PostImage({ photo, isFullSize = false, style }) {
  const thumbnailUrl = resolveMediaUrl(photo.thumbnailUrl);
  return (
    <Image
      source={isFullSize ? resolveMediaUrl(photo.url) : thumbnailUrl}
      placeholder={isFullSize ? thumbnailUrl : undefined}
      placeholderContentFit="cover"
      recyclingKey={photo.id}
      transition={150}
      alt=""
      style={[styles.image, style]}
    />
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: colors.controlBackground },
});

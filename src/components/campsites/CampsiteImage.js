import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/tokens';
import { hashText } from '../../utils/random';
import { resolveMediaUrl } from '../../utils/urls';
import Landscape from '../illustrations/Landscape';

/** Scenes for a campsite without a location type; they promise no water. */
const INLAND_SCENES = ['mountain', 'forest'];

/**
 * The campsite's photo over its landscape, which shows while the photo loads, when it fails and
 * when there is none. `size` makes it a rounded square thumbnail.
 */
export default function CampsiteImage({ campsite, photoUrl = campsite.photos?.[0], size, style }) {
  const scene =
    campsite.locationTypes[0] ?? INLAND_SCENES[hashText(campsite.id) % INLAND_SCENES.length];
  const thumbnailStyle = size && { width: size, height: size, borderRadius: radii.thumbnail };

  return (
    <View aria-hidden style={[styles.frame, thumbnailStyle, style]}>
      <Landscape scene={scene} seed={campsite.id} />
      {photoUrl && (
        <Image
          source={resolveMediaUrl(photoUrl)}
          recyclingKey={photoUrl}
          transition={200}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

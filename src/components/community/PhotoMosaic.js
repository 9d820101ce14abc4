import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radii } from '../../styles/tokens';
import AppText from '../common/AppText';
import PostImage from './PostImage';

const TILE_GAP = 3;

/** The first three of two or more `photos`, with the number of the others. */
export default function PhotoMosaic({ photos }) {
  const [firstPhoto, secondPhoto, thirdPhoto, ...otherPhotos] = photos;
  return (
    <View aria-hidden style={styles.mosaic}>
      <PostImage photo={firstPhoto} style={thirdPhoto ? styles.wideTile : layout.fill} />
      <View style={styles.column}>
        <PostImage photo={secondPhoto} style={layout.fill} />
        {thirdPhoto && (
          <View style={layout.fill}>
            <PostImage photo={thirdPhoto} style={StyleSheet.absoluteFill} />
            {otherPhotos.length > 0 && (
              <View style={styles.overlay}>
                <AppText variant="subtitle">{`+${otherPhotos.length}`}</AppText>
              </View>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    aspectRatio: 2.1,
    flexDirection: 'row',
    gap: TILE_GAP,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  wideTile: { flex: 2 },
  column: { flex: 1, gap: TILE_GAP },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
});

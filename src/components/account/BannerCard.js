import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../styles/tokens';
import Card from '../common/Card';
import Landscape from '../illustrations/Landscape';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../illustrations/scenePaths';

const FADE_COLORS = [applyOpacity(colors.surface, 0), colors.surface];

/** A card with the lower part of a Landscape, where its tent is, above `children`. */
export default function BannerCard({ scene, seed, children }) {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.banner}>
        <View style={styles.landscape}>
          <Landscape scene={scene} seed={seed} />
        </View>
        <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  banner: { aspectRatio: 2.2, justifyContent: 'flex-end', overflow: 'hidden' },
  landscape: { width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT, marginBottom: '-8%' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: spacing.xl },
  content: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
  },
});

import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/tokens';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

const BUBBLES = [
  { width: '62%', height: 60 },
  { width: '44%', height: 44, isOwn: true },
  { width: '54%', height: 44 },
  { width: '68%', height: 60 },
  { width: '58%', height: 44, isOwn: true },
];

export default function ChatSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLES.map(({ isOwn, ...size }) => (
        <View key={size.width} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && <SkeletonBlock width={32} height={32} radius={16} />}
          <SkeletonBlock {...size} radius={radii.card} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', padding: spacing.gutter, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.sm },
  ownRow: { justifyContent: 'flex-end' },
});

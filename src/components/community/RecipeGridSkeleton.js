import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

export default function RecipeGridSkeleton() {
  return (
    <Skeleton style={styles.grid}>
      {times(6, (index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock height={148} radius={0} />
          <View style={styles.lines}>
            <SkeletonBlock width="85%" />
            <SkeletonBlock width="55%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { flexGrow: 1, flexBasis: '40%', padding: 0 },
  lines: { gap: spacing.md, padding: spacing.md },
});

import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';

/** The skeleton of cards that have a thumbnail and lines of text. */
export default function ListSkeleton({ rowCount = 4, thumbnailSize = 96, style }) {
  return (
    <Skeleton style={style}>
      {times(rowCount, (index) => (
        <Card key={index} style={[layout.row, styles.card]}>
          <SkeletonBlock width={thumbnailSize} height={thumbnailSize} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="45%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

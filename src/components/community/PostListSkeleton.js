import times from 'lodash/times';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

export default function PostListSkeleton({ cardCount = 4 }) {
  return (
    <Skeleton>
      {times(cardCount, (index) => (
        <Card key={index} style={layout.stack}>
          <View style={layout.compactRow}>
            <SkeletonBlock width={32} height={32} radius={16} />
            <SkeletonBlock width="40%" />
          </View>
          <SkeletonBlock width="75%" height={16} />
          <SkeletonBlock width="95%" />
          {index % 2 === 0 ? <SkeletonBlock width="55%" /> : <SkeletonBlock height={140} />}
        </Card>
      ))}
    </Skeleton>
  );
}

import { View } from 'react-native';
import { layout } from '../../styles/layout';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

export default function PostDetailSkeleton() {
  return (
    <Skeleton style={layout.gutter}>
      <SkeletonBlock height={200} />
      <View style={layout.compactRow}>
        <SkeletonBlock width={32} height={32} radius={16} />
        <SkeletonBlock width="45%" />
      </View>
      <SkeletonBlock width="80%" height={22} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

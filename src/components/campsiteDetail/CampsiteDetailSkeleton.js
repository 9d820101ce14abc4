import times from 'lodash/times';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

export default function CampsiteDetailSkeleton({ photoHeight }) {
  return (
    <Skeleton>
      <SkeletonBlock height={photoHeight} radius={0} />
      <View style={layout.scrollContent}>
        <SkeletonBlock width="45%" height={22} />
        <SkeletonBlock width="70%" height={32} />
        <SkeletonBlock width="85%" />
        <View style={layout.row}>
          {times(6, (index) => (
            <SkeletonBlock key={index} height={44} style={layout.fill} />
          ))}
        </View>
        <SkeletonBlock height={120} radius={radii.card} />
        <SkeletonBlock height={180} radius={radii.card} />
      </View>
    </Skeleton>
  );
}

import times from 'lodash/times';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

export default function ForecastSkeleton({ tileCount, tileHeight, chartHeight }) {
  return (
    <Skeleton>
      <View style={layout.compactRow}>
        {times(tileCount, (index) => (
          <SkeletonBlock key={index} height={tileHeight} radius={radii.input} style={layout.fill} />
        ))}
      </View>
      <SkeletonBlock height={chartHeight} radius={radii.input} />
    </Skeleton>
  );
}

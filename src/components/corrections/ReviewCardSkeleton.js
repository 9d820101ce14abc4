import times from 'lodash/times';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

/** The skeleton of correction and report cards. */
export default function ReviewCardSkeleton() {
  return (
    <Skeleton>
      {times(3, (index) => (
        <Card key={index} style={layout.stack}>
          <View style={layout.row}>
            <SkeletonBlock width={44} height={44} />
            <View style={[layout.fill, layout.stack]}>
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="40%" />
            </View>
          </View>
          <SkeletonBlock height={64} />
          <SkeletonBlock height={44} />
        </Card>
      ))}
    </Skeleton>
  );
}

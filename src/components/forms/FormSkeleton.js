import { Fragment } from 'react';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

const INPUT_HEIGHTS = [56, 132, 72];

export default function FormSkeleton() {
  return (
    <Skeleton style={layout.gutter}>
      {INPUT_HEIGHTS.map((height) => (
        <Fragment key={height}>
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={height} radius={radii.input} />
        </Fragment>
      ))}
    </Skeleton>
  );
}

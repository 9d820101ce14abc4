import { View } from 'react-native';
import { layout } from '../../styles/layout';
import ErrorNotice from '../common/ErrorNotice';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

export const THUMBNAIL_SIZE = 56;

/** The loading or error state of one campsite in the sheet. */
export default function CampsitePlaceholder({ error, onRetry, style }) {
  if (error) return <ErrorNotice error={error} onRetry={onRetry} style={style} />;
  return (
    <Skeleton style={[layout.row, style]}>
      <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      <View style={[layout.fill, layout.stack]}>
        <SkeletonBlock width="75%" height={20} />
        <SkeletonBlock width="50%" />
      </View>
    </Skeleton>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import { formatElapsedTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import EmptyState from '../common/EmptyState';
import ErrorNotice from '../common/ErrorNotice';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';
import RemovedMessage from './RemovedMessage';

const MESSAGE_COUNT = 3;
const SKELETON_WIDTHS = ['70%', '50%', '62%'];

export default function PreviewMessages({ room }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();

  if (!room.isLoaded && room.syncError) {
    return <ErrorNotice error={room.syncError} onRetry={room.reconnect} />;
  }
  if (!room.isLoaded) {
    return (
      <Skeleton>
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={layout.row}>
            <SkeletonBlock width={32} height={32} radius={16} />
            <SkeletonBlock width={width} />
          </View>
        ))}
      </Skeleton>
    );
  }
  if (room.messages.length === 0) {
    return (
      <EmptyState
        isCompact
        scene="forest"
        title={t('chat.empty.title')}
        message={t('chat.empty.message')}
      />
    );
  }

  return room.messages.slice(-MESSAGE_COUNT).map(({ id, author, text, hidden, sentAt }) => (
    <View key={id} accessible style={styles.message}>
      {hidden ? (
        <RemovedMessage />
      ) : (
        <>
          <Avatar author={author} />
          <View style={layout.fill}>
            <View style={layout.compactRow}>
              <AppText variant="label" numberOfLines={1} style={layout.shrink}>
                {getAuthorName(author)}
              </AppText>
              <AppText variant="caption" color={colors.secondaryText}>
                {formatElapsedTime(sentAt, currentTime)}
              </AppText>
            </View>
            <AppText numberOfLines={2}>{text}</AppText>
          </View>
        </>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChatRoom } from '../../hooks/useChatRoom';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import Button from '../common/Button';
import Card from '../common/Card';
import Pill from '../common/Pill';
import PreviewMessages from './PreviewMessages';
import RoomStatus from './RoomStatus';

/** Campsite Detail's Chat tab: the latest messages, live, and the way into the room. */
export default function ChatPreview({ campsite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const room = useChatRoom(campsite.id);
  const unreadCount = room.unreadMessages.length;
  const failedCount = room.outbox.filter((entry) => entry.errorCode).length;

  return (
    <Card style={layout.stack}>
      <View style={layout.compactRow}>
        <RoomStatus room={room} style={layout.fill} />
        {failedCount > 0 && (
          <Pill color={colors.danger} label={t('chat.preview.failedCount', { failedCount })} />
        )}
        {unreadCount > 0 && (
          <Pill
            color={colors.accentBright}
            label={t('chat.preview.unreadCount', { unreadCount })}
          />
        )}
      </View>
      <PreviewMessages room={room} />
      <Button
        isCompact
        variant="outline"
        icon="chatbubbles-outline"
        label={t('chat.preview.open')}
        onPress={() => navigation.navigate('Chat', { campsiteId: campsite.id })}
      />
    </Card>
  );
}

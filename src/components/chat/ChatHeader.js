import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCampsite } from '../../hooks/useCampsite';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import BackButton from '../common/BackButton';
import OfflineBanner from '../common/OfflineBanner';
import CurrentGustPill from '../weather/CurrentGustPill';
import RoomStatus from './RoomStatus';

const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

/** The gust shares the second line, which leaves the whole first line to the campsite's name. */
export default function ChatHeader({ room }) {
  const { t } = useTranslation();
  const { campsite } = useCampsite(room.campsiteId);

  return (
    <View style={styles.header}>
      <View style={[layout.row, styles.content]}>
        <BackButton />
        <View style={layout.fill}>
          <AppText role="heading" variant="title" {...HEADER_TEXT_PROPS}>
            {campsite?.name ?? t('chat.title')}
          </AppText>
          <View style={styles.statusLine}>
            <RoomStatus room={room} {...HEADER_TEXT_PROPS} style={layout.fill} />
            <CurrentGustPill campsiteId={room.campsiteId} {...HEADER_TEXT_PROPS} />
          </View>
        </View>
      </View>
      {room.isLoaded && <OfflineBanner savedAt={room.updatedAt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  // minHeight reserves the pill's height, so that the list does not move when the forecast loads.
  statusLine: { minHeight: 24, flexDirection: 'row', alignItems: 'center' },
});

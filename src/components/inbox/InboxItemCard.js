import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { describeInboxItem } from '../../utils/inboxItems';
import { joinLabels } from '../../utils/labels';
import { formatElapsedTime } from '../../utils/seoulTime';
import CampsiteImage from '../campsites/CampsiteImage';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Icon from '../common/Icon';

export const IMAGE_SIZE = 46;

const BADGES_BY_KIND = {
  vacancy: { icon: 'notifications', backgroundColor: colors.success },
  opening_reminder: { icon: 'alarm', backgroundColor: colors.info },
  opening: { icon: 'calendar', backgroundColor: colors.info },
  comment: { icon: 'chatbubble', backgroundColor: colors.accentBright },
  reply: { icon: 'arrow-undo', backgroundColor: colors.accentBright },
  correction: { icon: 'create', backgroundColor: colors.secondaryText },
};

export default function InboxItemCard({ item, currentTime, onPress }) {
  const { t } = useTranslation();
  const { title, message, postTitle } = describeInboxItem(item, currentTime);
  const { icon, backgroundColor } = BADGES_BY_KIND[item.kind];
  const footnote = joinLabels([formatElapsedTime(item.createdAt, currentTime), postTitle]);

  return (
    <Card
      aria-label={compact([!item.isRead && t('inbox.unread'), title, message, footnote]).join(', ')}
      tint={item.isRead ? undefined : colors.accent}
      onPress={onPress}
      style={styles.card}
    >
      <View>
        {item.postId ? (
          <Avatar author={item.actor} size={IMAGE_SIZE} />
        ) : (
          <CampsiteImage campsite={item.campsite} size={IMAGE_SIZE} />
        )}
        <View style={[styles.badge, { backgroundColor }]}>
          <Icon name={icon} size={11} color={colors.background} />
        </View>
      </View>
      <View style={[layout.fill, styles.texts]}>
        <AppText weight={item.isRead ? 'medium' : 'bold'} numberOfLines={3}>
          {title}
        </AppText>
        <AppText
          variant="label"
          weight="medium"
          color={item.isRead ? colors.secondaryText : colors.text}
          numberOfLines={2}
        >
          {message}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
          {footnote}
        </AppText>
      </View>
      {!item.isRead && <View style={styles.unreadMark} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, padding: 14 },
  texts: { gap: 2 },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  unreadMark: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: 6,
    borderRadius: spacing.xs,
    backgroundColor: colors.accentBright,
  },
});

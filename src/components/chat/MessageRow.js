import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, spacing } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import DayDivider from './DayDivider';
import DeliveryStatus from './DeliveryStatus';
import MessageBubble from './MessageBubble';
import MessageDivider from './MessageDivider';
import RemovedMessage from './RemovedMessage';
import SendFailure from './SendFailure';

const AVATAR_SIZE = 32;

function MessageRow({ row, isHighlighted, onSelect, onPressQuote }) {
  const { t } = useTranslation();
  const { message, isOwn, isFirstOfGroup } = row;
  const hasAuthorLabel = isFirstOfGroup && !isOwn && !message.hidden;

  return (
    <View>
      {row.isFirstOfDay && <DayDivider time={message.sentAt} />}
      {row.isFirstNew && (
        <MessageDivider label={t('chat.newMessages')} color={colors.accentBright} />
      )}
      <View
        style={[styles.row, isFirstOfGroup && styles.groupStart, isHighlighted && styles.highlight]}
      >
        <View style={!isOwn && styles.avatarColumn}>
          {hasAuthorLabel && <Avatar author={message.author} size={AVATAR_SIZE} />}
        </View>
        <View style={layout.fill}>
          {hasAuthorLabel && (
            <AppText
              variant="caption"
              color={colors.secondaryText}
              numberOfLines={1}
              style={styles.author}
            >
              {getAuthorName(message.author)}
            </AppText>
          )}
          <View style={[styles.bubbleLine, isOwn && styles.ownBubbleLine]}>
            {message.hidden ? (
              <RemovedMessage />
            ) : (
              <>
                <MessageBubble row={row} onSelect={onSelect} onPressQuote={onPressQuote} />
                <DeliveryStatus row={row} />
              </>
            )}
          </View>
          {Boolean(message.errorCode) && <SendFailure entry={message} />}
        </View>
      </View>
    </View>
  );
}

// createChatRows returns new rows for each new message, so they are compared by value.
export default memo(MessageRow, isEqual);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 2,
  },
  groupStart: { marginTop: 10 },
  highlight: { backgroundColor: applyOpacity(colors.accent, 0.14) },
  avatarColumn: { width: AVATAR_SIZE },
  author: { marginBottom: spacing.xs },
  bubbleLine: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownBubbleLine: { flexDirection: 'row-reverse' },
});

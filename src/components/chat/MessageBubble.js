import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { applyOpacity, colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { playLightHaptic } from '../../utils/haptics';
import { getAuthorName } from '../../utils/labels';
import { formatSeoulTime } from '../../utils/seoulTime';
import AccentFill from '../common/AccentFill';
import LinkifiedText from '../common/LinkifiedText';
import ScalePressable from '../common/ScalePressable';
import MessageQuote, { getQuoteText } from './MessageQuote';

/** The gutters, and beside a bubble either the avatar and the time or the delivery status. */
const RESERVED_WIDTH = 120;
const TAIL_RADIUS = 6;

export default function MessageBubble({ row, onSelect, onPressQuote }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { message, isOwn, isQuoteBlocked } = row;
  const { replyTo } = message;

  const label = t(replyTo ? 'chat.replyLabel' : 'chat.messageLabel', {
    authorName: isOwn ? t('chat.you') : getAuthorName(message.author),
    time: formatSeoulTime(message.sentAt, 'time'),
    quotedText: replyTo && getQuoteText(replyTo, isQuoteBlocked),
  });

  function handlePress() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onSelect(message);
  }

  function handleLongPress() {
    playLightHaptic();
    onSelect(message);
  }

  return (
    <ScalePressable
      aria-label={`${label} ${message.text}`}
      accessibilityHint={t('chat.messageHint')}
      pressedScale={0.98}
      onPress={handlePress}
      onLongPress={handleLongPress}
      style={[
        styles.bubble,
        isOwn ? styles.ownBubble : styles.incomingBubble,
        { maxWidth: width - RESERVED_WIDTH },
      ]}
    >
      {isOwn && Boolean(message.id) && <AccentFill />}
      {replyTo && (
        <Pressable
          accessible={false}
          onPress={replyTo.deleted || isQuoteBlocked ? handlePress : () => onPressQuote(replyTo)}
          onLongPress={handleLongPress}
        >
          <MessageQuote quote={replyTo} isBlocked={isQuoteBlocked} isOnAccent={isOwn} />
        </Pressable>
      )}
      <LinkifiedText
        text={message.text}
        variant="bodyLarge"
        color={isOwn ? colors.onAccent : colors.text}
        linkColor={isOwn ? colors.onAccent : colors.info}
        onLinkLongPress={handleLongPress}
        style={styles.text}
      />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  incomingBubble: { borderTopLeftRadius: TAIL_RADIUS, backgroundColor: colors.cardBackground },
  // The dimmed gold of an unsent message. AccentFill covers it once the message is stored.
  ownBubble: {
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: applyOpacity(colors.accent, 0.82),
  },
  text: { lineHeight: 21 },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { applyOpacity, colors, MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import LinkifiedText from '../common/LinkifiedText';
import Pill from '../common/Pill';
import ScalePressable from '../common/ScalePressable';
import ElapsedTime from './ElapsedTime';

const AVATAR_SIZE = 32;
const REPLY_AVATAR_SIZE = 26;
const AVATAR_GAP = 10;

/** Aligns a reply with the text of its thread's first comment. */
export const REPLY_INSET = spacing.gutter + AVATAR_SIZE + AVATAR_GAP;

function CommentRow({
  comment,
  isByPostAuthor,
  isHighlighted,
  mentionedAuthor,
  onReply,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  const nickname = getAuthorName(comment.author);
  const isReply = comment.parentId !== null;

  return (
    <View style={[styles.row, isReply && styles.reply, isHighlighted && styles.highlighted]}>
      <Avatar author={comment.author} size={isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE} />
      <View style={layout.fill}>
        <View style={[layout.wrappingRow, styles.byline]}>
          <AppText variant="label" weight="bold" numberOfLines={1} style={layout.shrink}>
            {nickname}
          </AppText>
          {isByPostAuthor && (
            <Pill label={t('community.comments.author')} color={colors.accentBright} />
          )}
          <ElapsedTime time={comment.createdAt} />
        </View>
        {mentionedAuthor && (
          <AppText variant="label" color={colors.info}>{`@${mentionedAuthor.nickname}`}</AppText>
        )}
        <LinkifiedText text={comment.text} />
        {onReply && (
          <ScalePressable
            aria-label={t('community.comments.replyTo', { nickname })}
            onPress={() => onReply(comment)}
            style={styles.replyButton}
          >
            <AppText variant="caption" weight="bold" color={colors.secondaryText}>
              {t('community.comments.reply')}
            </AppText>
          </ScalePressable>
        )}
      </View>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        color={colors.secondaryText}
        label={t('community.comments.options', { nickname })}
        onPress={() => onOpenMenu(comment)}
        style={styles.menuButton}
      />
    </View>
  );
}

export default memo(CommentRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: AVATAR_GAP, paddingTop: 10, paddingHorizontal: spacing.gutter },
  reply: { paddingLeft: REPLY_INSET },
  highlighted: { backgroundColor: applyOpacity(colors.accent, 0.1) },
  byline: { minHeight: REPLY_AVATAR_SIZE, rowGap: 0, paddingRight: spacing.xxl },
  // The negative margins keep the 44-point target from adding space around the label.
  replyButton: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  menuButton: { position: 'absolute', top: 0, right: spacing.sm },
});

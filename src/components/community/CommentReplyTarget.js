import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

export default function CommentReplyTarget({ comment, onCancel }) {
  const { t } = useTranslation();
  return (
    <View style={layout.compactRow}>
      <View style={styles.quote}>
        <AppText variant="label" color={colors.accentBright} numberOfLines={1}>
          {t('community.comments.replyTo', { nickname: getAuthorName(comment.author) })}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
          {comment.text}
        </AppText>
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label={t('community.comments.cancelReply')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { flex: 1, paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.accent },
});

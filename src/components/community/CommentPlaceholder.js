import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { REPLY_INSET } from './CommentRow';

const PLACEHOLDERS_BY_STATUS = {
  hidden: { icon: 'eye-off-outline', textKey: 'common.removedByModerator' },
  deleted: { icon: 'trash-outline', textKey: 'community.comments.deleted' },
  blocked: { icon: 'ban-outline', textKey: 'community.comments.blocked' },
};

/** Replaces a comment whose text the server withholds. */
export default function CommentPlaceholder({ comment }) {
  const { t } = useTranslation();
  const { icon, textKey } = PLACEHOLDERS_BY_STATUS[comment.status];
  return (
    <View style={[layout.compactRow, styles.placeholder, comment.parentId && styles.reply]}>
      <Icon name={icon} size={16} color={colors.secondaryText} />
      <AppText variant="caption" color={colors.secondaryText} style={layout.fill}>
        {t(textKey)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    marginVertical: 6,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  reply: { marginLeft: REPLY_INSET },
});

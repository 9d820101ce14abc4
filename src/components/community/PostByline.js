import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Pill from '../common/Pill';
import ElapsedTime from './ElapsedTime';

export default function PostByline({ post }) {
  const { t } = useTranslation();
  const category = t(post.topic ? `community.topics.${post.topic}` : 'community.recipe.label');

  return (
    <View style={layout.compactRow}>
      <Avatar author={post.author} />
      <View style={[layout.wrappingRow, styles.labels]}>
        <AppText variant="label" weight="bold" numberOfLines={1} style={layout.shrink}>
          {getAuthorName(post.author)}
        </AppText>
        <ElapsedTime time={post.createdAt} isEdited={post.editedAt !== null} />
      </View>
      {post.hidden ? (
        <Pill icon="eye-off" label={t('community.post.hidden')} color={colors.danger} />
      ) : (
        <Pill label={category} color={colors.accentBright} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, rowGap: 0, columnGap: spacing.sm },
});

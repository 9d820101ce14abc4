import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import ErrorNotice from '../common/ErrorNotice';
import LinkifiedText from '../common/LinkifiedText';
import Notice from '../common/Notice';
import OfflineBanner from '../common/OfflineBanner';
import SectionHeader from '../common/SectionHeader';
import PostByline from './PostByline';
import PostFooter from './PostFooter';
import RecipeFacts from './RecipeFacts';
import RecipeIngredients from './RecipeIngredients';
import RecipeInstructions from './RecipeInstructions';

/** Everything between a post's photos and its first comment. */
export default function PostContent({ post, savedAt, refreshError, onRetry, onCommentPress }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View style={[layout.stack, layout.gutter, styles.content]}>
      <OfflineBanner savedAt={savedAt} style={styles.banner} />
      {isOnline && <ErrorNotice error={refreshError} onRetry={onRetry} />}
      {post.hidden && (
        <Notice
          icon="eye-off-outline"
          tint={colors.danger}
          title={t('common.removedByModerator')}
          message={t('community.post.hiddenMessage')}
        />
      )}
      <PostByline post={post} />
      <AppText role="heading" variant="title">
        {post.title}
      </AppText>
      {post.kind === 'recipe' ? (
        <>
          <RecipeFacts recipe={post} />
          <RecipeIngredients recipe={post} />
          <RecipeInstructions body={post.body} />
        </>
      ) : (
        <LinkifiedText selectable variant="bodyLarge" text={post.body} />
      )}
      <View>
        <PostFooter post={post} onCommentPress={onCommentPress} />
        <Divider style={styles.divider} />
        <SectionHeader title={t('community.comments.count', { count: post.commentCount })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  banner: { marginHorizontal: 0, marginBottom: 0 },
  divider: { marginVertical: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import Skeleton from '../common/Skeleton';
import SkeletonBlock from '../common/SkeletonBlock';

export default function CommentListFooter({ isEmpty, isComplete, error, onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.gutter, styles.footer]}>
      <ErrorNotice error={error} onRetry={onRetry} />
      {!error && !isComplete && (
        <Skeleton style={layout.row}>
          <SkeletonBlock width={32} height={32} radius={16} />
          <View style={styles.lines}>
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="85%" />
          </View>
        </Skeleton>
      )}
      {!error && isComplete && isEmpty && (
        <Notice icon="chatbubbles-outline" message={t('community.comments.empty')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  lines: { flex: 1, gap: spacing.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { getProgress } from '../../utils/checklistItems';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';

export default function ChecklistProgressCard({ items, onUncheckItems }) {
  const { t } = useTranslation();
  const progress = getProgress(items);
  const color = progress.isComplete ? colors.success : colors.accentBright;

  return (
    <Card tint={progress.isComplete ? colors.success : colors.accent} style={styles.card}>
      <View style={layout.compactRow}>
        <AppText
          aria-label={t('checklists.progress', progress)}
          aria-live="polite"
          style={styles.summary}
        >
          <AppText variant="largeTitle" color={color}>
            {progress.checkedCount}
          </AppText>{' '}
          {t('checklists.progressSuffix', progress)}
        </AppText>
        <Button
          variant="text"
          label={t('checklists.uncheckAll')}
          isDisabled={progress.checkedCount === 0}
          onPress={() => onUncheckItems(items.filter((item) => item.checked))}
          style={styles.action}
        />
      </View>
      <ProgressBar fraction={progress.fraction} color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  summary: { flex: 1, lineHeight: 38 },
  action: { marginRight: -spacing.sm },
});

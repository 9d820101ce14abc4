import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLongPressDragProps } from '../../hooks/useLongPressDrag';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { getProgress } from '../../utils/checklistItems';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ProgressRing from './ProgressRing';

const PREVIEW_ITEM_COUNT = 5;

export default function ChecklistCard({ checklist, onOpenOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dragProps = useLongPressDragProps();
  const progress = getProgress(checklist.items);
  const summary = t(
    progress.itemCount > 0 ? 'checklists.progress' : 'checklists.noItems',
    progress,
  );
  const remainingLabels = checklist.items
    .filter((item) => !item.checked)
    .slice(0, PREVIEW_ITEM_COUNT)
    .map((item) => item.label);

  return (
    <View style={styles.container}>
      <Card
        aria-label={checklist.title}
        accessibilityHint={summary}
        tint={progress.isComplete ? colors.success : undefined}
        onPress={() => navigation.navigate('Checklist', { checklistId: checklist.id })}
        style={[layout.row, styles.card]}
        {...dragProps}
      >
        <ProgressRing fraction={progress.fraction} />
        <View style={styles.labels}>
          <AppText variant="subtitle" numberOfLines={2}>
            {checklist.title}
          </AppText>
          <AppText
            variant="label"
            color={progress.isComplete ? colors.success : colors.accentBright}
          >
            {summary}
          </AppText>
          {remainingLabels.length > 0 && (
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
              {remainingLabels.join(', ')}
            </AppText>
          )}
        </View>
      </Card>
      <View style={styles.options}>
        <IconButton
          variant="plain"
          icon="ellipsis-vertical"
          color={colors.secondaryText}
          label={t('checklists.optionsFor', { title: checklist.title })}
          onPress={onOpenOptions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md, justifyContent: 'center' },
  card: { gap: 14, paddingRight: 44 },
  labels: { flex: 1, gap: 2 },
  options: { position: 'absolute', right: 2 },
});

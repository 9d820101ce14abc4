import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnackbar } from '../../context/SnackbarContext';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useReviewReportCaseMutation } from '../../services/moderationApi';
import { layout } from '../../styles/layout';
import { listDecisions } from '../../utils/reportCases';
import Button from '../common/Button';

export default function ReportDecisionButtons({ reportCase }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [reviewCase, { isLoading, isSuccess, originalArgs }] = useReviewReportCaseMutation();
  const decisions = listDecisions(reportCase);
  const caseId = reportCase.id;

  async function sendDecision(decision, expectedStatus) {
    const { error } = await reviewCase({ caseId, decision, expectedStatus });
    if (error) return showError(error);
    const undoAction = {
      label: t('moderation.reports.decisions.restore'),
      onPress: () => sendDecision('restore', 'hidden'),
    };
    showSnackbar(
      t(`moderation.reports.outcomes.${decision}`),
      decision === 'hide' ? undoAction : undefined,
    );
  }

  if (decisions.length === 0) return null;
  return (
    <View style={layout.compactRow}>
      {decisions.map(({ decision, labelKey }) => (
        <Button
          key={decision}
          isCompact
          variant={decision === 'hide' ? 'danger' : 'secondary'}
          label={t(`moderation.reports.decisions.${labelKey}`)}
          isLoading={isLoading && originalArgs.decision === decision}
          // A reviewed card stays on screen until the list is refetched.
          isDisabled={isSuccess || (isLoading && originalArgs.decision !== decision)}
          onPress={() => sendDecision(decision, reportCase.status)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: '42%', flexGrow: 1, flexShrink: 1 },
});

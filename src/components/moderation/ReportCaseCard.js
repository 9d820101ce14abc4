import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { getTargetRoute } from '../../utils/reportCases';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import ReportCaseHeading from './ReportCaseHeading';
import ReportDecisionButtons from './ReportDecisionButtons';
import ReportedContent from './ReportedContent';
import ReportReasonList from './ReportReasonList';

export default function ReportCaseCard({ reportCase, onSuspendAuthor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, content, reasons, targetType } = reportCase;
  const targetRoute = getTargetRoute(reportCase);
  const canSuspend = author?.role === 'member' && !author.isSuspended;

  return (
    <Card role="article" style={layout.stack}>
      <ReportCaseHeading reportCase={reportCase} />
      {content ? (
        <ReportedContent targetType={targetType} content={content} />
      ) : (
        <Notice icon="trash-outline" message={t('moderation.reports.deleted')} />
      )}
      <ReportReasonList reasons={reasons} />
      <ReportDecisionButtons reportCase={reportCase} />
      {(targetRoute || canSuspend) && (
        <View style={styles.links}>
          {targetRoute && (
            <Button
              variant="text"
              label={t(`moderation.reports.${targetType === 'chat' ? 'openChat' : 'openPost'}`)}
              onPress={() => navigation.navigate(...targetRoute)}
            />
          )}
          {canSuspend && (
            <Button
              variant="text"
              label={t('moderation.reports.suspendAuthor')}
              onPress={() => onSuspendAuthor(author)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the touch padding of the text buttons.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    margin: -spacing.sm,
  },
});

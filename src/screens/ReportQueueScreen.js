import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import PagedList from '../components/common/PagedList';
import SegmentedControl from '../components/common/SegmentedControl';
import ReviewCardSkeleton from '../components/corrections/ReviewCardSkeleton';
import ModeratorScreen from '../components/moderation/ModeratorScreen';
import ReportCaseCard from '../components/moderation/ReportCaseCard';
import UserActionDialog from '../components/reports/UserActionDialog';
import { useModeratorQueryOptions } from '../hooks/useModerator';
import { useListReportCasesInfiniteQuery, useSuspendUserMutation } from '../services/moderationApi';
import { spacing } from '../styles/tokens';

const EMPTY_ICONS_BY_STATUS = {
  open: 'checkmark',
  hidden: 'eye-off-outline',
  closed: 'eye-outline',
};

export default function ReportQueueScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const [authorToSuspend, setAuthorToSuspend] = useState(null);
  const query = useListReportCasesInfiniteQuery(status, useModeratorQueryOptions());
  const suspendMutation = useSuspendUserMutation();

  return (
    <ModeratorScreen title={t('moderation.screens.ReportQueue')}>
      <SegmentedControl
        segments={Object.keys(EMPTY_ICONS_BY_STATUS).map((value) => ({
          value,
          label: t(`moderation.reports.statuses.${value}`),
        }))}
        selectedValue={status}
        onSelect={setStatus}
        style={styles.segments}
      />
      <PagedList
        key={status}
        query={query}
        skeleton={<ReviewCardSkeleton />}
        emptyState={
          <EmptyState
            scene="mountain"
            icon={EMPTY_ICONS_BY_STATUS[status]}
            title={t(`moderation.reports.empty.${status}.title`)}
            message={t(`moderation.reports.empty.${status}.message`)}
          />
        }
        renderItem={({ item: reportCase }) => (
          <ReportCaseCard
            // Resets the state of a recycled card, and of a case that returns to this list.
            key={`${reportCase.id}:${reportCase.statusChangedAt}`}
            reportCase={reportCase}
            onSuspendAuthor={setAuthorToSuspend}
          />
        )}
      />
      <UserActionDialog
        user={authorToSuspend}
        keyPrefix="moderation.suspend"
        mutation={suspendMutation}
        onClose={() => setAuthorToSuspend(null)}
      />
    </ModeratorScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});

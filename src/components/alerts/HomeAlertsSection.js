import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentAlerts } from '../../hooks/useCurrentAlerts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMember } from '../../hooks/useMember';
import { countActiveAlerts, MAX_ACTIVE_ALERT_COUNT } from '../../utils/alertRules';
import ErrorNotice from '../common/ErrorNotice';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import ListSkeleton from '../common/ListSkeleton';
import SectionHeader from '../common/SectionHeader';
import { THUMBNAIL_SIZE } from './AlertSummary';
import CurrentAlertList from './CurrentAlertList';

export default function HomeAlertsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const isOnline = useIsOnline();
  const { alerts, error, refetch } = useCurrentAlerts();

  const introduction = (
    <ListCard>
      <ListRow
        icon="notifications-outline"
        title={t('alerts.home.emptyTitle')}
        subtitle={t('alerts.home.emptyMessage')}
        onPress={() => navigation.navigate('Search')}
      />
    </ListCard>
  );
  if (!member) return introduction;

  // Offline, Home's banner already explains why the stored list is not refreshed.
  const visibleError = alerts && !isOnline ? undefined : error;
  const hasAlerts = alerts?.length > 0;
  const usage =
    hasAlerts &&
    t('alerts.home.usage', {
      alertCount: countActiveAlerts(alerts),
      alertLimit: MAX_ACTIVE_ALERT_COUNT,
    });

  return (
    <>
      <SectionHeader
        title={t('alerts.home.title')}
        detail={usage}
        action={{
          label: t('alerts.home.history'),
          onPress: () => navigation.navigate('PastAlerts'),
        }}
      />
      <ErrorNotice error={visibleError} onRetry={refetch} />
      {!alerts && !error && <ListSkeleton rowCount={1} thumbnailSize={THUMBNAIL_SIZE} />}
      {hasAlerts && <CurrentAlertList alerts={alerts} />}
      {alerts?.length === 0 && !visibleError && introduction}
    </>
  );
}

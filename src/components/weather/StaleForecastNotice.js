import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatTimestamp } from '../../utils/seoulTime';
import Notice from '../common/Notice';

export default function StaleForecastNotice({ fetchedAt, isRetrying, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const time = formatTimestamp(fetchedAt, new Date());
  const retryAction = {
    label: t('common.retry'),
    'aria-label': t('weather.retry'),
    isLoading: isRetrying,
    onPress: () => onRetry(),
  };

  return isOnline ? (
    <Notice
      icon="time-outline"
      message={t('weather.stale.failed', { time })}
      action={retryAction}
    />
  ) : (
    <Notice icon="cloud-offline-outline" message={t('weather.stale.offline', { time })} />
  );
}

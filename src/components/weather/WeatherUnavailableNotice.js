import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import Notice from '../common/Notice';

export default function WeatherUnavailableNotice({ onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Notice
      icon="cloud-offline-outline"
      title={t('weather.unavailable.title')}
      message={t(isOnline ? 'weather.unavailable.failed' : 'weather.unavailable.offline')}
      action={
        isOnline && {
          label: t('common.retry'),
          'aria-label': t('weather.retry'),
          onPress: () => onRetry(),
        }
      }
    />
  );
}

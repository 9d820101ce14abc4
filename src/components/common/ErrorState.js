import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errorMessages';
import EmptyState from './EmptyState';

/** A retry cannot change these responses. */
const PERMANENT_STATUSES = [400, 403, 404];

/** A failed load in place of a screen's content. */
export default function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPermanent = PERMANENT_STATUSES.includes(error?.status) && navigation.canGoBack();

  return (
    <EmptyState
      scene="valley"
      icon={error?.code === 'network_error' ? 'cloud-offline-outline' : 'alert'}
      title={t(isPermanent ? 'common.unavailable' : 'common.loadFailed')}
      message={getErrorMessage(error)}
      action={
        isPermanent
          ? { label: t('common.goBack'), onPress: () => navigation.goBack() }
          : { label: t('common.retry'), onPress: () => onRetry() }
      }
      isCompact={isCompact}
    />
  );
}

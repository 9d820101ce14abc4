import { useTranslation } from 'react-i18next';
import { useUserLocation } from '../../hooks/useUserLocation';
import Notice from '../common/Notice';
import PermissionNotice from '../common/PermissionNotice';

/** Explains why distances are missing when the permission is denied or location is off. */
export default function LocationNotice({ style }) {
  const { t } = useTranslation();
  const { status, requestLocation } = useUserLocation();

  if (status === 'denied') {
    return (
      <PermissionNotice
        icon="location-outline"
        message={t('search.location.denied')}
        style={style}
      />
    );
  }
  if (status !== 'unavailable') return null;
  return (
    <Notice
      icon="location-outline"
      message={t('search.location.unavailable')}
      action={{ label: t('common.retry'), onPress: requestLocation }}
      style={style}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../hooks/usePushPermission';
import Notice from '../common/Notice';
import PermissionNotice from '../common/PermissionNotice';

/** Offers the way to turn notifications on. Renders nothing when this phone receives pushes. */
export default function PushPermissionNotice({ title, message }) {
  const { t } = useTranslation();
  const { status, isPushOff, requestPermission } = usePushPermission();
  const noticeProps = { icon: 'notifications-off-outline', title, message };

  if (!isPushOff) return null;
  if (status === 'denied') return <PermissionNotice {...noticeProps} />;
  if (status === 'unavailable') {
    return <Notice {...noticeProps} message={t('alerts.push.unavailable')} />;
  }
  return (
    <Notice
      {...noticeProps}
      action={{ label: t('alerts.push.turnOn'), onPress: requestPermission }}
    />
  );
}

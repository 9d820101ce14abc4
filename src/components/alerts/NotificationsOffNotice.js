import { useTranslation } from 'react-i18next';
import { useAlertSetting } from '../../hooks/useAlertSetting';
import Notice from '../common/Notice';
import PushPermissionNotice from './PushPermissionNotice';

/** Warns that a new alert of `kind` would send no push, because of the setting or the permission. */
export default function NotificationsOffNotice({ kind }) {
  const { t } = useTranslation();
  const [isKindOn, setIsKindOn] = useAlertSetting(`${kind}AlertsOn`);
  const texts = { title: t('alerts.push.off'), message: t('alerts.push.stillOnHome') };

  // A guest has no setting.
  if (isKindOn !== false) return <PushPermissionNotice {...texts} />;
  return (
    <Notice
      icon="notifications-off-outline"
      action={{ label: t('alerts.push.turnOn'), onPress: () => setIsKindOn(true) }}
      {...texts}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import ListCard from '../common/ListCard';
import SectionHeader from '../common/SectionHeader';
import AlertSettingRow from './AlertSettingRow';
import PushPermissionNotice from './PushPermissionNotice';

export default function NotificationSettings() {
  const { t } = useTranslation();
  const member = useMember();
  if (!member) return null;

  return (
    <>
      <SectionHeader title={t('alerts.settings.title')} />
      <PushPermissionNotice title={t('alerts.push.off')} message={t('alerts.push.stillInInbox')} />
      <ListCard>
        <AlertSettingRow settingName="vacancyAlertsOn" />
        <AlertSettingRow settingName="openingAlertsOn" />
        <AlertSettingRow settingName="nightAlertsOn" />
      </ListCard>
    </>
  );
}

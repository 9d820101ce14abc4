import { useTranslation } from 'react-i18next';
import { useAlertSetting } from '../../hooks/useAlertSetting';
import SwitchRow from '../common/SwitchRow';

const ICONS_BY_SETTING = {
  vacancyAlertsOn: 'notifications-outline',
  openingAlertsOn: 'calendar-outline',
  nightAlertsOn: 'moon-outline',
};

export default function AlertSettingRow({ settingName }) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useAlertSetting(settingName);

  return (
    <SwitchRow
      icon={ICONS_BY_SETTING[settingName]}
      title={t(`alerts.settings.${settingName}.title`)}
      subtitle={t(`alerts.settings.${settingName}.${isOn ? 'on' : 'off'}`)}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}

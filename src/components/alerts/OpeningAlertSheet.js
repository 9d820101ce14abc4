import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useMember } from '../../hooks/useMember';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useCreateAlertMutation } from '../../services/alertsApi';
import { colors } from '../../styles/tokens';
import { getReminderTime, isNightTime } from '../../utils/alertRules';
import { playLightHaptic } from '../../utils/haptics';
import { formatSeoulTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import AlertSettingRow from './AlertSettingRow';
import NotificationsOffNotice from './NotificationsOffNotice';

/** The setup of an opening alert: when its pushes arrive, and what could hold them back. */
export default function OpeningAlertSheet({ campsite, currentTime, isOpen, onClose }) {
  const { t } = useTranslation();
  const member = useMember();
  const showSnackbar = useSnackbar();
  const { requestPermission } = usePushPermission();
  const [createAlert, { isLoading, error, reset }] = useCreateAlertMutation();
  const opensAt = campsite.reservationOpensAt;
  const reminderTime = getReminderTime(opensAt, currentTime);
  const opensAtNight = isNightTime(opensAt);

  function closeSheet() {
    reset();
    onClose();
  }

  async function saveAlert() {
    const result = await createAlert({ campsiteId: campsite.id, kind: 'opening' });
    if (result.error) return;
    playLightHaptic();
    showSnackbar(t('alerts.opening.saved'));
    closeSheet();
    await requestPermission();
  }

  return (
    <Sheet
      isOpen={isOpen && Boolean(member)}
      onClose={closeSheet}
      title={t('alerts.opening.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('alerts.opening.submit')} isLoading={isLoading} onPress={saveAlert} />
        </>
      }
    >
      <AppText color={colors.secondaryText}>
        {t('alerts.opening.description', { name: campsite.name })}
      </AppText>
      <ListCard>
        {reminderTime && (
          <ListRow
            icon="alarm-outline"
            title={t('alerts.opening.reminderPush')}
            value={formatSeoulTime(reminderTime, 'dayMonthTime')}
          />
        )}
        <ListRow
          icon="notifications-outline"
          title={t('alerts.opening.openingPush')}
          value={formatSeoulTime(opensAt, 'dayMonthTime')}
        />
        {opensAtNight && <AlertSettingRow settingName="nightAlertsOn" />}
      </ListCard>
      {opensAtNight && !member?.nightAlertsOn && (
        <Notice
          icon="moon"
          tint={colors.accentBright}
          message={t('alerts.opening.nightWarning', { time: formatSeoulTime(opensAt, 'time') })}
        />
      )}
      <NotificationsOffNotice kind="opening" />
    </Sheet>
  );
}

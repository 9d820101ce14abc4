import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useCancelAlertMutation } from '../../services/alertsApi';
import { formatAlertSubject } from '../../utils/alertLabels';
import ConfirmDialog from '../common/ConfirmDialog';

/** Open for as long as it is mounted. */
export default function CancelAlertDialog({ alert, currentTime, onClose }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [cancelAlert, { isLoading, error }] = useCancelAlertMutation();

  async function handleConfirm() {
    const result = await cancelAlert(alert.id);
    if (result.error) return;
    showSnackbar(t('alerts.cancel.done'));
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title={t('alerts.cancel.title')}
      message={`${alert.campsite.name}\n${formatAlertSubject(alert, currentTime)}`}
      confirmLabel={t('alerts.cancel.confirm')}
      cancelLabel={t('alerts.cancel.keep')}
      isLoading={isLoading}
      error={error}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

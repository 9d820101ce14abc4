import { useTranslation } from 'react-i18next';
import { useGetVacancySupportQuery } from '../../services/alertsApi';
import Notice from '../common/Notice';

/** Gives the reason why VacancyAlertButton is disabled. */
export default function VacancyUnsupportedNotice({ campsite }) {
  const { t } = useTranslation();
  const { currentData } = useGetVacancySupportQuery(campsite.id);
  if (currentData?.isSupported !== false) return null;

  return (
    <Notice
      icon="notifications-off-outline"
      title={t('alerts.unsupported')}
      message={t('errors.vacancy_alerts_unsupported')}
    />
  );
}

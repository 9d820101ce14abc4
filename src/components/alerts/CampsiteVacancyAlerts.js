import filter from 'lodash/filter';
import { useTranslation } from 'react-i18next';
import { useCurrentAlerts } from '../../hooks/useCurrentAlerts';
import SectionHeader from '../common/SectionHeader';
import CurrentAlertList from './CurrentAlertList';

/** The member's alerts for one campsite, so that a tapped push lands on the dates to book. */
export default function CampsiteVacancyAlerts({ campsite }) {
  const { t } = useTranslation();
  const { alerts } = useCurrentAlerts();
  const campsiteAlerts = filter(alerts, { kind: 'vacancy', campsiteId: campsite.id });
  if (campsiteAlerts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('alerts.home.title')} />
      <CurrentAlertList alerts={campsiteAlerts} />
    </>
  );
}

import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getAlertDate } from '../../utils/alertRules';
import ListCard from '../common/ListCard';
import CancelAlertDialog from './CancelAlertDialog';
import CurrentAlertRow from './CurrentAlertRow';
import PushPermissionNotice from './PushPermissionNotice';
import TriggeredAlertCard from './TriggeredAlertCard';

export default function CurrentAlertList({ alerts }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const [alertToCancel, setAlertToCancel] = useState(null);
  const sortedAlerts = sortBy(alerts, getAlertDate);
  const [triggeredAlerts, activeAlerts] = partition(sortedAlerts, { status: 'triggered' });
  const rowProps = { currentTime, onCancel: setAlertToCancel };

  return (
    <>
      {triggeredAlerts.map((alert) => (
        <TriggeredAlertCard key={alert.id} alert={alert} {...rowProps} />
      ))}
      {activeAlerts.length > 0 && (
        <ListCard>
          {activeAlerts.map((alert) => (
            <CurrentAlertRow key={alert.id} alert={alert} {...rowProps} />
          ))}
        </ListCard>
      )}
      <PushPermissionNotice message={t('alerts.push.invitation')} />
      {alertToCancel && (
        <CancelAlertDialog
          alert={alertToCancel}
          currentTime={currentTime}
          onClose={() => setAlertToCancel(null)}
        />
      )}
    </>
  );
}

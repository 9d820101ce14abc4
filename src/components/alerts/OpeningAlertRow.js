import find from 'lodash/find';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../context/SignInContext';
import { useCurrentAlerts } from '../../hooks/useCurrentAlerts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatCountdown, formatOpening } from '../../utils/alertLabels';
import { getOpeningPhase } from '../../utils/alertRules';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import CancelAlertDialog from './CancelAlertDialog';
import OpeningAlertSheet from './OpeningAlertSheet';

const COUNTDOWN_INTERVAL_MS = 5000;

export default function OpeningAlertRow({ campsite }) {
  const { t } = useTranslation();
  const { runAsMember } = useSignIn();
  const { alerts } = useCurrentAlerts();
  const currentTime = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [alertToCancel, setAlertToCancel] = useState(null);

  const opensAt = campsite.reservationOpensAt;
  const alert = find(alerts, { kind: 'opening', status: 'active', campsiteId: campsite.id });
  const isUpcoming = getOpeningPhase(opensAt, currentTime) === 'upcoming';
  const subtitleLines = [formatOpening(opensAt, currentTime)];
  if (isUpcoming) {
    subtitleLines.push(
      t('alerts.opening.remaining', { countdown: formatCountdown(opensAt, currentTime) }),
    );
  }

  const button = alert ? (
    <Button
      isCompact
      icon="checkmark"
      label={t('alerts.opening.on')}
      aria-label={t('alerts.opening.cancelLabel')}
      onPress={() => setAlertToCancel(alert)}
    />
  ) : (
    <Button
      isCompact
      variant="outline"
      label={t('alerts.opening.set')}
      aria-label={t('alerts.opening.setLabel')}
      isDisabled={!isUpcoming}
      onPress={() => runAsMember('alert', () => setIsSheetOpen(true))}
    />
  );

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={t('alerts.opening.title')}
        subtitle={subtitleLines.join('\n')}
        trailing={button}
      />
      {isUpcoming && (
        <OpeningAlertSheet
          campsite={campsite}
          currentTime={currentTime}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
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

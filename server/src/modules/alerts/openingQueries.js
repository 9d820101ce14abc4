import { CURRENT_STATUSES } from './alertQueries.js';
import { UNSENT_STATUSES } from './notificationQueries.js';

function lockOpeningAlerts(transaction) {
  return transaction('alerts')
    .join('campsites', 'campsites.id', 'alerts.campsiteId')
    .where({ kind: 'opening' })
    .orderBy('alerts.id')
    .forNoKeyUpdate('alerts');
}

export function lockAlertsOpeningBy(transaction, latestOpensAt) {
  return lockOpeningAlerts(transaction)
    .where({ status: 'active' })
    .where('reservationOpensAt', '<=', latestOpensAt)
    .select('alerts.id', 'alerts.createdAt', 'userId', 'campsiteId', 'notifiedOpensAt')
    .select({ opensAt: 'reservationOpensAt' });
}

/** Returns the ids of the alerts whose unsent push announces a reservationOpensAt that has changed. */
export async function lockRescheduledAlertIds(transaction) {
  const rows = await lockOpeningAlerts(transaction)
    .join('notifications', 'notifications.alertId', 'alerts.id')
    .whereIn('alerts.status', CURRENT_STATUSES)
    .whereIn('notifications.status', UNSENT_STATUSES)
    .whereRaw('notifications.opens_at is distinct from campsites.reservation_opens_at')
    .select('alerts.id');
  return rows.map((row) => row.id);
}

import { map } from 'lodash-es';

export const UNSENT_STATUSES = ['pending', 'deferred'];

export async function discardUnsentNotifications(database, alertIds) {
  if (alertIds.length === 0) return;
  await database('notifications')
    .whereRaw('alert_id = any(?)', [alertIds])
    .whereIn('status', UNSENT_STATUSES)
    .update({ status: 'discarded' });
}

/** An alert has at most one unsent notification, so each new one replaces its predecessor. */
export async function replaceUnsentNotifications(transaction, notifications) {
  await discardUnsentNotifications(transaction, map(notifications, 'alertId'));
  await transaction.batchInsert('notifications', notifications);
}

/**
 * Moves the sendAt of due notifications to `leaseEndTime` and returns their ids. No lock outlives
 * the statement: the notifications of a process that dies are due again when the lease ends.
 */
export async function claimDueNotifications(
  database,
  { alertIds, currentTime, leaseEndTime, limit },
) {
  const dueIds = database('notifications')
    .select('id')
    .whereIn('status', UNSENT_STATUSES)
    // Only a vacancy check can release a deferred vacancy push, which has no opens_at.
    .whereRaw(`(status = 'pending' or opens_at is not null)`)
    .where('sendAt', '<=', currentTime)
    .orderBy('sendAt')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  if (alertIds) dueIds.whereRaw('alert_id = any(?)', [alertIds]);
  const rows = await database('notifications')
    .whereRaw('id = any(array ?)', [dueIds])
    .update({ status: 'pending', sendAt: leaseEndTime })
    .returning('id');
  return map(rows, 'id');
}

/** Returns the notifications with their alert, campsite name, user settings and dailyPushCount. */
export function listNotificationDetails(database, notificationIds, dayStartTime) {
  const dailyPushCount = database('notifications as earlier')
    .count()
    .whereRaw('earlier.alert_id = alerts.id and earlier.id <> notifications.id')
    .where('earlier.sentAt', '>=', dayStartTime);
  return database('notifications')
    .join('alerts', 'alerts.id', 'notifications.alertId')
    .join('users', 'users.id', 'alerts.userId')
    .join('campsites', 'campsites.id', 'alerts.campsiteId')
    .select('notifications.*', { campsiteName: 'campsites.name', dailyPushCount })
    .select('userId', 'campsiteId', 'kind', 'checkIn', 'nights')
    .select('freeCount', 'freeZone', 'lastCheckedAt')
    .select('vacancyAlertsOn', 'openingAlertsOn', 'nightAlertsOn')
    .whereIn('notifications.id', notificationIds)
    .where('notifications.status', 'pending');
}

/** Leaves alone a notification that was discarded in the meantime. */
export async function updateUnsentNotifications(database, notificationIds, changes) {
  if (notificationIds.length === 0) return;
  await database('notifications')
    .whereRaw('id = any(?)', [notificationIds])
    .whereIn('status', UNSENT_STATUSES)
    .update(changes);
}

export async function deleteFinishedNotifications(database, sendAtBefore) {
  await database('notifications')
    .whereNotIn('status', UNSENT_STATUSES)
    .where('sendAt', '<', sendAtBefore)
    .delete();
}

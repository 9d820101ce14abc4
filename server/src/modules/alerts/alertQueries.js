import { map } from 'lodash-es';
import { UNSENT_STATUSES } from './notificationQueries.js';

export const CURRENT_STATUSES = ['active', 'triggered'];
const STATUSES_BY_SCOPE = { current: CURRENT_STATUSES, past: ['expired', 'cancelled'] };

/** Serializes the transactions that create alerts for `userId`. */
export async function lockUser(transaction, userId) {
  await transaction('users').where({ id: userId }).select('id').forNoKeyUpdate();
}

export function findAlert(database, conditions) {
  return database('alerts').where(conditions).first();
}

function selectUserAlerts(database, userId, statuses) {
  const unsentNotificationId = database('notifications')
    .select('id')
    .whereRaw('alert_id = alerts.id')
    .whereIn('status', UNSENT_STATUSES);
  return database('alerts')
    .select('*', { unsentNotificationId })
    .where({ userId })
    .whereIn('status', statuses);
}

export function listCurrentAlerts(database, userId) {
  return selectUserAlerts(database, userId, CURRENT_STATUSES);
}

export function listAlerts(database, userId, { scope, beforeSortKey, limit }) {
  const query = selectUserAlerts(database, userId, STATUSES_BY_SCOPE[scope])
    .orderByRaw('created_at desc, id desc')
    .limit(limit);
  if (beforeSortKey) query.whereRaw('(created_at, id) < (?, ?)', beforeSortKey);
  return query;
}

export function insertAlerts(database, alerts) {
  return database('alerts').insert(alerts).returning('*');
}

/** Sets `status` on the current alerts that match `conditions`, and returns their ids. */
async function endAlerts(database, conditions, status) {
  // Every statement that locks several alerts does so in id order, which prevents deadlocks.
  const lockedIds = database('alerts')
    .select('id')
    .whereIn('status', CURRENT_STATUSES)
    .where(conditions)
    .orderBy('id')
    .forNoKeyUpdate();
  const rows = await database('alerts').whereIn('id', lockedIds).update({ status }).returning('id');
  return map(rows, 'id');
}

export function cancelAlerts(database, conditions) {
  return endAlerts(database, conditions, 'cancelled');
}

export function expireAlerts(database, { checkInBefore, openedBefore }) {
  const conditions = database.raw(`(check_in < ? or (kind = 'opening' and triggered_at < ?))`, [
    checkInBefore,
    openedBefore,
  ]);
  return endAlerts(database, conditions, 'expired');
}

export async function updateAlerts(database, alertIds, changes) {
  if (alertIds.length === 0) return;
  await database('alerts').whereRaw('id = any(?)', [alertIds]).update(changes);
}

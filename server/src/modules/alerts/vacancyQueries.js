import { map } from 'lodash-es';
import { CURRENT_STATUSES } from './alertQueries.js';

const STATE_FIELDS = ['id', 'status', 'hasSeenFull', 'freeCount', 'freeZone', 'isNewVacancy'];

function selectPolledAlerts(database, currentDate) {
  return database('alerts')
    .where({ kind: 'vacancy' })
    .whereIn('status', CURRENT_STATUSES)
    .where('checkIn', '>=', currentDate);
}

export async function listUncheckedCampsiteIds(database, currentDate, { startTime, endTime }) {
  const checkInCycle = database('vacancyChecks')
    .whereRaw('campsite_id = alerts.campsite_id')
    .where('startedAt', '>=', startTime)
    .where('startedAt', '<', endTime);
  const rows = await selectPolledAlerts(database, currentDate)
    .whereNotExists(checkInCycle)
    .distinct('campsiteId')
    .orderBy('campsiteId');
  return map(rows, 'campsiteId');
}

export function listPolledStays(database, campsiteId, currentDate) {
  return selectPolledAlerts(database, currentDate)
    .where({ campsiteId })
    .distinct('checkIn', 'nights');
}

/**
 * Records a check, and locks the campsite against other checks until the transaction ends.
 * Returns false when a check that started while this one was waiting is already recorded.
 */
export async function recordCheck(transaction, { campsiteId, startedAt }, currentTime) {
  const rows = await transaction('vacancyChecks')
    .insert({ campsiteId, startedAt })
    .onConflict('campsiteId')
    .merge()
    .whereRaw('not (vacancy_checks.started_at > ? and vacancy_checks.started_at <= ?)', [
      startedAt,
      currentTime,
    ])
    .returning('campsiteId');
  return rows.length > 0;
}

/** `recheckNotificationId` is the alert's deferred notification, if it was due at `startedAt`. */
export function lockPolledAlerts(transaction, { campsiteId, startedAt, currentDate }) {
  const recheckNotificationId = transaction('notifications')
    .select('id')
    .whereRaw('alert_id = alerts.id')
    .where({ status: 'deferred' })
    .where('sendAt', '<=', startedAt);
  return selectPolledAlerts(transaction, currentDate)
    .where({ campsiteId })
    .select('id', 'userId', 'checkIn', 'nights', 'zone', 'createdAt')
    .select('status', 'hasSeenFull', 'freeZone', 'triggeredAt', { recheckNotificationId })
    .orderBy('id')
    .forNoKeyUpdate();
}

export async function updateCheckedAlerts(transaction, alerts, checkedAt) {
  const columns = Object.fromEntries(STATE_FIELDS.map((field) => [field, map(alerts, field)]));
  await transaction.raw(
    `update alerts
     set status = checked.status,
       has_seen_full = checked.has_seen_full,
       free_count = checked.free_count,
       free_zone = checked.free_zone,
       triggered_at = case when checked.is_new_vacancy then :checkedAt else triggered_at end,
       last_checked_at = :checkedAt
     from unnest(
       cast(:id as uuid[]), cast(:status as text[]), cast(:hasSeenFull as boolean[]),
       cast(:freeCount as integer[]), cast(:freeZone as text[]), cast(:isNewVacancy as boolean[])
     ) as checked (id, status, has_seen_full, free_count, free_zone, is_new_vacancy)
     where alerts.id = checked.id`,
    { ...columns, checkedAt },
  );
}

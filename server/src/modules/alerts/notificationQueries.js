export const UNSENT_STATUSES = ['pending', 'deferred'];

export async function discardUnsentNotifications(database, alertIds) {
  if (alertIds.length === 0) return;
  await database('notifications')
    .whereRaw('alert_id = any(?)', [alertIds])
    .whereIn('status', UNSENT_STATUSES)
    .update({ status: 'discarded' });
}

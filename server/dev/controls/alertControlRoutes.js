import { Router } from 'express';
import { ApiError } from '../../src/errors.js';
import { CURRENT_STATUSES } from '../../src/modules/alerts/alertQueries.js';
import { isAvailabilityList } from '../../src/modules/availability/availabilityRules.js';
import { runPollCycle } from './runPollCycle.js';

export function createAlertControlRouter(services) {
  const { database, bookingSource, pushSender } = services;
  const router = Router();

  function selectCurrentAlerts() {
    return database('alerts')
      .join('users', 'users.id', 'alerts.userId')
      .join('campsites', 'campsites.id', 'alerts.campsiteId')
      .whereIn('alerts.status', CURRENT_STATUSES)
      .select('alerts.*', 'nickname', { campsiteName: 'campsites.name' })
      .orderBy(['alerts.createdAt', 'checkIn']);
  }

  router.put('/availability', async (request, response) => {
    const { campsiteId, date, zone, freeCount } = request.body ?? {};
    if (!isAvailabilityList([{ date, zone, freeCount }]) || freeCount === null) {
      throw new ApiError(
        'invalid_request',
        'date must be YYYY-MM-DD, zone a name, and freeCount an integer from 0',
      );
    }
    const campsite = await database('campsites')
      .whereRaw('id::text = ?', [`${campsiteId}`])
      .first();
    if (!campsite) throw new ApiError('campsite_not_found', `No campsite has id ${campsiteId}`);

    bookingSource.setFreeCount({ campsiteId, date, zone, freeCount });
    await database('availabilityCalendars').where({ campsiteId }).delete();
    response.json({ campsiteId, date, zone, freeCount });
  });

  router.post('/poll', async (_request, response) => {
    const previousPushCount = pushSender.sentPushes.length;
    await runPollCycle(services);
    response.json({ sentPushCount: pushSender.sentPushes.length - previousPushCount });
  });

  router.get('/pushes', (_request, response) => {
    response.json({ items: pushSender.sentPushes });
  });

  router.get('/deferred-pushes', async (_request, response) => {
    const items = await selectCurrentAlerts()
      .join('notifications', 'notifications.alertId', 'alerts.id')
      .where('notifications.status', 'deferred')
      .select('sendAt');
    response.json({ items });
  });

  router.get('/alerts', async (_request, response) => {
    response.json({ items: await selectCurrentAlerts() });
  });

  return router;
}

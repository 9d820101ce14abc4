import { filter, map, partition, reject, uniq } from 'lodash-es';
import { getSeoulDate } from '../../utils/seoulTime.js';
import { listStayDates } from '../availability/availabilityRules.js';
import { updateAlerts } from './alertQueries.js';
import {
  discardUnsentNotifications,
  replaceUnsentNotifications,
  updateUnsentNotifications,
} from './notificationQueries.js';
import * as vacancyQueries from './vacancyQueries.js';
import {
  getPollCycle,
  getStayAvailability,
  getVacancyTransition,
  indexAvailability,
} from './vacancyRules.js';

/** Returns the new state of each alert whose stay is known to be free or full. */
function applyAvailability(alerts, availability, currentTime) {
  const freeCountsByZone = indexAvailability(availability);
  return alerts.flatMap((alert) => {
    const stayAvailability = getStayAvailability(alert, freeCountsByZone);
    if (stayAvailability === null) return [];
    const transition = getVacancyTransition(alert, stayAvailability.freeCount, currentTime);
    return { ...alert, ...stayAvailability, ...transition };
  });
}

export function createVacancyChecker(
  { database, clock, availabilityService, inboxService },
  pushDispatcher,
) {
  async function recordVacancies(transaction, alerts, { campsiteId, startedAt }) {
    if (alerts.length === 0) return;
    const notifications = alerts.map(({ id }) => ({ alertId: id, sendAt: startedAt }));
    const inboxItems = alerts.map(({ userId, checkIn, nights, freeZone, freeCount }) => ({
      userId,
      campsiteId,
      kind: 'vacancy',
      details: { checkIn, nights, zone: freeZone, freeCount },
    }));
    await replaceUnsentNotifications(transaction, notifications);
    await inboxService.addInboxItems(transaction, inboxItems);
  }

  /** Releases a deferred push if its stay is still free; else discards it and reactivates. */
  async function resolveDeferredPushes(transaction, alerts) {
    const [freeAlerts, fullAlerts] = partition(alerts, ({ freeCount }) => freeCount > 0);
    const releasedIds = map(freeAlerts, 'recheckNotificationId');
    await updateUnsentNotifications(transaction, releasedIds, { status: 'pending' });
    await discardUnsentNotifications(transaction, map(fullAlerts, 'id'));
    await updateAlerts(transaction, map(fullAlerts, 'id'), { status: 'active' });
  }

  /** Returns the ids of the alerts that now have a due push. */
  async function recordResult(transaction, check, availability) {
    const currentTime = clock.getCurrentTime();
    const isLatestCheck = await vacancyQueries.recordCheck(transaction, check, currentTime);
    if (!isLatestCheck || availability === null) return [];

    // An alert created while the source was responding has a baseline newer than this response.
    const isNew = ({ createdAt }) => createdAt > check.startedAt && createdAt <= currentTime;
    const lockedAlerts = await vacancyQueries.lockPolledAlerts(transaction, check);
    const alerts = applyAvailability(reject(lockedAlerts, isNew), availability, currentTime);
    const recheckedAlerts = filter(alerts, 'recheckNotificationId');
    const triggeredAlerts = filter(alerts, 'isNewVacancy');

    await vacancyQueries.updateCheckedAlerts(transaction, alerts, currentTime);
    await resolveDeferredPushes(transaction, recheckedAlerts);
    await recordVacancies(transaction, triggeredAlerts, check);
    return map([...recheckedAlerts, ...triggeredAlerts], 'id');
  }

  return {
    /** Returns the campsites with a vacancy alert and no completed check in this poll cycle. */
    listDueCampsiteIds() {
      const currentTime = clock.getCurrentTime();
      return vacancyQueries.listUncheckedCampsiteIds(
        database,
        getSeoulDate(currentTime),
        getPollCycle(currentTime),
      );
    },

    /** Asks the source once for all of the campsite's alerts, and sends the resulting pushes. */
    async checkCampsite(campsiteId) {
      const startedAt = clock.getCurrentTime();
      const currentDate = getSeoulDate(startedAt);
      const stays = await vacancyQueries.listPolledStays(database, campsiteId, currentDate);
      if (stays.length === 0) return;

      const dates = uniq(stays.flatMap(listStayDates)).sort();
      const availability = await availabilityService.fetchAvailability(campsiteId, dates);
      const alertIds = await database.transaction((transaction) =>
        recordResult(transaction, { campsiteId, startedAt, currentDate }, availability),
      );
      if (alertIds.length > 0) await pushDispatcher.deliverDuePushes(alertIds);
    },
  };
}

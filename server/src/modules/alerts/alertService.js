import { map } from 'lodash-es';
import { createPage, decodeCursor } from '../../database/pagination.js';
import { ApiError } from '../../errors.js';
import { addDuration } from '../../utils/seoulTime.js';
import { createAlertCreator } from './alertCreator.js';
import * as alertQueries from './alertQueries.js';
import { countsTowardLimit, getExpiryThresholds } from './alertRules.js';
import { deleteFinishedNotifications, discardUnsentNotifications } from './notificationQueries.js';
import { createOpeningScheduler } from './openingScheduler.js';
import { createPushDispatcher } from './pushDispatcher.js';
import { createVacancyChecker } from './vacancyChecker.js';

const NOTIFICATION_RETENTION_DAYS = 7;

function toAlert(row, campsite) {
  const { hasSeenFull, notifiedOpensAt, unsentNotificationId, ...fields } = row;
  return { campsite, countsTowardLimit: countsTowardLimit(row), ...fields };
}

export function createAlertService(services) {
  const { database, clock, campsiteService } = services;
  const alertCreator = createAlertCreator(services);
  const openingScheduler = createOpeningScheduler(services);
  const pushDispatcher = createPushDispatcher(services);
  const { listDueCampsiteIds, checkCampsite } = createVacancyChecker(services, pushDispatcher);

  async function toAlerts(rows) {
    const campsitesById = await campsiteService.getCampsiteSummariesById(map(rows, 'campsiteId'));
    return rows.map((row) => toAlert(row, campsitesById.get(row.campsiteId)));
  }

  async function cancelAlerts(transaction, conditions) {
    const alertIds = await alertQueries.cancelAlerts(transaction, conditions);
    await discardUnsentNotifications(transaction, alertIds);
  }

  async function expireAlerts(transaction) {
    const thresholds = getExpiryThresholds(clock.getCurrentTime());
    const alertIds = await alertQueries.expireAlerts(transaction, thresholds);
    await discardUnsentNotifications(transaction, alertIds);
  }

  return {
    listDueCampsiteIds,
    checkCampsite,

    async listAlerts(userId, { scope, cursor, limit }) {
      const rows = await alertQueries.listAlerts(database, userId, {
        scope,
        beforeSortKey: decodeCursor(cursor, ['timestamp', 'id']),
        limit: limit + 1,
      });
      const page = createPage(rows, limit, (row) => [row.createdAt, row.id]);
      return { ...page, items: await toAlerts(page.items) };
    },

    async createAlert(userId, fields) {
      const [alert] = await toAlerts([await alertCreator.createAlert(userId, fields)]);
      return alert;
    },

    async createVacancyAlerts(userId, fields) {
      return toAlerts(await alertCreator.createVacancyAlerts(userId, fields));
    },

    async cancelAlert(userId, alertId) {
      const conditions = { id: alertId, userId };
      if (!(await alertQueries.findAlert(database, conditions))) {
        throw new ApiError('not_found', `The user has no alert with id ${alertId}`);
      }
      await database.transaction((transaction) => cancelAlerts(transaction, conditions));
    },

    cancelUserAlerts(transaction, userId) {
      return cancelAlerts(transaction, { userId });
    },

    /** Does everything that is due and needs no booking source. Expiry comes before delivery. */
    async processDueAlerts() {
      await database.transaction(expireAlerts);
      await openingScheduler.scheduleOpeningPushes();
      await pushDispatcher.deliverDuePushes();
    },

    deleteOldNotifications() {
      const days = -NOTIFICATION_RETENTION_DAYS;
      return deleteFinishedNotifications(database, addDuration(clock.getCurrentTime(), { days }));
    },
  };
}

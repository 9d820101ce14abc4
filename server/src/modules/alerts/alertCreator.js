import { differenceWith, isNil } from 'lodash-es';
import { createRateLimiter } from '../../database/rateLimiter.js';
import { ApiError } from '../../errors.js';
import * as alertQueries from './alertQueries.js';
import {
  assertCheckInInRange,
  assertWithinAlertLimit,
  assertZoneExists,
  countsTowardLimit,
  isSameAlert,
} from './alertRules.js';
import { assertOpeningIsUpcoming } from './openingRules.js';
import { getBaseline, getStayAvailability, indexAvailability } from './vacancyRules.js';

/** Each request for vacancy alerts reads the campsite's feeds, which belong to a third party. */
const VACANCY_REQUEST_LIMIT = { name: 'vacancy_alert_requests', limit: 30, windowSeconds: 60 };

/** Validates and stores new alerts. Its functions return table rows. */
export function createAlertCreator({ database, clock, availabilityService, campsiteService }) {
  const rateLimiter = createRateLimiter(database, VACANCY_REQUEST_LIMIT);

  /** Inserts all of `alerts` or none. An identical current alert is returned in place of a new one. */
  function saveAlerts(userId, alerts) {
    return database.transaction(async (transaction) => {
      await alertQueries.lockUser(transaction, userId);
      const currentRows = await alertQueries.listCurrentAlerts(transaction, userId);
      const rows = currentRows.filter(countsTowardLimit);
      const newAlerts = differenceWith(alerts, rows, isSameAlert);
      if (newAlerts.length > 0) {
        assertWithinAlertLimit(rows.length + newAlerts.length);
        const createdAt = clock.getCurrentTime();
        const newRows = newAlerts.map((alert) => ({ ...alert, userId, createdAt }));
        rows.push(...(await alertQueries.insertAlerts(transaction, newRows)));
      }
      return alerts.map((alert) => rows.find((row) => isSameAlert(row, alert)));
    });
  }

  async function createVacancyAlerts(userId, { campsiteId, checkIns, nights, zone = null }) {
    for (const checkIn of checkIns) assertCheckInInRange(checkIn, clock.getCurrentTime());
    await rateLimiter.consumePoint(userId);
    const calendar = await availabilityService.refreshCalendar(campsiteId);
    assertZoneExists(zone, calendar.zones);

    const freeCountsByZone = indexAvailability(calendar.isStale ? [] : calendar.availability);
    const alerts = checkIns.map((checkIn) => {
      const alert = { campsiteId, kind: 'vacancy', checkIn, nights, zone };
      const stayAvailability = getStayAvailability(alert, freeCountsByZone);
      return { ...alert, ...getBaseline(stayAvailability, calendar.checkedAt) };
    });
    return saveAlerts(userId, alerts);
  }

  async function createOpeningAlert(userId, campsiteId) {
    const { reservationOpensAt } = await campsiteService.getCampsite(campsiteId);
    assertOpeningIsUpcoming(reservationOpensAt, clock.getCurrentTime());
    const alert = { campsiteId, kind: 'opening', checkIn: null, nights: null, zone: null };
    const [row] = await saveAlerts(userId, [alert]);
    return row;
  }

  async function createAlert(userId, { campsiteId, kind, checkIn, nights, zone }) {
    if (kind === 'opening') return createOpeningAlert(userId, campsiteId);
    if (isNil(checkIn) || isNil(nights)) {
      throw new ApiError('invalid_request', 'A vacancy alert requires checkIn and nights');
    }
    const checkIns = [checkIn];
    const [row] = await createVacancyAlerts(userId, { campsiteId, checkIns, nights, zone });
    return row;
  }

  return { createAlert, createVacancyAlerts };
}

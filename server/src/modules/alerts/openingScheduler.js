import { groupBy, map } from 'lodash-es';
import { addDuration } from '../../utils/seoulTime.js';
import { updateAlerts } from './alertQueries.js';
import { discardUnsentNotifications, replaceUnsentNotifications } from './notificationQueries.js';
import * as openingQueries from './openingQueries.js';
import { getDueOpeningEvent, REMINDER_LEAD_HOURS } from './openingRules.js';

export function createOpeningScheduler({ database, clock, inboxService }) {
  async function resetRescheduledAlerts(transaction) {
    const alertIds = await openingQueries.lockRescheduledAlertIds(transaction);
    await discardUnsentNotifications(transaction, alertIds);
    await updateAlerts(transaction, alertIds, {
      status: 'active',
      triggeredAt: null,
      notifiedOpensAt: null,
    });
  }

  /** `alerts` share one campsite and one event. */
  async function recordEvent(transaction, alerts, currentTime) {
    const [{ event, campsiteId, opensAt }] = alerts;
    await updateAlerts(transaction, map(alerts, 'id'), {
      notifiedOpensAt: opensAt,
      ...(event === 'opening' && { status: 'triggered', triggeredAt: currentTime }),
    });
    await replaceUnsentNotifications(
      transaction,
      alerts.map(({ id }) => ({ alertId: id, opensAt, sendAt: currentTime })),
    );
    await inboxService.addInboxItems(
      transaction,
      alerts.map(({ userId }) => ({ userId, campsiteId, kind: event, details: { opensAt } })),
    );
  }

  async function recordDueEvents(transaction) {
    const currentTime = clock.getCurrentTime();
    const latestOpensAt = addDuration(currentTime, { hours: REMINDER_LEAD_HOURS });
    const dueAlerts = (await openingQueries.lockAlertsOpeningBy(transaction, latestOpensAt))
      .map((alert) => ({ ...alert, event: getDueOpeningEvent(alert, currentTime) }))
      .filter(({ event }) => event !== null);
    const alertGroups = groupBy(dueAlerts, ({ campsiteId, event }) => `${campsiteId} ${event}`);
    for (const alerts of Object.values(alertGroups)) {
      await recordEvent(transaction, alerts, currentTime);
    }
  }

  return {
    /** Creates the notifications and inbox items of the reminders and openings that are due. */
    async scheduleOpeningPushes() {
      await database.transaction(resetRescheduledAlerts);
      await database.transaction(recordDueEvents);
    },
  };
}

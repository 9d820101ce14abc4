import { map } from 'lodash-es';
import { InvalidPushTokenError } from '../../adapters/gatewayPushSender.js';
import { addDuration, toSeoulDateTime } from '../../utils/seoulTime.js';
import { updateAlerts } from './alertQueries.js';
import { getDeliveryRestriction, getRetrySchedule } from './deliveryRules.js';
import * as notificationQueries from './notificationQueries.js';
import { createPushOptions, createPushText } from './pushContent.js';

const BATCH_SIZE = 50;
/** Longer than the PushSender's timeout. */
const LEASE_DURATION = { seconds: 30 };

/** Delivers notifications at least once, and holds no database connection while it sends. */
export function createPushDispatcher({ database, clock, logger, pushSender, pushTokenService }) {
  function updateNotification({ id }, changes) {
    return notificationQueries.updateUnsentNotifications(database, [id], changes);
  }

  /** Returns 'sent', 'failed' or 'invalidToken'. */
  async function sendToDevice(notification, { token, platform, locale }) {
    const { title, body } = createPushText(notification, locale, clock.getCurrentTime());
    try {
      await pushSender.send(token, title, body, createPushOptions(notification, platform));
      return 'sent';
    } catch (error) {
      if (error instanceof InvalidPushTokenError) {
        await pushTokenService.deletePushToken(token);
        return 'invalidToken';
      }
      logger.warn({ err: error, alertId: notification.alertId }, 'push failed');
      return 'failed';
    }
  }

  async function sendNotification(notification) {
    const { alertId, pushTokens, deliveredSessionIds, failureCount } = notification;
    const results = await Promise.all(pushTokens.map((token) => sendToDevice(notification, token)));
    const sentTokens = pushTokens.filter((_token, index) => results[index] === 'sent');
    const currentTime = clock.getCurrentTime();
    const sentAt = sentTokens.length > 0 ? currentTime : notification.sentAt;

    await updateNotification(notification, {
      sentAt,
      deliveredSessionIds: [...deliveredSessionIds, ...map(sentTokens, 'sessionId')],
      status: sentAt ? 'sent' : 'discarded',
      ...(results.includes('failed') && getRetrySchedule(failureCount + 1, currentTime)),
    });
    if (sentAt) await updateAlerts(database, [alertId], { lastNotifiedAt: sentAt });
  }

  function deliverNotification(notification) {
    const restriction = getDeliveryRestriction(notification, clock.getCurrentTime());
    return restriction
      ? updateNotification(notification, restriction)
      : sendNotification(notification);
  }

  /** Each notification has the `pushTokens` of the user's devices that have not received it. */
  async function claimNotifications(alertIds) {
    const currentTime = clock.getCurrentTime();
    const ids = await notificationQueries.claimDueNotifications(database, {
      alertIds,
      currentTime,
      leaseEndTime: addDuration(currentTime, LEASE_DURATION),
      limit: BATCH_SIZE,
    });
    if (ids.length === 0) return [];

    const dayStartTime = toSeoulDateTime(currentTime).startOf('day').toJSDate();
    const rows = await notificationQueries.listNotificationDetails(database, ids, dayStartTime);
    const pushTokens = await pushTokenService.listPushTokens(map(rows, 'userId'));
    return rows.map((row) => ({
      ...row,
      pushTokens: pushTokens.filter(
        ({ userId, sessionId }) =>
          userId === row.userId && !row.deliveredSessionIds.includes(sessionId),
      ),
    }));
  }

  return {
    /** Sends, defers or discards every due push, or only those of `alertIds`. */
    async deliverDuePushes(alertIds) {
      let notifications;
      do {
        notifications = await claimNotifications(alertIds);
        await Promise.all(notifications.map(deliverNotification));
      } while (notifications.length > 0);
    },
  };
}

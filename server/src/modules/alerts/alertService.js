import * as alertQueries from './alertQueries.js';
import { discardUnsentNotifications } from './notificationQueries.js';

export function createAlertService() {
  return {
    async cancelUserAlerts(transaction, userId) {
      const alertIds = await alertQueries.cancelAlerts(transaction, { userId });
      await discardUnsentNotifications(transaction, alertIds);
    },
  };
}

import { isEqual } from 'lodash-es';
import { ApiError } from '../../errors.js';
import { addDuration } from '../../utils/seoulTime.js';

export const REMINDER_LEAD_HOURS = 24;

export function assertOpeningIsUpcoming(opensAt, currentTime) {
  if (opensAt === null) throw new ApiError('opening_date_unknown');
  if (opensAt <= currentTime) {
    throw new ApiError('opening_date_passed', `reservationOpensAt was ${opensAt.toISOString()}`);
  }
}

/**
 * Returns 'opening', 'opening_reminder' or null for an active opening alert. `opensAt` is the
 * campsite's present reservationOpensAt, so both events follow a change to it.
 */
export function getDueOpeningEvent({ opensAt, notifiedOpensAt, createdAt }, currentTime) {
  if (currentTime >= opensAt) return 'opening';
  const reminderTime = addDuration(opensAt, { hours: -REMINDER_LEAD_HOURS });
  const isReminderDue = createdAt <= reminderTime && reminderTime <= currentTime;
  return isReminderDue && !isEqual(notifiedOpensAt, opensAt) ? 'opening_reminder' : null;
}

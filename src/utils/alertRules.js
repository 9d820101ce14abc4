import range from 'lodash/range';
import { getSeoulDate, getSeoulHour } from './seoulTime';

export const MAX_ACTIVE_ALERT_COUNT = 10;
export const MAX_NIGHT_COUNT = 7;
const MAX_CHECK_IN_LEAD_DAYS = 180;
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 7;
const REMINDER_LEAD_MS = 24 * 60 * 60_000;
/** Three poll cycles. */
const MAX_CHECK_AGE_MS = 15 * 60_000;
const DAYS_PER_WEEK = 7;
const FRIDAY = 5;
const SATURDAY = 6;

/** A YYYY-MM-DD date parses as UTC. */
const getWeekday = (date) => new Date(date).getUTCDay();

export function countActiveAlerts(alerts) {
  return alerts.filter((alert) => alert.countsTowardLimit).length;
}

export function getCheckInRange(currentTime) {
  return {
    minDate: getSeoulDate(currentTime),
    maxDate: getSeoulDate(currentTime, MAX_CHECK_IN_LEAD_DAYS),
  };
}

/** Returns the first Saturday after `date`. */
export function getNextSaturday(date) {
  return getSeoulDate(date, SATURDAY - getWeekday(date) || DAYS_PER_WEEK);
}

export function isWeekendCheckIn(checkIn) {
  return [FRIDAY, SATURDAY].includes(getWeekday(checkIn));
}

/** Returns `checkIn` and the same weekday of the next `repeatCount` weeks. */
export function listWeeklyCheckIns(checkIn, repeatCount) {
  return range(repeatCount + 1).map((index) => getSeoulDate(checkIn, index * DAYS_PER_WEEK));
}

/** Returns how many weekly repeats fit, beside the first alert, in the limit and before maxDate. */
export function getMaxRepeatCount(checkIn, maxDate, activeAlertCount) {
  const remainingCount = Math.max(MAX_ACTIVE_ALERT_COUNT - activeAlertCount - 1, 0);
  const repeatDates = listWeeklyCheckIns(checkIn, remainingCount).slice(1);
  return repeatDates.filter((date) => date <= maxDate).length;
}

export function isNightTime(time) {
  const hour = getSeoulHour(time);
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** Returns the time of the reminder before `opensAt`, or null when that time has passed. */
export function getReminderTime(opensAt, currentTime) {
  const reminderTime = new Date(Date.parse(opensAt) - REMINDER_LEAD_MS);
  return reminderTime >= currentTime ? reminderTime : null;
}

/** Returns 'unknown', 'upcoming' or 'passed'. */
export function getOpeningPhase(opensAt, currentTime) {
  if (!opensAt) return 'unknown';
  return new Date(opensAt) > currentTime ? 'upcoming' : 'passed';
}

/** Reports whether the source has given no usable answer about the alert for three poll cycles. */
export function isCheckOverdue({ lastCheckedAt, createdAt }, time) {
  return time - Date.parse(lastCheckedAt ?? createdAt) > MAX_CHECK_AGE_MS;
}

/** Returns the sort key that puts the nearest stay or opening first. */
export function getAlertDate({ checkIn, campsite }) {
  return checkIn ?? campsite.reservationOpensAt;
}

import { DateTime } from 'luxon';

/** Korea has no daylight saving time, and an IANA zone costs an Intl call per conversion. */
export const SEOUL_TIME_ZONE = 'UTC+9';
export const DAY_MS = 24 * 60 * 60 * 1000;

export function toSeoulDateTime(time) {
  return DateTime.fromJSDate(time, { zone: SEOUL_TIME_ZONE });
}

/** Returns the calendar date of `time` in Seoul, as YYYY-MM-DD. */
export function getSeoulDate(time) {
  return toSeoulDateTime(time).toISODate();
}

/** @param {import('luxon').DurationLike} duration Negative values subtract. */
export function addDuration(time, duration) {
  return DateTime.fromJSDate(time, { zone: 'utc' }).plus(duration).toJSDate();
}

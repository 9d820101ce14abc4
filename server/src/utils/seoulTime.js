import { DateTime } from 'luxon';

export const SEOUL_TIME_ZONE = 'Asia/Seoul';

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

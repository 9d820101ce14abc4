import { addHours } from 'date-fns/addHours';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../locales/i18n';

// `time` below is a Date, epoch milliseconds, an ISO 8601 instant or a YYYY-MM-DD date.

/** Korea has no daylight saving time. */
const SEOUL_UTC_OFFSET_HOURS = 9;
const MAX_RELATIVE_DAY_COUNT = 7;
const DATE_LOCALES = { en: enUS, ko };

/** Returns Seoul's wall clock as YYYY-MM-DDTHH:mm, whatever the phone's time zone. */
function toSeoulWallClock(time, dayOffset = 0) {
  return addHours(time, SEOUL_UTC_OFFSET_HOURS + 24 * dayOffset)
    .toISOString()
    .slice(0, 16);
}

/** Returns the calendar date of `time` in Seoul, `dayOffset` days later, as YYYY-MM-DD. */
export function getSeoulDate(time, dayOffset) {
  return toSeoulWallClock(time, dayOffset).split('T')[0];
}

export function getSeoulHour(time) {
  return addHours(time, SEOUL_UTC_OFFSET_HOURS).getUTCHours();
}

/** @param {string} formatName A key of `common.dateFormats`, whose values are date-fns patterns. */
export function formatSeoulTime(time, formatName) {
  const [date, clockTime] = toSeoulWallClock(time).split('T');
  const pattern = i18n.t(`common.dateFormats.${formatName}`, { clockTime });
  return format(parseISO(date), pattern, { locale: DATE_LOCALES[i18n.language] });
}

/** Returns "Today" or "Yesterday" where they apply, else `time` in the format `formatName`. */
export function formatDayName(time, currentTime, formatName) {
  const date = getSeoulDate(time);
  if (date === getSeoulDate(currentTime)) return i18n.t('common.today');
  if (date === getSeoulDate(currentTime, -1)) return i18n.t('common.yesterday');
  return formatSeoulTime(time, formatName);
}

/** Returns "09:05" for a time today, else "13 May, 09:05". */
export function formatTimestamp(time, currentTime) {
  const isToday = getSeoulDate(time) === getSeoulDate(currentTime);
  return formatSeoulTime(time, isToday ? 'time' : 'dayMonthTime');
}

/** Returns "just now", "3 min ago", "2 h ago" or "5 d ago", and the date after a week. */
export function formatElapsedTime(time, currentTime) {
  const minuteCount = differenceInMinutes(currentTime, time);
  const hourCount = Math.floor(minuteCount / minutesInHour);
  const dayCount = Math.floor(minuteCount / minutesInDay);
  if (minuteCount < 1) return i18n.t('common.elapsed.now');
  if (hourCount < 1) return i18n.t('common.elapsed.minutes', { minuteCount });
  if (dayCount < 1) return i18n.t('common.elapsed.hours', { hourCount });
  if (dayCount < MAX_RELATIVE_DAY_COUNT) return i18n.t('common.elapsed.days', { dayCount });
  return formatSeoulTime(time, 'dayMonthYear');
}

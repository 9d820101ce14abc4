import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { i18n } from '../locales/i18n';
import { getOpeningPhase } from './alertRules';
import { joinLabels } from './labels';
import { formatElapsedTime, formatSeoulTime, getSeoulDate } from './seoulTime';

function formatStayRange({ checkIn, nights }, dayFormatName, dateFormatName) {
  const checkOut = getSeoulDate(checkIn, nights);
  const isOneMonth = checkIn.slice(0, 7) === checkOut.slice(0, 7);
  return i18n.t(isOneMonth ? 'alerts.stay.oneMonth' : 'alerts.stay.twoMonths', {
    checkInDay: formatSeoulTime(checkIn, dayFormatName),
    checkInDate: formatSeoulTime(checkIn, dateFormatName),
    checkOutDay: formatSeoulTime(checkOut, dayFormatName),
    checkOutDate: formatSeoulTime(checkOut, dateFormatName),
  });
}

/** Returns "Sat 22 – Mon 24 May". */
export function formatStayDates(stay) {
  return formatStayRange(stay, 'weekdayDay', 'weekdayDayMonth');
}

/** Returns "22 – 24 May · Deck A". */
export function formatStay(stay) {
  const zoneName = stay.zone ?? i18n.t('alerts.anyZone');
  return joinLabels([formatStayRange(stay, 'day', 'dayMonth'), zoneName]);
}

export function formatOpening(opensAt, currentTime) {
  const phase = getOpeningPhase(opensAt, currentTime);
  if (phase === 'unknown') return i18n.t('errors.opening_date_unknown');
  return i18n.t(`alerts.opening.${phase}`, { time: formatSeoulTime(opensAt, 'dayMonthTime') });
}

/** Returns "3 days", "5 h 20 min" or "12 min". */
export function formatCountdown(time, currentTime) {
  const minuteCount = differenceInMinutes(time, currentTime, { roundingMethod: 'ceil' });
  if (minuteCount >= minutesInDay) {
    return i18n.t('alerts.countdown.days', { count: Math.round(minuteCount / minutesInDay) });
  }
  const hourCount = Math.floor(minuteCount / minutesInHour);
  return i18n.t(hourCount > 0 ? 'alerts.countdown.hours' : 'alerts.countdown.minutes', {
    hourCount,
    minuteCount: minuteCount % minutesInHour,
  });
}

/** Returns what the alert is for: its stay, in the zone of its vacancy if it has one, or the opening. */
export function formatAlertSubject(alert, currentTime) {
  if (alert.kind === 'vacancy') {
    const zone = alert.status === 'triggered' ? (alert.freeZone ?? alert.zone) : alert.zone;
    return formatStay({ ...alert, zone });
  }
  if (alert.triggeredAt === null)
    return formatOpening(alert.campsite.reservationOpensAt, currentTime);
  // The campsite may already have the date of its next opening.
  return i18n.t('alerts.opening.passed', {
    time: formatSeoulTime(alert.triggeredAt, 'dayMonthTime'),
  });
}

/** Returns the result and the time of a vacancy alert's last successful check. */
export function formatLastCheck({ status, freeCount, lastCheckedAt }, currentTime) {
  if (lastCheckedAt === null) return i18n.t('alerts.check.never');
  const time = formatElapsedTime(lastCheckedAt, currentTime);
  if (freeCount > 0) return i18n.t('alerts.check.free', { count: freeCount, time });
  return i18n.t(status === 'triggered' ? 'alerts.check.taken' : 'alerts.check.full', { time });
}

import { addDuration, toSeoulDateTime } from '../../utils/seoulTime.js';
import { POLL_INTERVAL_MS } from './vacancyRules.js';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 7;
const MAX_DAILY_PUSH_COUNT = 3;
const RETRY_DELAYS = [{ seconds: 30 }, { minutes: 2 }];
const MAX_VACANCY_AGE_MS = 3 * POLL_INTERVAL_MS;

/** Returns the next 07:00 when `time` is from 22:00 up to 07:00 in Seoul, else null. */
export function getNightEndTime(time) {
  const dateTime = toSeoulDateTime(time);
  if (dateTime.hour >= NIGHT_END_HOUR && dateTime.hour < NIGHT_START_HOUR) return null;
  const days = dateTime.hour >= NIGHT_START_HOUR ? 1 : 0;
  return dateTime.startOf('day').plus({ days, hours: NIGHT_END_HOUR }).toJSDate();
}

/**
 * Returns the change that keeps a due push from being sent, `{ status, sendAt? }`, or null when it
 * is sent now. A deferred vacancy push waits for the first successful check after its sendAt.
 */
export function getDeliveryRestriction(notification, currentTime) {
  const isVacancy = notification.kind === 'vacancy';
  const isKindOn = isVacancy ? notification.vacancyAlertsOn : notification.openingAlertsOn;
  if (!isKindOn || notification.pushTokens.length === 0) return { status: 'discarded' };

  const nightEndTime = notification.nightAlertsOn ? null : getNightEndTime(currentTime);
  if (nightEndTime) return { status: 'deferred', sendAt: nightEndTime };

  if (notification.dailyPushCount >= MAX_DAILY_PUSH_COUNT) return { status: 'discarded' };
  if (isVacancy && notification.freeCount === 0) return { status: 'discarded' };
  if (isVacancy && currentTime - notification.lastCheckedAt > MAX_VACANCY_AGE_MS) {
    return { status: 'deferred', sendAt: currentTime };
  }
  return null;
}

/** Returns the change to a push after its `failureCount`th failed attempt. */
export function getRetrySchedule(failureCount, currentTime) {
  const retryDelay = RETRY_DELAYS[failureCount - 1];
  return retryDelay
    ? { status: 'pending', sendAt: addDuration(currentTime, retryDelay), failureCount }
    : { status: 'failed', failureCount };
}

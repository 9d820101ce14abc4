import { maxBy } from 'lodash-es';
import { listStayDates } from '../availability/availabilityRules.js';

const MINUTE_MS = 60_000;
const REACTIVATION_DELAY_MINUTES = 30;
export const POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns the bounds of the poll cycle that contains `time`. Cycles start at :00, :05 and so on. */
export function getPollCycle(time) {
  const startTimeMs = time - (time % POLL_INTERVAL_MS);
  return { startTime: new Date(startTimeMs), endTime: new Date(startTimeMs + POLL_INTERVAL_MS) };
}

/** Returns a Map from zone to a Map from date to freeCount. Unknown nights have no entry. */
export function indexAvailability(availability) {
  const freeCountsByZone = new Map();
  for (const { date, zone, freeCount } of availability) {
    if (freeCount === null) continue;
    if (!freeCountsByZone.has(zone)) freeCountsByZone.set(zone, new Map());
    freeCountsByZone.get(zone).set(date, freeCount);
  }
  return freeCountsByZone;
}

/** Returns the lowest freeCount across stayDates, or null when any of those nights is unknown. */
function getStayFreeCount(freeCountByDate, stayDates) {
  if (!stayDates.every((date) => freeCountByDate.has(date))) return null;
  return Math.min(...stayDates.map((date) => freeCountByDate.get(date)));
}

/**
 * Returns `{ freeCount, freeZone }` for the single zone with the most pitches free on every night
 * of the alert's stay, `freeCount: 0` when the stay is full, or null when it is unknown.
 */
export function getStayAvailability(alert, freeCountsByZone) {
  const stayDates = listStayDates(alert);
  const knownZones = [...freeCountsByZone]
    .filter(([zone]) => alert.zone === null || alert.zone === zone)
    .map(([zone, counts]) => ({ zone, freeCount: getStayFreeCount(counts, stayDates) }))
    .filter(({ freeCount }) => freeCount !== null);
  if (knownZones.length === 0) return null;

  const bestZone = maxBy(knownZones, 'freeCount');
  if (bestZone.freeCount > 0) return { freeCount: bestZone.freeCount, freeZone: bestZone.zone };

  // The other zones being full does not show that the last vacancy was taken.
  const isLastFreeZoneUnknown =
    alert.freeZone && !knownZones.some(({ zone }) => zone === alert.freeZone);
  return isLastFreeZoneUnknown ? null : { freeCount: 0, freeZone: null };
}

/** Returns the state of a new alert. A stay that is unknown counts as full. */
export function getBaseline(stayAvailability, currentTime) {
  if (stayAvailability === null) return { hasSeenFull: true };
  const hasSeenFull = stayAvailability.freeCount === 0;
  return { ...stayAvailability, hasSeenFull, lastCheckedAt: currentTime };
}

/** Compares whole minutes, so a trigger at 10:00:07 can reactivate in the poll at 10:30:02. */
function hasReactivationDelayElapsed(triggeredAt, currentTime) {
  const minuteCount = Math.floor(currentTime / MINUTE_MS) - Math.floor(triggeredAt / MINUTE_MS);
  return minuteCount >= REACTIVATION_DELAY_MINUTES;
}

/** Returns the alert's `{ status, hasSeenFull }` after a poll, and whether that poll triggers it. */
export function getVacancyTransition(alert, freeCount, currentTime) {
  const hasSeenFull = alert.hasSeenFull || freeCount === 0;
  const canTrigger =
    hasSeenFull &&
    (alert.status === 'active' || hasReactivationDelayElapsed(alert.triggeredAt, currentTime));

  if (!canTrigger) return { status: alert.status, hasSeenFull, isNewVacancy: false };
  if (freeCount === 0) return { status: 'active', hasSeenFull, isNewVacancy: false };
  return { status: 'triggered', hasSeenFull: false, isNewVacancy: true };
}

import { ApiError } from '../../errors.js';
import { addDuration, getSeoulDate } from '../../utils/seoulTime.js';
import { addDays, MAX_CHECK_IN_LEAD_DAYS } from '../availability/availabilityRules.js';

const MAX_ACTIVE_ALERT_COUNT = 10;
const OPENED_ALERT_LIFETIME_HOURS = 24;
const IDENTITY_FIELDS = ['campsiteId', 'kind', 'checkIn', 'nights', 'zone'];

export function isSameAlert(alert, otherAlert) {
  return IDENTITY_FIELDS.every((field) => alert[field] === otherAlert[field]);
}

/**
 * A triggered alert counts while it can reactivate: a vacancy alert always, and an opening alert
 * until its push is sent, because reservationOpensAt can still move.
 */
export function countsTowardLimit({ kind, status, unsentNotificationId }) {
  const canReactivate = kind === 'vacancy' || Boolean(unsentNotificationId);
  return status === 'active' || (status === 'triggered' && canReactivate);
}

export function assertWithinAlertLimit(alertCount) {
  if (alertCount > MAX_ACTIVE_ALERT_COUNT) {
    throw new ApiError(
      'alert_limit_reached',
      `A user can have ${MAX_ACTIVE_ALERT_COUNT} active alerts, and would have ${alertCount}`,
    );
  }
}

export function assertCheckInInRange(checkIn, currentTime) {
  const firstDate = getSeoulDate(currentTime);
  const lastDate = addDays(firstDate, MAX_CHECK_IN_LEAD_DAYS);
  if (checkIn < firstDate || checkIn > lastDate) {
    throw new ApiError(
      'check_in_out_of_range',
      `checkIn must be between ${firstDate} and ${lastDate}, received ${checkIn}`,
    );
  }
}

/** An empty `zones` means that the source has named none yet, so no zone can be refused. */
export function assertZoneExists(zone, zones) {
  if (zone !== null && zones.length > 0 && !zones.includes(zone)) {
    throw new ApiError('zone_unknown', `zone must be one of ${zones.join(', ')}, received ${zone}`);
  }
}

/** A vacancy alert expires after its check-in day, and an opening alert a day after it triggers. */
export function getExpiryThresholds(currentTime) {
  return {
    checkInBefore: getSeoulDate(currentTime),
    openedBefore: addDuration(currentTime, { hours: -OPENED_ALERT_LIFETIME_HOURS }),
  };
}

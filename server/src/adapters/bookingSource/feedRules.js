import { groupBy, sumBy } from 'lodash-es';

/** A fully booked feed can return a valid calendar without events for about an hour. */
const MIN_EMPTY_DURATION_MS = 2 * 60 * 60 * 1000;

export function isEmptyCalendarConfirmed(emptySince, currentTime) {
  return currentTime - emptySince >= MIN_EMPTY_DURATION_MS;
}

function isNightOccupied(bookings, date) {
  return bookings.some(
    ({ checkIn, checkOut, isCancelled }) => !isCancelled && checkIn <= date && date < checkOut,
  );
}

export function createPitchAvailability(zone, dates, bookings) {
  return dates.map((date) => ({ date, zone, freeCount: isNightOccupied(bookings, date) ? 0 : 1 }));
}

export function createUnknownAvailability(zone, dates) {
  return dates.map((date) => ({ date, zone, freeCount: null }));
}

/** Adds up the pitches of each zone and night. With none free and any unknown, the sum is unknown. */
export function mergeAvailability(availability) {
  const groups = groupBy(availability, ({ date, zone }) => `${date} ${zone}`);
  return Object.values(groups).map((nights) => {
    const freeCount = sumBy(nights, (night) => night.freeCount ?? 0);
    const isUnknown = freeCount === 0 && nights.some((night) => night.freeCount === null);
    return { ...nights[0], freeCount: isUnknown ? null : freeCount };
  });
}

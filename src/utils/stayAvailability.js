import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import range from 'lodash/range';
import { getSeoulDate } from './seoulTime';

// `availability` below is the `{ date, zone, freeCount }[]` of an AvailabilityCalendar.

const listFreeCounts = (availability) => availability.map((night) => night.freeCount);

function filterByZone(availability, zone) {
  return availability.filter((night) => zone === null || night.zone === zone);
}

/** Returns 'free' or 'full' for each known date, in `zone` or, when it is null, in any zone. */
export function getNightStatusByDate(availability, zone) {
  return mapValues(groupBy(filterByZone(availability, zone), 'date'), (nights) =>
    max(listFreeCounts(nights)) > 0 ? 'free' : 'full',
  );
}

/** Returns the most pitches that one zone has free on every night, or null when none is known. */
export function getStayFreeCount(availability, { checkIn, nights, zone }) {
  const stayDates = range(nights).map((dayOffset) => getSeoulDate(checkIn, dayOffset));
  const stayNights = filterByZone(availability, zone).filter(({ date }) =>
    stayDates.includes(date),
  );
  const freeCounts = Object.values(groupBy(stayNights, 'zone'))
    .filter((zoneNights) => zoneNights.length === nights)
    .map((zoneNights) => Math.min(...listFreeCounts(zoneNights)));
  return max(freeCounts) ?? null;
}

import { toSeoulDateTime } from '../../src/utils/seoulTime.js';
import { FEATURED_CAMPSITES } from './featuredCampsites.js';
import { REGIONAL_CAMPSITES } from './regionalCampsites.js';

const OPENING_HOUR = 10;

/** Converts the day counts of a seed record to dates from `seedTime`. */
function resolveDates({ openingDayOffset, closureDayCount, ...fields }, seedTime) {
  const seedDay = toSeoulDateTime(seedTime).startOf('day');
  return {
    ...fields,
    reservationOpensAt:
      openingDayOffset && seedDay.plus({ days: openingDayOffset, hours: OPENING_HOUR }).toJSDate(),
    closedUntil: closureDayCount && seedDay.plus({ days: closureDayCount }).toISODate(),
  };
}

/** Returns the created campsites. Their ids are fixed, so links to them survive a new seed. */
export function seedCampsites({ database, clock, campsiteService }) {
  return database.transaction(async (transaction) => {
    const campsites = [];
    for (const record of [...FEATURED_CAMPSITES, ...REGIONAL_CAMPSITES]) {
      const id = `00000000-0000-4000-8000-${String(campsites.length + 1).padStart(12, '0')}`;
      const fields = resolveDates(record, clock.getCurrentTime());
      campsites.push(await campsiteService.createCampsite(transaction, { id, ...fields }));
    }
    return campsites;
  });
}

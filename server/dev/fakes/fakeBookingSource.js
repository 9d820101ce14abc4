import { union } from 'lodash-es';

const DEFAULT_ZONES = ['Deck A', 'Deck B', 'Lawn'];

/** Supports every campsite with a reservationUrl. A night that has not been set is full. */
export function createFakeBookingSource({ database }) {
  const zonesByCampsiteId = new Map();
  const freeCountsByKey = new Map();
  const getZones = (campsiteId) => zonesByCampsiteId.get(campsiteId) ?? DEFAULT_ZONES;
  const createKey = (campsiteId, date, zone) => `${campsiteId} ${date} ${zone}`;

  return {
    async supportsCampsite(campsiteId) {
      const row = await database('campsites').where({ id: campsiteId }).first('reservationUrl');
      return Boolean(row?.reservationUrl);
    },

    async getAvailability(campsiteId, dates) {
      return dates.flatMap((date) =>
        getZones(campsiteId).map((zone) => ({
          date,
          zone,
          freeCount: freeCountsByKey.get(createKey(campsiteId, date, zone)) ?? 0,
        })),
      );
    },

    setFreeCount({ campsiteId, date, zone, freeCount }) {
      zonesByCampsiteId.set(campsiteId, union(getZones(campsiteId), [zone]));
      freeCountsByKey.set(createKey(campsiteId, date, zone), freeCount);
    },
  };
}

import { randomUUID } from 'node:crypto';
import { createTestCampsite } from './factories';
import { createPage, mockServer } from './mockServer';

export function createTestAlert({ campsite = createTestCampsite(), ...fields } = {}) {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    campsiteId: campsite.id,
    campsite,
    kind: 'vacancy',
    checkIn: '2027-05-22',
    nights: 2,
    zone: null,
    status: 'active',
    countsTowardLimit: true,
    freeCount: 0,
    freeZone: null,
    lastCheckedAt: '2027-05-14T09:58:00+09:00',
    triggeredAt: null,
    lastNotifiedAt: null,
    createdAt: '2027-05-10T00:00:00.000Z',
    ...fields,
  };
}

export function createTestOpeningAlert(campsite) {
  const vacancyFields = { checkIn: null, nights: null, freeCount: null, lastCheckedAt: null };
  return createTestAlert({ campsite, kind: 'opening', ...vacancyFields });
}

export function mockAlerts(alerts) {
  mockServer.onGet('/alerts').reply(200, createPage(alerts));
}

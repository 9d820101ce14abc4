import { map } from 'lodash-es';
import { expect, test } from 'vitest';
import {
  createMemberWithDevice,
  createOpeningAlert,
  listInboxItems,
  listSentPushes,
  parseSeoulTime,
  postOpeningAlert,
  processDueAlertsAt,
  reloadAlert,
} from '../support/alertFactories.js';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { createTestMember } from '../support/userFactories.js';

setUpTestServer();

const listPushBodies = () => map(listSentPushes(), 'body');

function changeOpeningTime({ campsiteId }, seoulTime) {
  return testServer.campsiteService.editCampsite(testServer.database, campsiteId, {
    reservationOpensAt: seoulTime && parseSeoulTime(seoulTime),
  });
}

test('reminds once, 24 hours before, and stays active', async () => {
  const alert = await createOpeningAlert({ opensAt: '2027-06-01T10:00' });
  await processDueAlertsAt('2027-05-31T09:59');
  expect(listPushBodies()).toEqual([]);

  await processDueAlertsAt('2027-05-31T10:00');
  await processDueAlertsAt('2027-05-31T10:01');

  expect(listPushBodies()).toEqual(['Booking opens tomorrow at 10:00.']);
  expect(await reloadAlert(alert)).toMatchObject({ status: 'active' });
});

test('pushes again and triggers at reservationOpensAt', async () => {
  const alert = await createOpeningAlert({ opensAt: '2027-06-01T10:00' });
  await processDueAlertsAt('2027-05-31T10:00');

  await processDueAlertsAt('2027-06-01T10:00');
  await processDueAlertsAt('2027-06-01T10:01');

  expect(listSentPushes()).toHaveLength(2);
  expect(await reloadAlert(alert)).toMatchObject({ status: 'triggered' });
});

test('sends only the second push for an alert created less than 24 hours before', async () => {
  await createOpeningAlert({ opensAt: '2027-05-15T09:00' });

  await processDueAlertsAt('2027-05-14T10:01');
  await processDueAlertsAt('2027-05-15T09:00');

  expect(listPushBodies()).toEqual(['Booking just opened. Reserve now.']);
});

test('sends one push when two workers run at once', async () => {
  await createOpeningAlert({ opensAt: '2027-06-01T10:00' });

  await Promise.all([
    processDueAlertsAt('2027-05-31T10:00'),
    processDueAlertsAt('2027-05-31T10:00'),
  ]);

  expect(listSentPushes()).toHaveLength(1);
});

test('follows a postponed opening with a new reminder', async () => {
  const alert = await createOpeningAlert({ opensAt: '2027-06-01T10:00' });
  await processDueAlertsAt('2027-05-31T10:00');

  await changeOpeningTime(alert, '2027-06-03T14:00');
  await processDueAlertsAt('2027-06-01T10:00');
  await processDueAlertsAt('2027-06-02T14:00');

  expect(listPushBodies()).toEqual([
    'Booking opens tomorrow at 10:00.',
    'Booking opens tomorrow at 14:00.',
  ]);
});

test('discards a deferred reminder when reservationOpensAt is cleared', async () => {
  const alert = await createOpeningAlert({ opensAt: '2027-06-01T23:00' });
  await processDueAlertsAt('2027-05-31T23:00');

  await changeOpeningTime(alert, null);
  await processDueAlertsAt('2027-06-02T07:00');

  expect(listPushBodies()).toEqual([]);
  expect(await reloadAlert(alert)).toMatchObject({ status: 'active' });
});

test('moves a deferred opening push to the corrected time', async () => {
  const alert = await createOpeningAlert({ opensAt: '2027-05-14T23:00' });
  await processDueAlertsAt('2027-05-14T23:00');

  await changeOpeningTime(alert, '2027-05-20T11:00');
  await processDueAlertsAt('2027-05-15T07:00');
  await processDueAlertsAt('2027-05-20T11:00');

  expect(listPushBodies()).toEqual(['Booking just opened. Reserve now.']);
});

test('words the deferred pushes of a night opening for 07:00', async () => {
  await createOpeningAlert({ opensAt: '2027-06-01T23:00' });

  await processDueAlertsAt('2027-05-31T23:00');
  await processDueAlertsAt('2027-06-01T07:00');
  await processDueAlertsAt('2027-06-01T23:00');
  await processDueAlertsAt('2027-06-02T07:00');

  expect(listPushBodies()).toEqual([
    'Booking opens today at 23:00.',
    'Booking opened yesterday at 23:00.',
  ]);
});

test('fills the inbox without a push when openingAlertsOn is false', async () => {
  const member = await createMemberWithDevice({ openingAlertsOn: false });
  await createOpeningAlert({ member, opensAt: '2027-06-01T10:00' });

  await processDueAlertsAt('2027-05-31T10:00');
  await processDueAlertsAt('2027-06-01T10:00');

  expect(listPushBodies()).toEqual([]);
  expect(map(await listInboxItems(member), 'kind')).toEqual(['opening', 'opening_reminder']);
});

test('expires a day after it triggers', async () => {
  const alert = await createOpeningAlert({ opensAt: '2027-06-01T10:00' });
  await processDueAlertsAt('2027-06-01T10:00');

  await processDueAlertsAt('2027-06-02T10:01');

  expect(await reloadAlert(alert)).toMatchObject({ status: 'expired' });
});

test.each([
  ['opening_date_unknown', null],
  ['opening_date_passed', parseSeoulTime('2027-05-14T10:00')],
])('returns %s when reservationOpensAt is %j', async (expectedCode, reservationOpensAt) => {
  const campsite = await createTestCampsite({ reservationOpensAt });

  const response = await postOpeningAlert(await createTestMember(), campsite);

  expect(response.body.code).toBe(expectedCode);
});

import { expect, test, vi } from 'vitest';
import {
  createMemberWithDevice,
  createVacancyAlert,
  listSentPushes,
  pollAt,
  pollTimeline,
  processDueAlertsAt,
  reloadAlert,
} from '../support/alertFactories.js';
import { requestAs, setUpTestServer, startTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function createAlertWithDeferredPush(fields) {
  const alert = await createVacancyAlert(fields);
  await pollTimeline(alert, { '2027-05-14T23:00': 2 });
  return alert;
}

function listNotificationStatuses() {
  return testServer.database('notifications').pluck('status');
}

test.each([
  ['2027-05-14T21:59:59', 1],
  ['2027-05-14T22:00:00', 0],
  ['2027-05-15T06:59:59', 0],
  ['2027-05-15T07:00:00', 1],
])('a vacancy at %s sends %i pushes at once', async (seoulTime, expectedPushCount) => {
  await pollTimeline(await createVacancyAlert(), { [seoulTime]: 1 });

  expect(listSentPushes()).toHaveLength(expectedPushCount);
});

test('sends at night when nightAlertsOn is true', async () => {
  const member = await createMemberWithDevice({ nightAlertsOn: true });

  await pollTimeline(await createVacancyAlert({ member }), { '2027-05-14T23:00': 1 });

  expect(listSentPushes()).toHaveLength(1);
});

test('shows the trigger while its push is deferred', async () => {
  const alert = await createAlertWithDeferredPush();

  expect(await reloadAlert(alert)).toMatchObject({ status: 'triggered', lastNotifiedAt: null });
});

test('sends one push at 07:00, with the count of 07:00, after several night triggers', async () => {
  const alert = await createAlertWithDeferredPush();

  await pollTimeline(alert, {
    '2027-05-15T01:00': 0,
    '2027-05-15T02:00': 3,
    '2027-05-15T07:00': 1,
  });

  expect(listSentPushes()).toMatchObject([{ body: expect.stringContaining('1 spot free') }]);
});

test('discards the push and reactivates the alert when the stay is full at 07:00', async () => {
  const alert = await createVacancyAlert();

  await pollTimeline(alert, { '2027-05-15T06:55': 1, '2027-05-15T07:00': 0 });

  expect(listSentPushes()).toHaveLength(0);
  expect(await reloadAlert(alert)).toMatchObject({ status: 'active' });
});

test('does not send a deferred vacancy push before the re-check', async () => {
  await createAlertWithDeferredPush();

  await processDueAlertsAt('2027-05-15T07:00');

  expect(listSentPushes()).toHaveLength(0);
});

test('keeps the push for the next cycle when the source fails at 07:00', async () => {
  await createAlertWithDeferredPush();
  vi.spyOn(testServer.bookingSource, 'getAvailability').mockRejectedValueOnce(new Error('503'));
  await pollAt('2027-05-15T07:00');
  expect(listSentPushes()).toHaveLength(0);

  await pollAt('2027-05-15T07:05');

  expect(listSentPushes()).toHaveLength(1);
});

test('keeps a deferred push across a restart', async () => {
  await createAlertWithDeferredPush();

  await pollAt('2027-05-15T07:00', await startTestServer());

  expect(listSentPushes()).toHaveLength(1);
});

test('does not count discarded pushes toward the daily limit', async () => {
  const alert = await createVacancyAlert();
  for (const hour of ['01', '02', '03']) {
    await pollTimeline(alert, { [`2027-05-15T${hour}:00`]: 1, [`2027-05-15T${hour}:30`]: 0 });
  }

  await pollTimeline(alert, { '2027-05-15T07:00': 0, '2027-05-15T08:00': 1 });

  expect(listSentPushes()).toHaveLength(1);
});

test('discards a deferred push when its alert expires', async () => {
  await createAlertWithDeferredPush({ checkIn: '2027-05-14' });

  await processDueAlertsAt('2027-05-15T00:00');

  expect(await listNotificationStatuses()).toEqual(['discarded']);
});

test('discards a deferred push when its alert is cancelled', async () => {
  const alert = await createAlertWithDeferredPush();

  await requestAs(alert.member).delete(`/alerts/${alert.id}`);

  expect(await listNotificationStatuses()).toEqual(['discarded']);
});

test('discards a deferred push when the account is deleted', async () => {
  const alert = await createAlertWithDeferredPush();

  await requestAs(alert.member).delete('/me').expect(204);

  expect(await listNotificationStatuses()).toEqual(['discarded']);
});

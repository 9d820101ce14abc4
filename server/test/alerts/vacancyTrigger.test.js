import { expect, test, vi } from 'vitest';
import {
  CHECK_IN,
  createVacancyAlert,
  listInboxItems,
  listSentPushes,
  parseSeoulTime,
  pollAt,
  pollTimeline,
  reloadAlert,
  setFreeCounts,
} from '../support/alertFactories.js';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { setUpTestServer, startTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const spyOnSource = () => vi.spyOn(testServer.bookingSource, 'getAvailability');

const THREE_VACANCIES = {
  '2027-05-14T10:00': 1,
  '2027-05-14T10:30': 0,
  '2027-05-14T11:00': 1,
  '2027-05-14T11:30': 0,
  '2027-05-14T12:00': 1,
  '2027-05-14T12:30': 0,
};

test('triggers when two nights go from [2, 0] to [2, 1]', async () => {
  const alert = await createVacancyAlert({ nights: 2 });
  setFreeCounts(alert, [2, 0]);
  await pollAt('2027-05-14T10:05');
  expect(listSentPushes()).toHaveLength(0);

  setFreeCounts(alert, [2, 1]);
  await pollAt('2027-05-14T10:10');

  expect(listSentPushes()).toHaveLength(1);
  expect(await reloadAlert(alert)).toMatchObject({ status: 'triggered', freeCount: 1 });
});

test('does not trigger when the nights are free in different zones', async () => {
  const alert = await createVacancyAlert({ nights: 2 });
  setFreeCounts(alert, [1, 0], 'Deck A');
  setFreeCounts(alert, [0, 1], 'Deck B');

  await pollAt('2027-05-14T10:05');

  expect(await reloadAlert(alert)).toMatchObject({ status: 'active', freeCount: 0 });
});

test('ignores a vacancy outside the chosen zone', async () => {
  const alert = await createVacancyAlert({ zone: 'Deck B' });
  setFreeCounts(alert, [3], 'Deck A');

  await pollAt('2027-05-14T10:05');

  expect(listSentPushes()).toHaveLength(0);
});

test.each([
  ['omits an unreleased night', async () => [{ date: CHECK_IN, zone: 'Deck A', freeCount: 2 }]],
  ['returns null', async () => null],
  ['returns garbage', async () => [{ date: CHECK_IN, zone: 'Deck A', freeCount: 'many' }]],
  ['refuses', () => Promise.reject(new Error('403'))],
  ['times out', () => new Promise(() => {})],
])('leaves the alert unchanged when the source %s', async (_description, getAvailability) => {
  const server = await startTestServer({ sourceTimeoutMs: 20 });
  const { member, ...alert } = await createVacancyAlert({ nights: 2 });
  spyOnSource().mockImplementation(getAvailability);

  await pollAt('2027-05-14T10:05', server);

  expect(await reloadAlert({ ...alert, member })).toEqual(alert);
});

test('checks the other campsites after a null response', async () => {
  setFreeCounts(await createVacancyAlert(), [1]);
  setFreeCounts(await createVacancyAlert(), [1]);
  spyOnSource().mockResolvedValueOnce(null);

  await pollAt('2027-05-14T10:05');

  expect(listSentPushes()).toHaveLength(1);
});

test('reports the last successful check while the source fails for an hour', async () => {
  const alert = await createVacancyAlert();
  await pollAt('2027-05-14T10:05');
  spyOnSource().mockResolvedValue([]);

  await pollAt('2027-05-14T11:05');

  const { lastCheckedAt } = await reloadAlert(alert);
  expect(new Date(lastCheckedAt)).toEqual(parseSeoulTime('2027-05-14T10:05'));
});

test('waits for a stay that was free at setup to be full and then free', async () => {
  const campsite = await createTestCampsite();
  setFreeCounts({ campsiteId: campsite.id, checkIn: CHECK_IN }, [2]);
  const alert = await createVacancyAlert({ campsite });
  await pollAt('2027-05-14T10:05');
  expect(listSentPushes()).toHaveLength(0);

  await pollTimeline(alert, { '2027-05-14T10:10': 0, '2027-05-14T10:15': 1 });

  expect(listSentPushes()).toHaveLength(1);
});

test('takes an unreadable baseline as full', async () => {
  spyOnSource().mockRejectedValueOnce(new Error('503'));
  const alert = await createVacancyAlert();

  await pollTimeline(alert, { '2027-05-14T10:05': 2 });

  expect(listSentPushes()).toHaveLength(1);
});

test('sends one push when the stay is free on every poll', async () => {
  const alert = await createVacancyAlert();

  await pollTimeline(alert, {
    '2027-05-14T10:00': 1,
    '2027-05-14T11:00': 2,
    '2027-05-15T10:00': 1,
  });

  expect(listSentPushes()).toHaveLength(1);
});

test('pushes a second vacancy 30 minutes after the first', async () => {
  const alert = await createVacancyAlert();
  await pollTimeline(alert, {
    '2027-05-14T10:00:07': 1,
    '2027-05-14T10:05': 0,
    '2027-05-14T10:20': 1,
    '2027-05-14T10:29:59': 1,
  });
  expect(listSentPushes()).toHaveLength(1);

  await pollAt('2027-05-14T10:30:02');

  expect(listSentPushes()).toHaveLength(2);
});

test.each([
  ['2027-05-14T10:25', 'triggered'],
  ['2027-05-14T10:30', 'active'],
])('at %s, an alert whose 10:00 vacancy was taken is %s', async (seoulTime, expectedStatus) => {
  const alert = await createVacancyAlert();

  await pollTimeline(alert, { '2027-05-14T10:00': 1, [seoulTime]: 0 });

  expect(await reloadAlert(alert)).toMatchObject({ status: expectedStatus });
});

test('updates status and inbox without a fourth push on one day', async () => {
  const alert = await createVacancyAlert();

  await pollTimeline(alert, { ...THREE_VACANCIES, '2027-05-14T21:55': 1 });

  expect(listSentPushes()).toHaveLength(3);
  expect(await listInboxItems(alert.member)).toHaveLength(4);
  expect(await reloadAlert(alert)).toMatchObject({ status: 'triggered' });
});

test('starts a new daily count on the next Seoul date', async () => {
  const alert = await createVacancyAlert();

  await pollTimeline(alert, { ...THREE_VACANCIES, '2027-05-15T07:00': 1 });

  expect(listSentPushes()).toHaveLength(4);
});

test('keeps the daily count across a restart', async () => {
  const alert = await createVacancyAlert();
  await pollTimeline(alert, THREE_VACANCIES);
  setFreeCounts(alert, [1]);

  await pollAt('2027-05-14T13:00', await startTestServer());

  expect(listSentPushes()).toHaveLength(3);
});

test('does not repeat a push after a restart', async () => {
  await pollTimeline(await createVacancyAlert(), { '2027-05-14T10:05': 1 });

  await pollAt('2027-05-14T11:00', await startTestServer());

  expect(listSentPushes()).toHaveLength(1);
});

test('sends one push when two workers check a campsite at once', async () => {
  const alert = await createVacancyAlert();
  const servers = [testServer, await startTestServer()];
  setFreeCounts(alert, [1]);

  await Promise.all(servers.map((server) => server.alertService.checkCampsite(alert.campsiteId)));

  expect(listSentPushes()).toHaveLength(1);
});

test('ignores a slow response that a later check has overtaken', async () => {
  const alert = await createVacancyAlert();
  spyOnSource().mockImplementationOnce(async () => {
    await pollTimeline(alert, { '2027-05-14T10:05:05': 2 });
    return [{ date: CHECK_IN, zone: 'Deck A', freeCount: 0 }];
  });

  await pollAt('2027-05-14T10:05');

  expect(await reloadAlert(alert)).toMatchObject({ freeCount: 2 });
});

test('asks the source once for all alerts of a campsite', async () => {
  const campsite = await createTestCampsite();
  await createVacancyAlert({ campsite, checkIn: '2027-06-05', nights: 2 });
  await createVacancyAlert({ campsite, checkIn: '2027-06-04', nights: 2 });
  const getAvailability = spyOnSource();

  await pollAt('2027-05-14T10:05');

  expect(getAvailability.mock.calls).toEqual([
    [campsite.id, ['2027-06-04', '2027-06-05', '2027-06-06']],
  ]);
});

test('holds no database connection while it waits for the source or the gateway', async () => {
  await createVacancyAlert();
  const usedConnectionCounts = [];
  const recordPoolUsage = () =>
    usedConnectionCounts.push(testServer.database.client.pool.numUsed());
  vi.spyOn(testServer.pushSender, 'send').mockImplementation(recordPoolUsage);
  spyOnSource().mockImplementation(async () => {
    recordPoolUsage();
    return [{ date: CHECK_IN, zone: 'Deck A', freeCount: 1 }];
  });

  await pollAt('2027-05-14T10:05');

  expect(usedConnectionCounts).toEqual([0, 0]);
});

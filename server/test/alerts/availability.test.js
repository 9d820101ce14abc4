import { beforeEach, expect, test, vi } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { requestAs, requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';
import { createTestMember, createTestModerator } from '../support/userFactories.js';

setUpTestServer();

let campsitePath;

beforeEach(async () => {
  campsitePath = `/campsites/${(await createTestCampsite()).id}`;
});

async function getCalendar() {
  const { body } = await requestAsGuest().get(`${campsitePath}/availability`).expect(200);
  return body;
}

function putFeeds(user, items) {
  return requestAs(user).put(`${campsitePath}/booking-feeds`).send({ items });
}

test('reports a campsite that the source does not support', async () => {
  const { id } = await createTestCampsite({ reservationUrl: null });

  const response = await requestAsGuest().get(`/campsites/${id}/vacancy-support`);

  expect(response.body).toEqual({ isSupported: false });
});

test('covers today through the last night of a 7-night stay from day 180', async () => {
  const { availability } = await getCalendar();

  expect([availability[0].date, availability.at(-1).date]).toEqual(['2027-05-14', '2027-11-16']);
});

test('asks the source once for the calendar requests of one minute', async () => {
  const getAvailability = vi.spyOn(testServer.bookingSource, 'getAvailability');

  await getCalendar();
  testServer.clock.setCurrentTime('2027-05-14T10:00:59+09:00');
  await getCalendar();

  expect(getAvailability).toHaveBeenCalledTimes(1);
});

test('returns the newer calendar after a refresh within the minute', async () => {
  const { id } = await createTestCampsite();
  await testServer.availabilityService.refreshCalendar(id);
  await requestAsGuest().get(`/campsites/${id}/availability`);
  testServer.clock.setCurrentTime('2027-05-14T10:00:30+09:00');
  await testServer.availabilityService.refreshCalendar(id);

  const response = await requestAsGuest().get(`/campsites/${id}/availability`);

  expect(response.body.checkedAt).toBe('2027-05-14T01:00:30.000Z');
});

test('returns the last calendar as stale when the source fails', async () => {
  const calendar = await getCalendar();
  testServer.clock.setCurrentTime('2027-05-14T11:00:00+09:00');
  vi.spyOn(testServer.bookingSource, 'getAvailability').mockResolvedValue(null);

  expect(await getCalendar()).toEqual({ ...calendar, isStale: true });
});

test('replaces the booking feeds, and stores a webcal link as https', async () => {
  const moderator = await createTestModerator();
  await putFeeds(moderator, [{ kind: 'json', url: 'https://feeds.example/old' }]).expect(200);

  await putFeeds(moderator, [{ kind: 'icalendar', url: 'webcal://feeds.example/1', zone: ' A ' }]);

  const { body } = await requestAs(moderator).get(`${campsitePath}/booking-feeds`);
  expect(body.items).toEqual([{ kind: 'icalendar', url: 'https://feeds.example/1', zone: 'A' }]);
});

test('records a change of the booking feeds in the activity log', async () => {
  const moderator = await createTestModerator();

  await putFeeds(moderator, [{ kind: 'json', url: 'https://feeds.example/1' }]);

  const { body } = await requestAs(moderator).get('/moderation/actions');
  expect(body.items).toMatchObject([
    { kind: 'editCampsite', moderator: { id: moderator.id }, changedFields: ['bookingFeeds'] },
  ]);
});

test.each([
  ['url_invalid', { kind: 'json', url: 'ftp://feeds.example/1' }],
  ['invalid_request', { kind: 'icalendar', url: 'https://feeds.example/1' }],
])('returns %s for the feed %j', async (expectedCode, feed) => {
  const response = await putFeeds(await createTestModerator(), [feed]);

  expect(response.body.code).toBe(expectedCode);
});

test('does not show feed URLs to a member', async () => {
  const response = await requestAs(await createTestMember()).get(`${campsitePath}/booking-feeds`);

  expect(response.status).toBe(403);
});

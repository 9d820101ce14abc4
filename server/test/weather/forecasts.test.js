import { map, times, uniq } from 'lodash-es';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import {
  requestAsGuest,
  setUpTestServer,
  startTestServer,
  testServer,
} from '../support/testServer.js';
import { createWindyResponse } from '../support/windyFactories.js';

setUpTestServer();

let campsite;

beforeEach(async () => {
  campsite = await createTestCampsite();
});

function getForecast(server) {
  return requestAsGuest(server).get(`/campsites/${campsite.id}/weather`);
}

/** Makes the next Windy request wait until the returned `releaseRequest` is called. */
function suspendNextWindyRequest() {
  const { fetchPointForecast } = testServer.windyClient;
  let releaseRequest;
  const release = new Promise((resolve) => (releaseRequest = resolve));
  const fetchSpy = vi
    .spyOn(testServer.windyClient, 'fetchPointForecast')
    .mockImplementationOnce((point) => release.then(() => fetchPointForecast(point)));
  const waitUntilRequested = () => vi.waitUntil(() => fetchSpy.mock.lastCall, { timeout: 10_000 });
  return { releaseRequest, waitUntilRequested };
}

test('returns 72 hours from the current hour', async () => {
  testServer.clock.setCurrentTime('2027-05-14T10:40:00+09:00');

  const { hourlyForecasts } = (await getForecast()).body;

  expect(hourlyForecasts).toHaveLength(72);
  expect(hourlyForecasts[0].time).toBe('2027-05-14T01:00:00.000Z');
});

test('returns 7 days from the Seoul date', async () => {
  testServer.clock.setCurrentTime('2027-05-14T00:30:00+09:00');

  const { dailyForecasts } = (await getForecast()).body;

  expect(map(dailyForecasts, 'date')).toEqual(times(7, (index) => `2027-05-${14 + index}`));
});

test('returns 404 for an unknown campsite', async () => {
  const response = await requestAsGuest().get(`/campsites/${crypto.randomUUID()}/weather`);

  expect(response.status).toBe(404);
});

describe('cache', () => {
  test.each([
    ['10:59', 1],
    ['11:00', 2],
  ])('a request at 10:00 and one at %s make %i Windy requests', async (time, expectedCount) => {
    await getForecast();
    testServer.clock.setCurrentTime(`2027-05-14T${time}:00+09:00`);

    const response = await getForecast();

    expect(response.body.isStale).toBe(false);
    expect(testServer.windyClient.getRequestCount()).toBe(expectedCount);
  });

  test('is shared by campsites at the same Windy point', async () => {
    await getForecast();
    campsite = await createTestCampsite({ lat: campsite.lat + 0.001 });

    await getForecast();

    expect(testServer.windyClient.getRequestCount()).toBe(1);
  });

  test('concurrent requests to two processes make one Windy request', async () => {
    const servers = [testServer, await startTestServer()];
    const { releaseRequest, waitUntilRequested } = suspendNextWindyRequest();

    const responses = Promise.all(times(40, (index) => getForecast(servers[index % 2])));
    await waitUntilRequested();
    releaseRequest();

    expect(uniq(map(await responses, 'status'))).toEqual([200]);
    expect(testServer.windyClient.getRequestCount()).toBe(1);
  });

  test('holds no database connection while Windy responds', async () => {
    const { releaseRequest, waitUntilRequested } = suspendNextWindyRequest();
    const forecast = testServer.weatherService.getEncodedForecast(campsite.id, 'client');

    await waitUntilRequested();
    const usedConnectionCount = testServer.database.client.pool.numUsed();
    releaseRequest();
    await forecast;

    expect(usedConnectionCount).toBe(0);
  });

  test('another process takes over a refresh that has not finished after 10 seconds', async () => {
    const { waitUntilRequested } = suspendNextWindyRequest();
    testServer.weatherService.getEncodedForecast(campsite.id, 'client');
    await waitUntilRequested();
    testServer.clock.setCurrentTime('2027-05-14T10:00:10+09:00');

    const response = await getForecast(await startTestServer());

    expect(response.body.isStale).toBe(false);
  });

  test('the cleanup deletes only forecasts older than 10 days', async () => {
    await getForecast();
    testServer.clock.setCurrentTime('2027-05-24T10:01:00+09:00');
    campsite = await createTestCampsite({ lat: 35 });
    await getForecast();

    await testServer.weatherService.deleteExpiredRecords();

    expect(await testServer.database('forecasts').pluck('lat')).toEqual([35]);
  });
});

describe('when Windy fails', () => {
  test('returns weather_unavailable without a cached forecast', async () => {
    testServer.windyClient.setOverrides({ isFailing: true });

    const response = await getForecast();

    expect(response.body).toMatchObject({ status: 503, code: 'weather_unavailable' });
  });

  test('returns the last forecast as stale, from the current hour', async () => {
    const { hourlyForecasts } = (await getForecast()).body;
    testServer.windyClient.setOverrides({ isFailing: true });
    testServer.clock.setCurrentTime('2027-05-14T15:00:00+09:00');

    const { body } = await getForecast();

    expect(body).toMatchObject({ isStale: true, fetchedAt: '2027-05-14T01:00:00.000Z' });
    expect(body.hourlyForecasts[0]).toEqual(hourlyForecasts[5]);
  });

  test('returns weather_unavailable after the last cached step', async () => {
    await getForecast();
    testServer.windyClient.setOverrides({ isFailing: true });
    testServer.clock.setCurrentTime('2027-05-24T10:00:00+09:00');

    expect((await getForecast()).body.code).toBe('weather_unavailable');
  });

  test.each([
    ['10:00:09', 1],
    ['10:00:10', 2],
  ])(
    'a failure at 10:00:00 and a request at %s make %i Windy requests',
    async (time, expectedCount) => {
      testServer.windyClient.setOverrides({ isFailing: true });
      await getForecast();
      testServer.clock.setCurrentTime(`2027-05-14T${time}+09:00`);

      await getForecast();

      expect(testServer.windyClient.getRequestCount()).toBe(expectedCount);
    },
  );

  test("does not serve a trial key's response", async () => {
    vi.spyOn(testServer.windyClient, 'fetchPointForecast').mockResolvedValue(
      createWindyResponse({ warning: 'Shuffled data' }),
    );

    expect((await getForecast()).body.code).toBe('weather_unavailable');
  });
});

import { countBy, times } from 'lodash-es';
import { expect, test } from 'vitest';
import { createWindyClient } from '../../src/adapters/windyClient.js';
import { getRequestLimits } from '../../src/modules/weather/requestBudget.js';
import { getClientKey } from '../../src/utils/clientKey.js';
import { createTestCampsite } from '../support/campsiteFactories.js';
import {
  requestAsGuest,
  setUpTestServer,
  startTestServer,
  testServer,
} from '../support/testServer.js';

setUpTestServer();

const GRID_POINT = { lat: 36, lng: 128 };
let pointCount = 0;

/** The limit gives the grid 3 requests, the campsites 3, and each client 1. */
function startLimitedServer() {
  return startTestServer({
    config: { ...testServer.config, trustedProxyCount: 1, windy: { dailyRequestLimit: 6 } },
  });
}

/** Requests the forecast of a campsite at a new point, as forwarded by a proxy. */
async function getUncachedForecast(server, clientIndex) {
  pointCount += 1;
  const campsite = await createTestCampsite({ lat: 35 + pointCount / 100 });
  return requestAsGuest(server)
    .get(`/campsites/${campsite.id}/weather`)
    .set('X-Forwarded-For', `192.0.2.${clientIndex}`);
}

test('splits the default quota', () => {
  expect(getRequestLimits(10_000)).toEqual({
    gridLimit: 3400,
    campsiteLimit: 6600,
    clientLimit: 330,
  });
});

test('two processes together stay within the campsite budget', async () => {
  const servers = [await startLimitedServer(), await startLimitedServer()];

  const responses = await Promise.all(
    times(10, (index) => getUncachedForecast(servers[index % 2], index)),
  );

  expect(countBy(responses, 'status')).toEqual({ 200: 3, 503: 7 });
  expect(testServer.windyClient.getRequestCount()).toBe(3);
});

test("a client's refused requests leave the budget to other clients", async () => {
  const server = await startLimitedServer();
  await Promise.all(times(5, () => getUncachedForecast(server, 1)));

  const response = await getUncachedForecast(server, 2);

  expect(response.status).toBe(200);
  expect(testServer.windyClient.getRequestCount()).toBe(2);
});

test('a client over its limit gets the last forecast as stale', async () => {
  const { weatherService } = await startLimitedServer();
  const campsite = await createTestCampsite();
  await weatherService.getEncodedForecast(campsite.id, 'client');
  testServer.clock.setCurrentTime('2027-05-14T12:00:00+09:00');

  const { json } = await weatherService.getEncodedForecast(campsite.id, 'client');

  expect(JSON.parse(json).isStale).toBe(true);
});

test('the grid keeps its budget when the campsites have spent theirs', async () => {
  const server = await startLimitedServer();
  await Promise.all(times(5, (index) => getUncachedForecast(server, index)));

  const results = await Promise.allSettled(
    times(4, () => server.weatherService.fetchGridPointSteps(GRID_POINT)),
  );

  expect(countBy(results, 'status')).toEqual({ fulfilled: 3, rejected: 1 });
});

test.each([
  ['2027-05-14T23:59:00Z', 503],
  ['2027-05-15T00:00:00Z', 200],
])('at %s a client that spent its budget on 14 May gets %i', async (time, expectedStatus) => {
  const server = await startLimitedServer();
  await getUncachedForecast(server, 1);
  testServer.clock.setCurrentTime(time);

  const response = await getUncachedForecast(server, 1);

  expect(response.status).toBe(expectedStatus);
});

test('counts no request without a key', async () => {
  const server = await startTestServer({ windyClient: createWindyClient({}) });

  await expect(server.weatherService.fetchGridPointSteps(GRID_POINT)).rejects.toThrow(
    'WINDY_API_KEY',
  );

  expect(await testServer.database('windyRequestCounts')).toEqual([]);
});

test("the cleanup deletes the previous day's counts", async () => {
  await getUncachedForecast(testServer, 1);
  testServer.clock.setCurrentTime('2027-05-15T00:07:00Z');
  await testServer.weatherService.fetchGridPointSteps(GRID_POINT);

  await testServer.weatherService.deleteExpiredRecords();

  expect(await testServer.database('windyRequestCounts').pluck('scope')).toEqual(['grid']);
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8::1', '2001:db8:0:0::/64'],
  ['2001:DB8:0:0:1:2:3:4', '2001:db8:0:0::/64'],
  ['not an address', 'unknown'],
  [undefined, 'unknown'],
])('the client key of %s is %s', (ip, expectedKey) => {
  expect(getClientKey({ ip })).toBe(expectedKey);
});

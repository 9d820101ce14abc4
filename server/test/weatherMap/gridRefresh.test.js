import { times } from 'lodash-es';
import { beforeEach, expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../src/modules/weather/forecastConversion.js';
import { createWeatherMapJobs } from '../../src/modules/weatherMap/weatherMapJobs.js';
import { createTestCampsite } from '../support/campsiteFactories.js';
import {
  requestAsGuest,
  setUpTestServer,
  startTestServer,
  TEST_START_TIME,
  testServer,
} from '../support/testServer.js';
import { createTestGrid, TEST_EPOCH_HOUR } from '../support/weatherGridFactories.js';

const NEXT_PERIOD_TIME = '2027-05-14T15:00:00+09:00';
const FAILING_POINT = { lat: 37.5, lng: 128.5 };

setUpTestServer();

let fetchGridPointSteps;

beforeEach(() => {
  fetchGridPointSteps = vi.spyOn(testServer.weatherService, 'fetchGridPointSteps');
});

/** Refreshes at `time` against a Windy that forecasts a constant gust. Returns the request count. */
async function refreshGridAt(time, { windGust = 5, isFailing = () => false } = {}) {
  const steps = times(48, (index) => ({
    timeMs: (TEST_EPOCH_HOUR + 3 * index) * HOUR_MS,
    windU: 3,
    windV: 0,
    windGust,
    precipMm: 0,
    tempC: 15,
  }));
  fetchGridPointSteps.mockClear().mockImplementation(async (point) => {
    if (isFailing(point)) throw new Error('Windy responded with status 500');
    return steps;
  });
  testServer.clock.setCurrentTime(time);
  await testServer.weatherMapService.refreshGrid();
  return fetchGridPointSteps.mock.calls.length;
}

function isFailingPoint({ lat, lng }) {
  return lat === FAILING_POINT.lat && lng === FAILING_POINT.lng;
}

async function getMarkerGusts() {
  const query = { layer: 'gust', epochHour: TEST_EPOCH_HOUR + 6 };
  return (await requestAsGuest().get('/map/marker-values').query(query)).body.values;
}

test('returns 503 for the forecast before the first refresh', async () => {
  const response = await requestAsGuest().get('/map/forecast');

  expect(response.body).toMatchObject({ status: 503, code: 'weather_unavailable' });
});

test('the jobs of two processes fill an empty grid with 837 Windy requests in all', async () => {
  const servers = [testServer, await startTestServer()];

  await Promise.all(servers.flatMap(createWeatherMapJobs).map((job) => job.runJob()));

  const response = await requestAsGuest().get('/map/forecast');
  expect(response.body).toMatchObject({ firstEpochHour: TEST_EPOCH_HOUR, hourCount: 72 });
  expect(testServer.windyClient.getRequestCount()).toBe(837);
});

test('makes no request until the six-hour period ends', async () => {
  await refreshGridAt(TEST_START_TIME);

  expect(await refreshGridAt('2027-05-14T14:59:00+09:00')).toBe(0);
});

test('serves the new values after the refresh of the next period', async () => {
  await createTestCampsite();
  await refreshGridAt(TEST_START_TIME, { windGust: 5 });
  await getMarkerGusts();

  await refreshGridAt(NEXT_PERIOD_TIME, { windGust: 12 });

  expect(await getMarkerGusts()).toEqual([12]);
});

test('keeps the previous value of a point whose request fails', async () => {
  await createTestCampsite(FAILING_POINT);
  await createTestCampsite({ lat: 35, lng: 127 });
  await refreshGridAt(TEST_START_TIME, { windGust: 5 });

  await refreshGridAt(NEXT_PERIOD_TIME, { windGust: 12, isFailing: isFailingPoint });

  expect(await getMarkerGusts()).toEqual(expect.arrayContaining([5, 12]));
});

test('leaves a point missing when its first request fails', async () => {
  await createTestCampsite(FAILING_POINT);

  await refreshGridAt(TEST_START_TIME, { isFailing: isFailingPoint });

  expect(await getMarkerGusts()).toEqual([null]);
});

test('retries only the failed point', async () => {
  await refreshGridAt(TEST_START_TIME, { isFailing: isFailingPoint });

  expect(await refreshGridAt('2027-05-14T10:20:00+09:00')).toBe(1);
});

test('a retry of one point does not make the forecast look newer', async () => {
  await refreshGridAt(TEST_START_TIME, { isFailing: isFailingPoint });

  await refreshGridAt('2027-05-14T14:00:00+09:00');

  const response = await requestAsGuest().get('/map/forecast');
  expect(new Date(response.body.fetchedAt)).toEqual(new Date(TEST_START_TIME));
});

test('stops after 8 requests when Windy is down', async () => {
  expect(await refreshGridAt(TEST_START_TIME, { isFailing: () => true })).toBe(8);
});

test('waits 20 minutes before it retries', async () => {
  await refreshGridAt(TEST_START_TIME, { isFailing: () => true });

  expect(await refreshGridAt('2027-05-14T10:19:00+09:00')).toBe(0);
});

test('refreshes at once after the clock is set back to an earlier period', async () => {
  await refreshGridAt(NEXT_PERIOD_TIME);

  expect(await refreshGridAt(TEST_START_TIME)).toBe(837);
});

test('shortens the timeline to the hours that an old grid still has', async () => {
  await createTestGrid({ hourCount: 8 });
  testServer.clock.setCurrentTime(NEXT_PERIOD_TIME);

  const response = await requestAsGuest().get('/map/forecast');

  expect(response.body).toMatchObject({ firstEpochHour: TEST_EPOCH_HOUR + 5, hourCount: 3 });
});

test('returns 503 for the forecast once the grid has run out', async () => {
  await createTestGrid({ hourCount: 5 });
  testServer.clock.setCurrentTime(NEXT_PERIOD_TIME);

  const response = await requestAsGuest().get('/map/forecast');

  expect(response.body).toMatchObject({ status: 503, code: 'weather_unavailable' });
});

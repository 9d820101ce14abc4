import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { MAX_TILE_RENDERS_PER_MINUTE } from '../../src/modules/weatherMap/tileProvider.js';
import {
  requestAsGuest,
  setUpTestServer,
  startTestServer,
  testServer,
} from '../support/testServer.js';
import {
  createTestGrid,
  TEST_EPOCH_HOUR,
  TEST_GRID_VERSION,
} from '../support/weatherGridFactories.js';

setUpTestServer();

beforeEach(() => createTestGrid());

function getTile({
  version = TEST_GRID_VERSION,
  layer = 'wind',
  epochHour = TEST_EPOCH_HOUR,
  coordinates = '7/109/50',
  server,
} = {}) {
  return requestAsGuest(server).get(
    `/map/tiles/${version}/${layer}/${epochHour}/${coordinates}.png`,
  );
}

function exhaustRenderLimit() {
  return testServer.database('rateLimits').update({ points: MAX_TILE_RENDERS_PER_MINUTE });
}

test('serves a tile as an immutable 512-pixel PNG', async () => {
  const response = await getTile();

  expect(response.get('Cache-Control')).toContain('immutable');
  expect(await sharp(response.body).metadata()).toMatchObject({ format: 'png', width: 512 });
});

test('answers another version with the current tile, which is not cacheable', async () => {
  const currentResponse = await getTile();

  const response = await getTile({ version: TEST_GRID_VERSION + 1 });

  expect(response.body).toEqual(currentResponse.body);
  expect(response.get('Cache-Control')).toBe('no-store');
});

test('serves a transparent tile outside the grid', async () => {
  const response = await getTile({ coordinates: '7/0/0' });

  const { channels } = await sharp(response.body).stats();
  expect(channels[3].max).toBe(0);
});

test.each([
  ['x beyond the zoom level', { coordinates: '7/128/50' }],
  ['y beyond the zoom level', { coordinates: '0/0/1' }],
  ['a negative x', { coordinates: '7/-1/50' }],
  ['a fractional y', { coordinates: '7/109/50.5' }],
  ['a zoom level over 20', { coordinates: '21/0/0' }],
  ['an unknown layer', { layer: 'snow' }],
  ['an hour that is not a number', { epochHour: 'now' }],
])('returns 400 for %s', async (_description, parameters) => {
  const response = await getTile(parameters);

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
});

test('returns 503 for an hour that the grid lacks', async () => {
  const response = await getTile({ epochHour: TEST_EPOCH_HOUR + 1 });

  expect(response.body).toMatchObject({ status: 503, code: 'weather_unavailable' });
});

test('returns 429 for an uncached tile when the client is over its render limit', async () => {
  await getTile({ layer: 'wind' });
  await exhaustRenderLimit();

  const response = await getTile({ layer: 'rain' });

  expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
});

test('counts the renders of one IPv6 /64 prefix together', async () => {
  const server = await startTestServer({ config: { ...testServer.config, trustedProxyCount: 1 } });
  await getTile({ server, layer: 'wind' }).set('X-Forwarded-For', '2001:db8::1');
  await exhaustRenderLimit();

  const response = await getTile({ server, layer: 'rain' }).set('X-Forwarded-For', '2001:db8::2');

  expect(response.status).toBe(429);
});

test('serves a cached tile when the client is over its render limit', async () => {
  await getTile();
  await exhaustRenderLimit();

  const response = await getTile();

  expect(response.status).toBe(200);
});

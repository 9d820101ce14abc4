import { describe, expect, test } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';
import { createTestGrid, TEST_EPOCH_HOUR } from '../support/weatherGridFactories.js';

setUpTestServer();

describe('GET /map/markers', () => {
  test('lists positions and filterable attributes without a weather grid', async () => {
    const campsite = await createTestCampsite({ lat: 37.6234567, floorTypes: ['deck'] });

    const response = await requestAsGuest().get('/map/markers');

    expect(response.body.items).toEqual([
      {
        id: campsite.id,
        lat: 37.62346,
        lng: 128.74,
        region: 'gangwon',
        locationTypes: [],
        floorTypes: ['deck'],
        amenities: [],
        isOutdoor: false,
      },
    ]);
  });

  test.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])('honours Accept-Encoding: %s', async (acceptedEncoding, expectedEncoding) => {
    const response = await requestAsGuest()
      .get('/map/markers')
      .set('Accept-Encoding', acceptedEncoding);

    expect(response.get('Content-Encoding')).toBe(expectedEncoding);
    expect(response.body.items).toEqual([]);
  });

  test('returns 304 for the current ETag', async () => {
    await createTestCampsite();
    const etag = (await requestAsGuest().get('/map/markers')).get('ETag');

    const response = await requestAsGuest().get('/map/markers').set('If-None-Match', etag);

    expect(response.status).toBe(304);
  });

  test('returns the new list for the ETag from before an edit', async () => {
    const campsite = await createTestCampsite();
    const etag = (await requestAsGuest().get('/map/markers')).get('ETag');
    await testServer.campsiteService.editCampsite(testServer.database, campsite.id, { lat: 36 });

    const response = await requestAsGuest().get('/map/markers').set('If-None-Match', etag);

    expect(response.body.items).toMatchObject([{ lat: 36 }]);
  });
});

describe('GET /map/marker-values', () => {
  function getMarkerValues(layer, epochHour = TEST_EPOCH_HOUR) {
    return requestAsGuest().get('/map/marker-values').query({ layer, epochHour });
  }

  test.each([
    ['wind', 6.2],
    ['gust', 15],
    ['rain', 0.4],
  ])('samples the %s layer', async (layer, expectedValue) => {
    await createTestCampsite();
    await createTestGrid({ getWeather: () => ({ windSpeed: 6.2, windGust: 15, precipMm: 0.4 }) });

    const response = await getMarkerValues(layer);

    expect(response.body).toMatchObject({ layer, values: [expectedValue] });
  });

  test('samples the requested hour', async () => {
    await createTestCampsite();
    await createTestGrid({
      hourCount: 3,
      getWeather: ({ hourIndex }) => ({ windGust: hourIndex }),
    });

    const response = await getMarkerValues('gust', TEST_EPOCH_HOUR + 2);

    expect(response.body.values).toEqual([2]);
  });

  test('interpolates between grid points, in the order of the marker list', async () => {
    await Promise.all([34.1, 35.6, 37.9].map((lat) => createTestCampsite({ lat })));
    await createTestGrid({ getWeather: ({ lat }) => ({ windGust: lat }) });
    const { catalogueVersion, items } = (await requestAsGuest().get('/map/markers')).body;

    const response = await getMarkerValues('gust');

    expect(response.body).toMatchObject({ catalogueVersion, values: items.map(({ lat }) => lat) });
  });

  test('reports no negative rain beside a downpour', async () => {
    await createTestCampsite({ lat: 37.35 });
    await createTestGrid({ getWeather: ({ lat }) => ({ precipMm: lat === 37 ? 30 : 0 }) });

    const response = await getMarkerValues('rain');

    expect(response.body.values).toEqual([0]);
  });

  test('reports null for a campsite outside the grid', async () => {
    await createTestCampsite({ lng: 131.8 });
    await createTestGrid();

    const response = await getMarkerValues('wind');

    expect(response.body.values).toEqual([null]);
  });

  test('makes no Windy request', async () => {
    await createTestCampsite();
    await createTestGrid();

    await getMarkerValues('wind').expect(200);

    expect(testServer.windyClient.getRequestCount()).toBe(0);
  });

  test('returns 503 for an hour that the grid lacks', async () => {
    await createTestGrid({ hourCount: 1 });

    const response = await getMarkerValues('wind', TEST_EPOCH_HOUR + 1);

    expect(response.body).toMatchObject({ status: 503, code: 'weather_unavailable' });
  });
});

describe('GET /map/marker-matches', () => {
  // The grid starts on Friday at 10:00 in Seoul, so hours 14 to 37 are Saturday.
  const SATURDAY = '2027-05-15';

  function getMarkerMatches(date) {
    return requestAsGuest()
      .get('/map/marker-matches')
      .query({ date, maxWindGust: 8, maxPrecipMm: 1 });
  }

  test.each([
    ['includes a campsite exactly at both limits', { 20: { windGust: 8, precipMm: 1 } }, [0]],
    ['excludes a gust over the limit in the first hour', { 14: { windGust: 8.1 } }, []],
    ['excludes a gust over the limit in the last hour', { 37: { windGust: 8.1 } }, []],
    ['adds up the rain of the day', { 20: { precipMm: 0.6 }, 30: { precipMm: 0.6 } }, []],
    ['ignores the adjacent days', { 13: { windGust: 20 }, 38: { windGust: 20 } }, [0]],
    ['excludes a campsite with a missing hour', { 20: { windGust: null } }, []],
  ])('%s', async (_description, weatherByHourIndex, expectedIndexes) => {
    await createTestCampsite();
    await createTestGrid({
      hourCount: 39,
      getWeather: ({ hourIndex }) => weatherByHourIndex[hourIndex],
    });

    const response = await getMarkerMatches(SATURDAY);

    expect(response.body.markerIndexes).toEqual(expectedIndexes);
  });

  test('ignores the hours of today that have ended', async () => {
    await createTestCampsite();
    await createTestGrid({
      hourCount: 14,
      getWeather: ({ hourIndex }) => ({ windGust: hourIndex === 0 ? 20 : 3 }),
    });
    testServer.clock.setCurrentTime('2027-05-14T11:00:00+09:00');

    const response = await getMarkerMatches('2027-05-14');

    expect(response.body.markerIndexes).toEqual([0]);
  });

  test('returns 503 when the grid ends before the day does', async () => {
    await createTestGrid({ hourCount: 20 });

    const response = await getMarkerMatches(SATURDAY);

    expect(response.body).toMatchObject({ status: 503, code: 'weather_unavailable' });
  });

  test('returns 400 for a past date', async () => {
    const response = await getMarkerMatches('2027-05-13');

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
  });
});

import { CLOUD_RIDGE_ID } from '../support/campsites';
import { expect } from '../support/fixtures';
import { dragSlider, grantLocation, waitForTiles } from '../support/map';
import { failRequests, stallRequests } from '../support/network';
import { test as baseTest } from '../support/weather';

const GAPYEONG = { lat: 37.76, lng: 127.45 };
const CLOUD_RIDGE_PATH = `/campsites/${CLOUD_RIDGE_ID}`;
const WEATHER_ERROR = { status: 503, code: 'weather_unavailable' };

const test = baseTest.extend({
  captureMap: ({ page, captureScreenshot }, provideValue) =>
    provideValue(async (stateName) => {
      await waitForTiles(page);
      await captureScreenshot(`map-${stateName}`);
    }),

  /** `replaceResponse(path, getChanges)` merges changes into the server's response. */
  replaceResponse: ({ page, api }, provideValue) =>
    provideValue(async (path, getChanges) => {
      const body = await api.get(path);
      const json = { ...body, ...getChanges(body) };
      await page.route(`http://localhost:4000${path}`, (route) =>
        route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
      );
    }),

  /** Opens the sheet of Cloud Ridge, the first campsite of the marker list. */
  openSheet: ({ page, t, replaceResponse }, provideValue) =>
    provideValue(async () => {
      await replaceResponse('/map/markers', ({ items }) => ({ items: items.slice(0, 1) }));
      await page.goto('/map');
      await page.getByRole('button', { name: `${t('map.markers.campsite')} · ` }).click();
    }),
});

test('layers and timeline', async ({ page, t, captureMap }) => {
  await page.goto('/map');
  await expect(page.getByRole('slider')).toBeVisible();
  await captureMap('wind');
  await page.getByRole('tab', { name: t('weather.rain') }).click();
  await captureMap('rain');
  await page.getByRole('tab', { name: t('weather.gusts') }).click();
  await dragSlider(page, 0.45);
  await captureMap('gusts');
  await page.getByRole('button', { name: t('map.attribution.mapbox') }).click();
  await captureMap('sources');
});

test('filters', async ({ page, t, captureMap }) => {
  await page.goto('/map');
  await page.getByRole('switch', { name: t('map.calmWeather.title') }).click();
  await dragSlider(page, 0.4);
  await captureMap('calm-and-dry');
  await page.getByRole('button', { name: t('map.activeFilters', { filterCount: 1 }) }).click();
  await captureMap('filters');
  await page.getByRole('switch', { name: t('search.filters.outdoorOnly') }).click();
  await page.getByRole('button', { name: t('attributes.regions.seoul') }).click();
  await page.getByRole('button', { name: t('search.filters.showCount', { count: 0 }) }).click();
  await captureMap('no-matches');
});

test('located', async ({ page, t, captureMap }) => {
  await grantLocation(page, GAPYEONG);
  await page.goto('/map');
  await expect(page.getByRole('button', { name: t('map.showCountry') })).toBeVisible();
  await captureMap('province');
  await page.getByRole('tab', { name: t('weather.gusts') }).click();
  await page.getByRole('button', { name: t('map.locate') }).click();
  await captureMap('nearby');
});

test('location denied', async ({ page, t, captureMap }) => {
  await page.context().grantPermissions([]);
  await page.goto('/map');
  await page.getByRole('button', { name: t('map.locate') }).click();
  await expect(page.getByText(t('map.location.denied'))).toBeVisible();
  await captureMap('location-denied');
});

test('location abroad', async ({ page, t, captureMap }) => {
  await grantLocation(page, { lat: 35.68, lng: 139.69 });
  await page.goto('/map');
  await expect(page.getByText(t('map.location.abroad'))).toBeVisible();
  await captureMap('location-abroad');
});

test('sheet', async ({ page, t, openSheet, captureMap }) => {
  await openSheet();
  await expect(page.getByText(t('weather.temperature'))).toBeVisible();
  await captureMap('sheet');
});

test('sheet with a long name and strong wind', async ({
  setWeather,
  replaceResponse,
  openSheet,
  captureMap,
}) => {
  await setWeather({ windGust: 15.8 });
  await replaceResponse(CLOUD_RIDGE_PATH, () => ({
    name: '국립공원공단 오대산국립공원 소금강 자동차 야영장 제2영지 카라반',
  }));
  await openSheet();
  await captureMap('sheet-strong-wind');
});

test('sheet loading', async ({ page, openSheet, captureMap }) => {
  await stallRequests(page, /^\/campsites\//);
  await openSheet();
  await captureMap('sheet-loading');
});

test('sheet error', async ({ page, openSheet, captureMap }) => {
  await failRequests(page, /^\/campsites\//);
  await openSheet();
  await captureMap('sheet-error');
});

test('identical coordinates', async ({ page, t, replaceResponse, captureMap }) => {
  await replaceResponse('/map/markers', ({ items }) => ({
    items: items.slice(0, 2).map((item) => ({ ...item, ...GAPYEONG })),
  }));
  await page.goto('/map');
  await page.getByRole('button', { name: t('search.resultCount', { count: 2 }) }).click();
  await captureMap('sheet-list');
});

test('loading', async ({ page, captureMap }) => {
  await stallRequests(page, /^\/map\//);
  await page.goto('/map');
  await captureMap('loading');
});

test('error', async ({ page, captureMap }) => {
  await failRequests(page, /^\/map\//);
  await page.goto('/map');
  await captureMap('error');
});

test('error with a stored campsite', async ({ page, t, captureMap }) => {
  await page.goto(CLOUD_RIDGE_PATH);
  await expect(page.getByText(t('weather.attribution.notice'))).toBeAttached();
  await failRequests(page, /^\/map\//);
  await page.goto('/map');
  await expect(page.getByText(t('map.markers.storedOnly'))).toBeVisible();
  await captureMap('stored');
});

test('empty catalogue', async ({ page, replaceResponse, captureMap }) => {
  await replaceResponse('/map/markers', () => ({ items: [] }));
  await page.goto('/map');
  await captureMap('empty');
});

test('no weather', async ({ page, captureMap }) => {
  await failRequests(page, /^\/map\/forecast/, WEATHER_ERROR);
  await grantLocation(page, GAPYEONG);
  await page.goto('/map');
  await captureMap('no-weather');
});

test('offline with failed tiles', async ({ page, captureMap }) => {
  await failRequests(page, /\/tiles\//);
  await page.goto('/map');
  await captureMap('no-tiles');
  await page.context().setOffline(true);
  await captureMap('offline');
});

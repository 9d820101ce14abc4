import { CLOUD_RIDGE_ID, COLDWATER_VALLEY_ID } from '../support/campsites';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { test } from '../support/weather';

const MOUNTAIN_PATH = `/campsites/${CLOUD_RIDGE_ID}`;
const VALLEY_PATH = `/campsites/${COLDWATER_VALLEY_ID}`;

/** Scrolls `locator` to just below the floating header. */
function scrollToTop(locator) {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = 'calc(env(safe-area-inset-top) + 76px)';
    element.scrollIntoView();
  });
}

async function openForecast(page, t, path) {
  await page.goto(path);
  await expect(page.getByRole('slider')).toBeVisible();
  await scrollToWeather(page, t);
}

function scrollToWeather(page, t) {
  return scrollToTop(page.getByRole('heading', { name: t('weather.title'), exact: true }));
}

test.beforeEach(({ setClock }) => setClock('2027-05-14T09:41:00+09:00'));

test('forecast', async ({ page, t, captureScreenshot }) => {
  await openForecast(page, t, MOUNTAIN_PATH);
  await captureScreenshot('weather-forecast');

  await scrollToTop(page.getByRole('tab', { name: t('common.today') }));
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width * 0.2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.52, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await captureScreenshot('weather-scrubbed');

  await scrollToTop(page.getByRole('button', { name: t('weather.showMoreHours') }));
  await captureScreenshot('weather-outlook');

  await page.getByRole('button', { name: t('weather.showMoreHours') }).click();
  await scrollToTop(page.getByRole('slider'));
  await captureScreenshot('weather-expanded');
});

test('strong wind and heavy rain', async ({ page, t, setWeather, captureScreenshot }) => {
  await setWeather({ windGust: 17.4, precipMmPerHour: 12 });
  await openForecast(page, t, VALLEY_PATH);
  await captureScreenshot('weather-storm');
  await scrollToTop(page.getByRole('slider'));
  await captureScreenshot('weather-storm-rows');
});

test('stale and offline', async ({ page, t, api, setWeather, captureScreenshot }) => {
  await api.get(`${MOUNTAIN_PATH}/weather`);
  await setWeather({ isFailing: true });
  await openForecast(page, t, MOUNTAIN_PATH);
  await captureScreenshot('weather-stale');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: t('weather.retry') })).toBeHidden();
  await scrollToWeather(page, t);
  await captureScreenshot('weather-offline');
});

test('loading', async ({ page, t, captureScreenshot }) => {
  await stallRequests(page, /\/weather$/);
  await page.goto(MOUNTAIN_PATH);
  await scrollToWeather(page, t);
  await captureScreenshot('weather-loading');
});

test('unavailable', async ({ page, t, captureScreenshot }) => {
  await failRequests(page, /\/weather$/, { status: 503, code: 'weather_unavailable' });
  await page.goto(MOUNTAIN_PATH);
  await expect(page.getByText(t('weather.unavailable.title'))).toBeVisible();
  await scrollToWeather(page, t);
  await captureScreenshot('weather-unavailable');
});

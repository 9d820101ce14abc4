import { CLOUD_RIDGE_ID } from '../support/campsites';
import { expect, test } from '../support/fixtures';
import { dragSlider, grantLocation, waitForTiles } from '../support/map';

const CLOUD_RIDGE = { lat: 37.62, lng: 128.74 };

test('the map loads the tiles of the selected layer and hour', async ({ page, api }) => {
  const { firstEpochHour } = await api.get('/map/forecast');
  const tileResponse = page.waitForResponse(new RegExp(`/rain/${firstEpochHour + 71}/`));
  await page.goto('/map');

  await page.getByRole('tab', { name: 'Rain' }).click();
  await dragSlider(page, 1);

  expect((await tileResponse).headers()['content-type']).toBe('image/png');
});

test.describe('the sheet of a nearby campsite', () => {
  test.beforeEach(async ({ page }) => {
    await grantLocation(page, CLOUD_RIDGE);
    await page.goto('/map');
    await page.getByRole('button', { name: 'Locate me' }).click();
    await waitForTiles(page);
    // Markers are ordered by id, and Cloud Ridge has the lowest.
    await page
      .getByRole('button', { name: /^Campsite · wind \d/ })
      .first()
      .click();
    await expect(page.getByRole('heading', { name: 'Cloud Ridge' })).toBeVisible();
  });

  test('leads to Campsite Detail', async ({ page }) => {
    await page.getByRole('button', { name: 'Details' }).click();

    await expect(page).toHaveURL(new RegExp(`/campsites/${CLOUD_RIDGE_ID}`));
  });

  test('gives way to the timeline when it is closed', async ({ page }) => {
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByText('Cloud Ridge')).toBeHidden();
    await expect(page.getByRole('slider', { name: 'Forecast hour' })).toBeVisible();
  });
});

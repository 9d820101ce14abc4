import { CLOUD_RIDGE_ID } from '../support/campsites';
import { expect } from '../support/fixtures';
import { test } from '../support/weather';

const CAMPSITE_PATH = `/campsites/${CLOUD_RIDGE_ID}`;

test('acceptance check 8: a gust of 15 m/s shows the strong-wind warning on the forecast row', async ({
  page,
  setWeather,
}) => {
  await setWeather({ windGust: 15 });

  await page.goto(CAMPSITE_PATH);

  const row = page.getByRole('listitem', { name: /gusts 15\.0 m\/s/ }).first();
  await expect(row.getByText('Strong', { exact: true })).toBeVisible();
});

import { range } from 'lodash-es';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderBaseTile } from '../../dev/baseMap/baseMapRendering.js';
import { getModelWeather } from '../../dev/fakes/weatherModel.js';
import { HOUR_MS } from '../../src/modules/weather/forecastConversion.js';
import { GRID_POINTS } from '../../src/modules/weatherMap/weatherGrid.js';

const COUNTRY_POINTS = GRID_POINTS.filter(
  ({ lat, lng }) => lat > 33 && lat < 38.75 && lng > 125.5 && lng < 130,
);
const SAMPLE_TIMES_MS = range(0, 365 * 24, 19).map((hour) => Date.UTC(2027) + hour * HOUR_MS);

test.each([
  ['a calm area', ({ windU, windV }) => Math.hypot(windU, windV) < 2],
  ['a rain band', ({ precipMmPerHour }) => precipMmPerHour > 3],
  ['gusts above 14 m/s', ({ windGust }) => windGust > 14],
])('the weather model has %s over the country all year', (_description, isMatch) => {
  const timesWithoutMatch = SAMPLE_TIMES_MS.filter(
    (timeMs) => !COUNTRY_POINTS.some((point) => isMatch(getModelWeather({ ...point, timeMs }))),
  );

  expect(timesWithoutMatch).toEqual([]);
});

test('the base map draws land lighter than sea', async () => {
  const getMeanRed = async (tile) =>
    (await sharp(await renderBaseTile(tile)).stats()).channels[0].mean;

  const landRed = await getMeanRed({ z: 9, x: 437, y: 200 });
  const seaRed = await getMeanRed({ z: 9, x: 432, y: 201 });

  expect(landRed).toBeGreaterThan(seaRed + 30);
});

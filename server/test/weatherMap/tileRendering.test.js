import { max, range, round, sum, sumBy, uniq } from 'lodash-es';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  getPixelLat,
  getWorldPixel,
  TILE_SIZE,
} from '../../src/modules/weatherMap/tileGeometry.js';
import { renderTile } from '../../src/modules/weatherMap/tileRendering.js';
import { parseFields } from '../../src/modules/weatherMap/weatherGrid.js';
import { createStoredFields } from '../support/weatherGridFactories.js';

const INLAND_TILE = { z: 9, x: 437, y: 200 };
const JEJU_TILE = { z: 8, x: 218, y: 102 };
const PIXEL_INDEXES = range(TILE_SIZE);

/** Returns `getPixel(x, y)`, which gives `{ rgb, alpha }`. */
async function renderPixels({ layer, getWeather, tile = INLAND_TILE }) {
  const png = await renderTile(parseFields(createStoredFields(getWeather)), layer, tile);
  const bytes = await sharp(png).raw().toBuffer();
  return (x, y) => {
    const offset = (y * TILE_SIZE + x) * 4;
    return { rgb: [bytes[offset], bytes[offset + 1], bytes[offset + 2]], alpha: bytes[offset + 3] };
  };
}

async function renderPixelAt(position, options) {
  const z = INLAND_TILE.z;
  const { worldX, worldY } = getWorldPixel(position, z);
  const tile = { z, x: Math.floor(worldX / TILE_SIZE), y: Math.floor(worldY / TILE_SIZE) };
  const getPixel = await renderPixels({ ...options, tile });
  return getPixel(Math.floor(worldX % TILE_SIZE), Math.floor(worldY % TILE_SIZE));
}

/** Adds up the sign of each change in alpha along the direction (`stepX`, `stepY`). */
function getAlphaTrend(getPixel, [stepX, stepY]) {
  const innerIndexes = PIXEL_INDEXES.slice(1, -1);
  return sumBy(innerIndexes, (y) =>
    sumBy(innerIndexes, (x) =>
      Math.sign(getPixel(x + stepX, y + stepY).alpha - getPixel(x, y).alpha),
    ),
  );
}

test.each([
  [0, [0x27, 0x40, 0x8b]],
  [14, [0xef, 0x7d, 0x3c]],
  [35, [0xd2, 0x3c, 0x78]],
])('colours a gust of %d m/s by the wind scale', async (windGust, expectedRgb) => {
  const getPixel = await renderPixels({ layer: 'gust', getWeather: () => ({ windGust }) });

  expect(getPixel(256, 256).rgb).toEqual(expectedRgb);
});

test('draws a value at its own position', async () => {
  const getWeather = ({ lat, lng }) => ({ precipMm: lat === 37.5 && lng === 127 ? 10 : 0 });

  const pixel = await renderPixelAt({ lat: 37.5, lng: 127 }, { layer: 'rain', getWeather });

  expect(pixel.rgb).toEqual([0xf2, 0xd6, 0x5c]);
});

test('leaves a missing value transparent', async () => {
  const getPixel = await renderPixels({ layer: 'gust', getWeather: () => ({ windGust: null }) });

  expect(getPixel(256, 256).alpha).toBe(0);
});

test('fades out towards the edge of the grid', async () => {
  const options = { layer: 'gust', getWeather: () => ({ windGust: 5 }) };

  const [innerPixel, fadingPixel, outerPixel] = await Promise.all(
    [130, 130.75, 131.05].map((lng) => renderPixelAt({ lat: 36, lng }, options)),
  );

  expect(fadingPixel.alpha / innerPixel.alpha).toBeCloseTo(0.5, 1);
  expect(outerPixel.alpha).toBe(0);
});

test('continues the colours and the streaks across a tile border', async () => {
  const options = {
    layer: 'gust',
    getWeather: ({ lng }) => ({ windGust: 4 * (lng - 125), windSpeed: 10, windDirection: 270 }),
  };
  const getWestPixel = await renderPixels({ ...options, tile: INLAND_TILE });
  const getEastPixel = await renderPixels({ ...options, tile: { ...INLAND_TILE, x: 438 } });

  const getRedDifference = (getLeftPixel, leftX, getRightPixel, rightX) =>
    sum(
      PIXEL_INDEXES.map((y) =>
        Math.abs(getLeftPixel(leftX, y).rgb[0] - getRightPixel(rightX, y).rgb[0]),
      ),
    );
  const innerDifferences = range(50).map((x) =>
    getRedDifference(getEastPixel, x, getEastPixel, x + 1),
  );
  expect(getRedDifference(getWestPixel, TILE_SIZE - 1, getEastPixel, 0)).toBeLessThanOrEqual(
    max(innerDifferences),
  );
});

test.each([
  ['east in a west wind', 270, [1, 0]],
  ['west in an east wind', 90, [-1, 0]],
  ['south in a north wind', 0, [0, 1]],
])('streaks brighten towards the %s', async (_description, windDirection, downwindStep) => {
  const getPixel = await renderPixels({
    layer: 'wind',
    getWeather: () => ({ windSpeed: 10, windDirection }),
  });

  expect(getAlphaTrend(getPixel, downwindStep)).toBeGreaterThan(1000);
});

test("draws a dark outline at Jeju's north and south coasts", async () => {
  const getWeather = () => ({ windGust: 14 });
  const getPixel = await renderPixels({ layer: 'gust', getWeather, tile: JEJU_TILE });

  // The tile's west edge crosses Jeju in its southern half.
  const darkLats = range(TILE_SIZE / 2, TILE_SIZE)
    .filter((y) => getPixel(0, y).rgb[0] < 128)
    .map((y) => round(getPixelLat(JEJU_TILE.y * TILE_SIZE + y, JEJU_TILE.z), 1));

  expect(uniq(darkLats)).toEqual([33.5, 33.2]);
});

test('draws no streaks on the rain layer', async () => {
  const getPixel = await renderPixels({
    layer: 'rain',
    getWeather: () => ({ windSpeed: 10, windDirection: 270 }),
  });

  expect(getAlphaTrend(getPixel, [1, 0])).toBe(0);
});

import { clamp, once } from 'lodash-es';
import sharp from 'sharp';
import { getOutlineMask } from './countryOutlines.js';
import { MAP_LAYERS } from './mapLayers.js';
import { createPalette } from './palette.js';
import { getPixelLat, getPixelLng, TILE_SIZE } from './tileGeometry.js';
import { createRowSampler, GRID_BOUNDS } from './weatherGrid.js';
import { createStreakMask } from './windStreaks.js';

const CHANNEL_COUNT = 4;
const PIXEL_COUNT = TILE_SIZE * TILE_SIZE;
/** The grid extends further beyond the campsites in latitude than in longitude. */
const EDGE_FADE_DEGREES = { lat: 0.95, lng: 0.5 };
const PNG_COMPRESSION_LEVEL = 4;
const BLACK = 0;
const WHITE = 255;

/** The overlay thins from zoom 8 to 12, where the base map's roads and names matter more. */
function getZoomOpacity(z) {
  return 0.64 - 0.05 * clamp(z - 8, 0, 4);
}

/** Rises smoothly from 0 at `min` and `max` to 1 at `fadeDegrees` inside them. */
function getEdgeOpacity(degrees, min, max, fadeDegrees) {
  const fraction = clamp(Math.min(degrees - min, max - degrees) / fadeDegrees, 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** `rowPixels` and `palette.colors` hold one RGBA pixel in each 32-bit element. */
function drawColorRow(rowPixels, values, { colors, stepsPerUnit }) {
  const maxIndex = colors.length - 1;
  for (let x = 0; x < values.length; x += 1) {
    if (Number.isNaN(values[x])) continue;
    const index = Math.trunc(values[x] * stepsPerUnit + 0.5);
    rowPixels[x] = colors[index <= 0 ? 0 : Math.min(index, maxIndex)];
  }
}

/** Composites `greyLevel` over `pixels`, with the opacities in `mask`. */
function drawMask(pixels, mask, greyLevel) {
  for (let pixelIndex = 0; pixelIndex < mask.length; pixelIndex += 1) {
    const alpha = mask[pixelIndex];
    if (alpha === 0) continue;
    const offset = pixelIndex * CHANNEL_COUNT;
    const totalAlpha = alpha + pixels[offset + 3] * (1 - alpha / 255);
    for (let index = offset; index < offset + 3; index += 1) {
      pixels[index] += ((greyLevel - pixels[index]) * alpha) / totalAlpha;
    }
    pixels[offset + 3] = totalAlpha;
  }
}

function fadeGridEdges(pixels, lats, lngs) {
  const { south, north, west, east } = GRID_BOUNDS;
  const columnOpacities = lngs.map((lng) => getEdgeOpacity(lng, west, east, EDGE_FADE_DEGREES.lng));
  lats.forEach((lat, y) => {
    const rowOpacity = getEdgeOpacity(lat, south, north, EDGE_FADE_DEGREES.lat);
    for (let x = 0; x < columnOpacities.length; x += 1) {
      const opacity = rowOpacity * columnOpacities[x];
      if (opacity < 1) pixels[(y * TILE_SIZE + x) * CHANNEL_COUNT + 3] *= opacity;
    }
  });
}

function encodePng(pixels) {
  return sharp(pixels, { raw: { width: TILE_SIZE, height: TILE_SIZE, channels: CHANNEL_COUNT } })
    .png({ compressionLevel: PNG_COMPRESSION_LEVEL })
    .toBuffer();
}

export const renderEmptyTile = once(() =>
  encodePng(new Uint8ClampedArray(PIXEL_COUNT * CHANNEL_COUNT)),
);

/** Resolves to a PNG of `layer`. A pixel without a value has no colour. */
export function renderTile(fields, layer, tile) {
  const { fieldName, colorScale, hasStreaks } = MAP_LAYERS[layer];
  const lats = new Float64Array(TILE_SIZE).map((_value, y) =>
    getPixelLat(tile.y * TILE_SIZE + y + 0.5, tile.z),
  );
  const lngs = new Float64Array(TILE_SIZE).map((_value, x) =>
    getPixelLng(tile.x * TILE_SIZE + x + 0.5, tile.z),
  );
  const sampleRow = createRowSampler(fields[fieldName], lngs);
  const palette = createPalette(colorScale, getZoomOpacity(tile.z));

  const pixels = new Uint8ClampedArray(PIXEL_COUNT * CHANNEL_COUNT);
  lats.forEach((lat, y) => {
    const rowPixels = new Int32Array(pixels.buffer, y * TILE_SIZE * CHANNEL_COUNT, TILE_SIZE);
    drawColorRow(rowPixels, sampleRow(lat), palette);
  });
  drawMask(pixels, getOutlineMask(tile), BLACK);
  if (hasStreaks) drawMask(pixels, createStreakMask(fields, tile), WHITE);
  fadeGridEdges(pixels, lats, lngs);
  return encodePng(pixels);
}

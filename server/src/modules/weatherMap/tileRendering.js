import { clamp, once, times } from 'lodash-es';
import sharp from 'sharp';
import { getOutlineMask } from './countryOutlines.js';
import { MAP_LAYERS } from './mapLayers.js';
import { createMask } from './opacityMask.js';
import { getPixelLat, getPixelLng, TILE_SIZE } from './tileGeometry.js';
import { applyKernel, createColumnKernel, GRID_BOUNDS, interpolateRow } from './weatherGrid.js';
import { drawWindStreaks } from './windStreaks.js';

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

function listPixelColumns({ z, x }) {
  return times(TILE_SIZE, (pixelX) => {
    const lng = getPixelLng(x * TILE_SIZE + pixelX + 0.5, z);
    return {
      kernel: createColumnKernel(lng),
      edgeOpacity: getEdgeOpacity(lng, GRID_BOUNDS.west, GRID_BOUNDS.east, EDGE_FADE_DEGREES.lng),
    };
  });
}

/** Composites `greyLevel` with `alpha`, both from 0 to 255, over the pixel at `offset`. */
function blendGrey(pixels, offset, greyLevel, alpha) {
  if (alpha === 0) return;
  const totalAlpha = alpha + pixels[offset + 3] * (1 - alpha / 255);
  for (let index = offset; index < offset + 3; index += 1) {
    pixels[index] += ((greyLevel - pixels[index]) * alpha) / totalAlpha;
  }
  pixels[offset + 3] = totalAlpha;
}

function encodePng(pixels) {
  return sharp(pixels, { raw: { width: TILE_SIZE, height: TILE_SIZE, channels: CHANNEL_COUNT } })
    .png({ compressionLevel: PNG_COMPRESSION_LEVEL })
    .toBuffer();
}

export const renderEmptyTile = once(() =>
  encodePng(new Uint8ClampedArray(PIXEL_COUNT * CHANNEL_COUNT)),
);

/** Resolves to a PNG of `layer`. A pixel without a value is transparent. */
export function renderTile(fields, layer, tile) {
  const { fieldName, getColor, hasStreaks } = MAP_LAYERS[layer];
  const outlineMask = getOutlineMask(tile);
  const streakMask = createMask();
  if (hasStreaks) drawWindStreaks(streakMask, fields, tile);

  const pixels = new Uint8ClampedArray(PIXEL_COUNT * CHANNEL_COUNT);
  const columns = listPixelColumns(tile);
  const zoomOpacity = getZoomOpacity(tile.z);

  for (let pixelY = 0; pixelY < TILE_SIZE; pixelY += 1) {
    const lat = getPixelLat(tile.y * TILE_SIZE + pixelY + 0.5, tile.z);
    const rowValues = interpolateRow(fields[fieldName], lat);
    const rowEdgeOpacity = getEdgeOpacity(
      lat,
      GRID_BOUNDS.south,
      GRID_BOUNDS.north,
      EDGE_FADE_DEGREES.lat,
    );

    for (let pixelX = 0; pixelX < TILE_SIZE; pixelX += 1) {
      const { kernel, edgeOpacity } = columns[pixelX];
      const value = applyKernel(kernel, rowValues);
      if (Number.isNaN(value)) continue;

      const pixelIndex = pixelY * TILE_SIZE + pixelX;
      const offset = pixelIndex * CHANNEL_COUNT;
      const { red, green, blue, alpha } = getColor(value);
      const opacity = edgeOpacity * rowEdgeOpacity;
      pixels[offset] = red;
      pixels[offset + 1] = green;
      pixels[offset + 2] = blue;
      pixels[offset + 3] = 255 * alpha * zoomOpacity * opacity;
      if (outlineMask[pixelIndex])
        blendGrey(pixels, offset, BLACK, outlineMask[pixelIndex] * opacity);
      if (streakMask[pixelIndex])
        blendGrey(pixels, offset, WHITE, streakMask[pixelIndex] * opacity);
    }
  }
  return encodePng(pixels);
}

import { hash } from 'node:crypto';
import { range } from 'lodash-es';
import { createMask, drawDisc } from './opacityMask.js';
import { getPixelLat, getPixelLng, TILE_SIZE } from './tileGeometry.js';
import { sampleField } from './weatherGrid.js';

// Lengths are in tile pixels.
const CELL_SIZE = 42;
const MIN_LENGTH = 14;
const MAX_LENGTH = 56;
const LENGTH_PER_MPS = 4;
const SEGMENT_LENGTH = 6;
const TAIL_RADIUS = 0.4;
const HEAD_RADIUS = 1.6;
const HEAD_OPACITY = 0.8;
const JITTER_FRACTION = 0.75;

function sampleWind(fields, worldX, worldY, z) {
  const position = { lat: getPixelLat(worldY, z), lng: getPixelLng(worldX, z) };
  const windU = sampleField(fields.windU, position);
  const windV = sampleField(fields.windV, position);
  return { windU, windV, speed: Math.hypot(windU, windV) };
}

/** Returns the world pixels, one pixel apart, of the streamline that starts in a cell. */
function traceStreak(fields, cellX, cellY, z) {
  const [randomByteX, randomByteY] = hash('md5', `${cellX},${cellY}`, 'buffer');
  let worldX = (cellX + (JITTER_FRACTION * randomByteX) / 255) * CELL_SIZE;
  let worldY = (cellY + (JITTER_FRACTION * randomByteY) / 255) * CELL_SIZE;
  let wind = sampleWind(fields, worldX, worldY, z);
  const length = Math.min(MIN_LENGTH + wind.speed * LENGTH_PER_MPS, MAX_LENGTH);

  const points = [];
  while (points.length < length && wind.speed > 0) {
    points.push({ worldX, worldY });
    worldX += wind.windU / wind.speed;
    worldY -= wind.windV / wind.speed;
    if (points.length % SEGMENT_LENGTH === 0) wind = sampleWind(fields, worldX, worldY, z);
  }
  return points;
}

/**
 * Returns the mask of a tile's streaks. A streak thickens downwind. It depends only on its cell of
 * a worldwide lattice, so it continues in the next tile.
 */
export function createStreakMask(fields, { z, x, y }) {
  const mask = createMask();
  const listCellIndexes = (tileIndex) =>
    range(
      Math.floor((tileIndex * TILE_SIZE - MAX_LENGTH - HEAD_RADIUS) / CELL_SIZE),
      Math.ceil(((tileIndex + 1) * TILE_SIZE + MAX_LENGTH + HEAD_RADIUS) / CELL_SIZE),
    );

  for (const cellY of listCellIndexes(y)) {
    for (const cellX of listCellIndexes(x)) {
      const points = traceStreak(fields, cellX, cellY, z);
      points.forEach(({ worldX, worldY }, index) => {
        const progress = (index + 1) / points.length;
        const radius = TAIL_RADIUS + (HEAD_RADIUS - TAIL_RADIUS) * progress;
        const opacity = HEAD_OPACITY * progress;
        drawDisc(mask, worldX - x * TILE_SIZE, worldY - y * TILE_SIZE, radius, opacity);
      });
    }
  }
  return mask;
}

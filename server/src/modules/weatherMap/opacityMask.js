import { TILE_SIZE } from './tileGeometry.js';

/** A mask holds one opacity byte for each pixel of a tile. */
export function createMask() {
  return new Uint8Array(TILE_SIZE * TILE_SIZE);
}

/** Draws an anti-aliased disc. Overlapping discs keep the higher opacity. */
export function drawDisc(mask, centerX, centerY, radius, opacity) {
  const lastX = Math.min(Math.ceil(centerX + radius), TILE_SIZE - 1);
  const lastY = Math.min(Math.ceil(centerY + radius), TILE_SIZE - 1);
  for (let y = Math.max(Math.floor(centerY - radius), 0); y <= lastY; y += 1) {
    for (let x = Math.max(Math.floor(centerX - radius), 0); x <= lastX; x += 1) {
      const distance = Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2);
      const coverage = Math.min(radius + 0.5 - distance, 1);
      const pixelIndex = y * TILE_SIZE + x;
      mask[pixelIndex] = Math.max(mask[pixelIndex], 255 * coverage * opacity);
    }
  }
}

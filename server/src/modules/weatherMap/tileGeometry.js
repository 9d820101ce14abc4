import { ApiError } from '../../errors.js';

/** Phones draw a tile 256 points wide, so this is twice the density. */
export const TILE_SIZE = 512;

// A world pixel is a Web Mercator position at zoom `z`, counted from the north-west corner.

function getWorldSize(z) {
  return TILE_SIZE * 2 ** z;
}

export function getPixelLng(worldX, z) {
  return (worldX / getWorldSize(z)) * 360 - 180;
}

export function getPixelLat(worldY, z) {
  return (Math.atan(Math.sinh(Math.PI * (1 - (2 * worldY) / getWorldSize(z)))) * 180) / Math.PI;
}

export function getWorldPixel({ lat, lng }, z) {
  return {
    worldX: ((lng + 180) / 360) * getWorldSize(z),
    worldY: ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * getWorldSize(z),
  };
}

/** Returns `[x, y]` from the tile's north-west corner. */
export function getTilePixel(position, { z, x, y }) {
  const { worldX, worldY } = getWorldPixel(position, z);
  return [worldX - x * TILE_SIZE, worldY - y * TILE_SIZE];
}

export function isTileInBounds({ z, x, y }, { south, north, west, east }) {
  return (
    getPixelLng(x * TILE_SIZE, z) < east &&
    getPixelLng((x + 1) * TILE_SIZE, z) > west &&
    getPixelLat(y * TILE_SIZE, z) > south &&
    getPixelLat((y + 1) * TILE_SIZE, z) < north
  );
}

export function assertTileExists({ z, x, y }) {
  if (x >= 2 ** z || y >= 2 ** z) {
    throw new ApiError(
      'invalid_request',
      `x and y must be below ${2 ** z} at z ${z}, received x ${x} and y ${y}`,
    );
  }
}

import { createRateLimiter } from '../../database/rateLimiter.js';
import { createAsyncCache } from '../../utils/asyncCache.js';
import { assertTileExists, isTileInBounds } from './tileGeometry.js';
import { renderEmptyTile, renderTile } from './tileRendering.js';
import { GRID_BOUNDS } from './weatherGrid.js';

const MAX_CACHE_BYTES = 128 * 1024 * 1024;
/** Playback shows 60 hours a minute, and a phone's screen spans up to 20 tiles. */
export const MAX_TILE_RENDERS_PER_MINUTE = 1200;

export function createTileProvider({ database, gridReader }) {
  const tileCache = createAsyncCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (png) => png.length,
  });
  const renderLimiter = createRateLimiter(database, {
    name: 'tile_renders',
    limit: MAX_TILE_RENDERS_PER_MINUTE,
    windowSeconds: 60,
  });

  return {
    /**
     * Returns `{ png, isImmutable }`. A client that has not seen the latest refresh yet gets the
     * current tile instead of a gap. A render counts against the limit of `clientKey`.
     */
    async getTile({ version: requestedVersion, layer, epochHour, ...tile }, clientKey) {
      assertTileExists(tile);
      if (!isTileInBounds(tile, GRID_BOUNDS)) {
        return { png: await renderEmptyTile(), isImmutable: true };
      }

      const tilePath = [layer, epochHour, tile.z, tile.x, tile.y].join('/');
      const cachedPng = tileCache.findValue(`${requestedVersion}/${tilePath}`);
      if (cachedPng) return { png: cachedPng, isImmutable: true };

      const { version } = await gridReader.getGridVersion();
      const png = await tileCache.getValue(`${version}/${tilePath}`, async () => {
        await renderLimiter.consumePoint(clientKey);
        return renderTile(await gridReader.getFields(version, epochHour), layer, tile);
      });
      return { png, isImmutable: version === requestedVersion };
    },
  };
}

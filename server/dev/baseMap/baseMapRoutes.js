import { Router } from 'express';
import { mapValues } from 'lodash-es';
import { createAsyncCache } from '../../src/utils/asyncCache.js';
import { assertTileExists } from '../../src/modules/weatherMap/tileGeometry.js';
import { renderBaseTile } from './baseMapRendering.js';

/** The path of Mapbox's Static Tiles API, for zoom 0 to 19. */
const TILE_PATH =
  /^\/mapbox\/styles\/v1\/mapbox\/dark-v11\/tiles\/256\/(?<z>1?\d)\/(?<x>\d+)\/(?<y>\d+)@2x$/;
const MAX_CACHED_TILE_COUNT = 2000;

export function createBaseMapRouter() {
  const router = Router();
  const tileCache = createAsyncCache({ max: MAX_CACHED_TILE_COUNT });

  router.get(TILE_PATH, async (request, response) => {
    const tile = mapValues(request.params, Number);
    assertTileExists(tile);
    const png = await tileCache.getValue(request.path, () => renderBaseTile(tile));
    response.set('Cache-Control', 'public, max-age=3600').type('png').send(png);
  });

  return router;
}

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { map, max, memoize, min, once } from 'lodash-es';
import { feature } from 'topojson-client';
import { createMask, drawDisc } from './opacityMask.js';
import { getTilePixel, isTileInBounds } from './tileGeometry.js';

const COUNTRY_NAMES = ['South Korea', 'North Korea', 'Japan', 'China'];
/** At a higher zoom, outlines at 1:10 million visibly differ from the base map's coast. */
const MAX_OUTLINE_ZOOM = 8;
const LINE_RADIUS = 1.15;
const LINE_OPACITY = 0.85;

/** Returns the outer `ring` of each of the region's Natural Earth polygons, with its `bounds`. */
const loadOutlines = once(() => {
  const topologyPath = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const topology = JSON.parse(readFileSync(topologyPath));
  return topology.objects.countries.geometries
    .filter(({ properties }) => COUNTRY_NAMES.includes(properties.name))
    .flatMap((multiPolygon) => feature(topology, multiPolygon).geometry.coordinates)
    .map(([outerRing]) => {
      const ring = outerRing.map(([lng, lat]) => ({ lat, lng }));
      const [lats, lngs] = [map(ring, 'lat'), map(ring, 'lng')];
      const bounds = { south: min(lats), north: max(lats), west: min(lngs), east: max(lngs) };
      return { ring, bounds };
    });
});

/** Returns the polygons that can intersect `tile`, each as a closed list of `[x, y]` tile pixels. */
export function listOutlinePolygons(tile) {
  return loadOutlines()
    .filter(({ bounds }) => isTileInBounds(tile, bounds))
    .map(({ ring }) => ring.map((position) => getTilePixel(position, tile)));
}

function drawLine(mask, [startX, startY], [endX, endY]) {
  const length = Math.hypot(endX - startX, endY - startY);
  for (let distance = 0; distance < length; distance += 1) {
    const x = startX + ((endX - startX) * distance) / length;
    const y = startY + ((endY - startY) * distance) / length;
    drawDisc(mask, x, y, LINE_RADIUS, LINE_OPACITY);
  }
}

function createOutlineMask(tile) {
  const mask = createMask();
  for (const points of listOutlinePolygons(tile)) {
    for (let index = 1; index < points.length; index += 1) {
      drawLine(mask, points[index - 1], points[index]);
    }
  }
  return mask;
}

/** Fewer than 70 tiles intersect the weather grid up to MAX_OUTLINE_ZOOM, which bounds the cache. */
const getCachedOutlineMask = memoize(createOutlineMask, ({ z, x, y }) => `${z}/${x}/${y}`);

/** Returns the mask of coasts and borders. A dark base map's own are too faint under the overlay. */
export function getOutlineMask(tile) {
  return tile.z <= MAX_OUTLINE_ZOOM ? getCachedOutlineMask(tile) : createMask();
}

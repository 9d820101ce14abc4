import { createRequire } from 'node:module';
import { map, max, min, once } from 'lodash-es';
import sharp from 'sharp';
import { feature } from 'topojson-client';
import {
  getWorldPixel,
  isTileInBounds,
  TILE_SIZE,
} from '../../src/modules/weatherMap/tileGeometry.js';
import { CITIES } from './cities.js';

// The land is lighter than on a plain dark map, so that the coast reads through the overlay.
const COLORS = { sea: '#171E30', land: '#60657A', coast: '#000000', label: '#FFFFFF' };
const MIN_LABEL_ZOOM = 8;

const require = createRequire(import.meta.url);

/** Returns the outer ring of each country's polygons at 1:10 million, with its bounds. */
const loadOutlines = once(() => {
  const topology = require('world-atlas/countries-10m.json');
  return feature(topology, topology.objects.countries)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map(([outerRing]) => {
      const lngs = map(outerRing, 0);
      const lats = map(outerRing, 1);
      return {
        ring: outerRing,
        bounds: { south: min(lats), north: max(lats), west: min(lngs), east: max(lngs) },
      };
    });
});

/** Resolves to a PNG with the land, its outlines and, from MIN_LABEL_ZOOM, the main cities. */
export function renderBaseTile(tile) {
  function getTilePixel(position) {
    const { worldX, worldY } = getWorldPixel(position, tile.z);
    return [(worldX - tile.x * TILE_SIZE).toFixed(1), (worldY - tile.y * TILE_SIZE).toFixed(1)];
  }

  const polygons = loadOutlines()
    .filter(({ bounds }) => isTileInBounds(tile, bounds))
    .map(
      ({ ring }) => `<polygon points="${ring.map(([lng, lat]) => getTilePixel({ lat, lng }))}"/>`,
    );
  const labels = (tile.z >= MIN_LABEL_ZOOM ? CITIES : []).map((city) => {
    const [x, y] = getTilePixel(city);
    return `<circle cx="${x}" cy="${y}" r="4"/><text x="${x}" y="${y}" dy="-12">${city.name}</text>`;
  });

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">
      <rect width="100%" height="100%" fill="${COLORS.sea}"/>
      <g fill="${COLORS.land}" stroke="${COLORS.coast}" stroke-width="3" stroke-linejoin="round">
        ${polygons.join('')}
      </g>
      <g fill="${COLORS.label}" font-family="sans-serif" font-size="22" font-weight="bold" text-anchor="middle">
        ${labels.join('')}
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

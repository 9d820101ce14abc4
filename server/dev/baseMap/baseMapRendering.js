import sharp from 'sharp';
import { listOutlinePolygons } from '../../src/modules/weatherMap/countryOutlines.js';
import { getTilePixel, TILE_SIZE } from '../../src/modules/weatherMap/tileGeometry.js';
import { CITIES } from './cities.js';

const COLORS = { sea: '#0E1320', land: '#353A49', label: '#FFFFFF' };
const MIN_LABEL_ZOOM = 8;

/** Resolves to a PNG with the land and, from MIN_LABEL_ZOOM, the main cities. */
export function renderBaseTile(tile) {
  const polygons = listOutlinePolygons(tile).map(
    (points) => `<polygon points="${points.flat().map((value) => value.toFixed(1))}"/>`,
  );
  const labels = (tile.z >= MIN_LABEL_ZOOM ? CITIES : []).map((city) => {
    const [x, y] = getTilePixel(city, tile);
    return `<circle cx="${x}" cy="${y}" r="4"/><text x="${x}" y="${y}" dy="-12">${city.name}</text>`;
  });

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">
      <rect width="100%" height="100%" fill="${COLORS.sea}"/>
      <g fill="${COLORS.land}" stroke="${COLORS.sea}">${polygons.join('')}</g>
      <g fill="${COLORS.label}" font-family="sans-serif" font-size="22" font-weight="bold" text-anchor="middle">
        ${labels.join('')}
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

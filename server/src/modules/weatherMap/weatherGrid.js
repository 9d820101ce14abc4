import { memoize, times } from 'lodash-es';
import { HOUR_MS } from '../weather/forecastConversion.js';

export const GRID_BOUNDS = { south: 32, north: 39.5, west: 124.5, east: 131 };

const SPACING_DEGREES = 0.25;
const ROW_COUNT = (GRID_BOUNDS.north - GRID_BOUNDS.south) / SPACING_DEGREES + 1;
const COLUMN_COUNT = (GRID_BOUNDS.east - GRID_BOUNDS.west) / SPACING_DEGREES + 1;

/** In rows from the south-west corner. A field is an array with one value per point. */
export const GRID_POINTS = times(ROW_COUNT * COLUMN_COUNT, (pointIndex) => ({
  lat: GRID_BOUNDS.south + Math.floor(pointIndex / COLUMN_COUNT) * SPACING_DEGREES,
  lng: GRID_BOUNDS.west + (pointIndex % COLUMN_COUNT) * SPACING_DEGREES,
}));

export function getEpochHour(time) {
  return Math.floor(time / HOUR_MS);
}

/**
 * Returns the four indexes around `position` and their Catmull-Rom weights. That spline passes
 * through the grid's values, and has none of the creases of bilinear interpolation.
 */
function createKernel(position, indexCount) {
  const index = Math.floor(position);
  const t = position - index;
  const getIndex = (offset) => Math.min(Math.max(index + offset, 0), indexCount - 1);
  return {
    indexes: [getIndex(-1), getIndex(0), getIndex(1), getIndex(2)],
    weights: [
      ((-0.5 * t + 1) * t - 0.5) * t,
      (1.5 * t - 2.5) * t * t + 1,
      ((-1.5 * t + 2) * t + 0.5) * t,
      (0.5 * t - 0.5) * t * t,
    ],
  };
}

function createRowKernel(lat) {
  return createKernel((lat - GRID_BOUNDS.south) / SPACING_DEGREES, ROW_COUNT);
}

function createColumnKernel(lng) {
  return createKernel((lng - GRID_BOUNDS.west) / SPACING_DEGREES, COLUMN_COUNT);
}

/** Interpolates the sequence whose element `index` is `values[offset + index * stride]`. */
function applyKernel({ indexes, weights }, values, offset, stride) {
  return (
    weights[0] * values[offset + indexes[0] * stride] +
    weights[1] * values[offset + indexes[1] * stride] +
    weights[2] * values[offset + indexes[2] * stride] +
    weights[3] * values[offset + indexes[3] * stride]
  );
}

/**
 * Returns `sampleRow(lat)`, which gives the values of `field` at `lat` and each of `lngs`. Every
 * call overwrites the array that the previous one returned.
 */
export function createRowSampler(field, lngs) {
  const columnKernels = Array.from(lngs, createColumnKernel);
  const sampleGridRow = memoize(
    (rowIndex) =>
      new Float64Array(
        columnKernels.map((kernel) => applyKernel(kernel, field, rowIndex * COLUMN_COUNT, 1)),
      ),
  );
  const values = new Float64Array(lngs.length);

  return function sampleRow(lat) {
    const { indexes, weights } = createRowKernel(lat);
    const [row0, row1, row2, row3] = indexes.map((rowIndex) => sampleGridRow(rowIndex));
    const [weight0, weight1, weight2, weight3] = weights;
    for (let x = 0; x < values.length; x += 1) {
      values[x] = weight0 * row0[x] + weight1 * row1[x] + weight2 * row2[x] + weight3 * row3[x];
    }
    return values;
  };
}

/** Returns NaN outside the grid and next to a grid point whose value is NaN. */
export function sampleField(field, { lat, lng }) {
  const { south, north, west, east } = GRID_BOUNDS;
  if (lat < south || lat > north || lng < west || lng > east) return NaN;

  const rowKernel = createRowKernel(lat);
  const { indexes, weights } = createColumnKernel(lng);
  return indexes.reduce(
    (total, columnIndex, index) =>
      total + weights[index] * applyKernel(rowKernel, field, columnIndex, COLUMN_COUNT),
    0,
  );
}

/**
 * Converts one hour's stored fields for sampling: null becomes NaN, and the wind becomes eastward
 * and northward components, because an angle cannot be interpolated across north.
 */
export function parseFields({ windSpeed, windDirection, windGust, precipMm }) {
  const toField = (values) => Float64Array.from(values, (value) => value ?? NaN);
  const speeds = toField(windSpeed);
  const angles = toField(windDirection).map((degrees) => (degrees * Math.PI) / 180);
  const getComponent = (project) =>
    speeds.map((speed, index) => (speed === 0 ? 0 : -speed * project(angles[index])));

  return {
    windSpeed: speeds,
    windU: getComponent(Math.sin),
    windV: getComponent(Math.cos),
    windGust: toField(windGust),
    precipMm: toField(precipMm),
  };
}

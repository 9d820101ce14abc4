import range from 'lodash/range';
import times from 'lodash/times';

// Each function returns SVG path data in a 400 × 300 view box.

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 300;

function formatPoint([x, y]) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function createPolygonPath(points) {
  return `M${points.map(formatPoint).join('L')}Z`;
}

export function createRectanglePath(x, y, width, height) {
  return `M${formatPoint([x, y])}h${width.toFixed(1)}v${height.toFixed(1)}h${(-width).toFixed(1)}Z`;
}

function createCirclePath(x, y, radius) {
  const arc = `a${formatPoint([radius, radius])} 0 1 0`;
  return `M${formatPoint([x - radius, y])}${arc} ${formatPoint([2 * radius, 0])}${arc} ${formatPoint([-2 * radius, 0])}Z`;
}

/** Returns points that alternate between peaks near `peakY` and passes near `passY`. */
export function createRidgePoints(getRandom, { peakY, passY, step }) {
  const variation = (passY - peakY) * 0.42;
  return range(-step - getRandom(0, 2 * step), SCENE_WIDTH + 2 * step, step).map((x, index) => [
    x + getRandom(-0.25, 0.25) * step,
    index % 2 === 0 ? passY - getRandom(0, variation) : peakY + getRandom(0, variation),
  ]);
}

export function createRidgePath(points) {
  return createPolygonPath([
    ...points,
    [points.at(-1)[0], SCENE_HEIGHT],
    [points[0][0], SCENE_HEIGHT],
  ]);
}

/** Returns the shaded right-hand face of each peak in `points`. */
export function createRidgeShadowPath(points) {
  return range(1, points.length - 1, 2)
    .map((index) => {
      const [[peakX, peakY], [passX, passY]] = points.slice(index, index + 2);
      return createPolygonPath([
        [peakX, peakY],
        [passX, passY],
        [passX + 30, passY + 70],
        [peakX + 16, peakY + 62],
        [peakX - 6, peakY + 30],
      ]);
    })
    .join('');
}

export function createHillsPath(getRandom, ridgeOptions) {
  const points = createRidgePoints(getRandom, ridgeOptions);
  const curves = points.slice(1).map(([x, y], index) => {
    const [previousX, previousY] = points[index];
    const middleX = (previousX + x) / 2;
    return `C${[
      [middleX, previousY],
      [middleX, y],
      [x, y],
    ]
      .map(formatPoint)
      .join(' ')}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}V${SCENE_HEIGHT}H-100Z`;
}

export function createPinePath(x, baseY, height) {
  const rightOutline = [
    [0.15, 0.66],
    [0.08, 0.66],
    [0.23, 0.38],
    [0.13, 0.38],
    [0.3, 0.1],
    [0.03, 0.1],
    [0.03, -0.1],
  ];
  const leftOutline = rightOutline.map(([offset, level]) => [-offset, level]).reverse();
  return createPolygonPath(
    [[0, 1], ...rightOutline, ...leftOutline].map(([offset, level]) => [
      x + offset * height,
      baseY - level * height,
    ]),
  );
}

export function createTreeLinePath(getRandom, { baseY, height, step }) {
  return (
    range(0, SCENE_WIDTH + step, step)
      .map((x) =>
        createPinePath(
          x + getRandom(-0.4, 0.4) * step,
          baseY + getRandom(0, 8),
          height * getRandom(0.65, 1.15),
        ),
      )
      .join('') + createRectanglePath(0, baseY, SCENE_WIDTH, SCENE_HEIGHT - baseY)
  );
}

/** Returns pines at both edges, which leave the centre clear for the tent. */
export function createEdgePinesPath(getRandom, height) {
  return [8, 36, 66, 334, 364, 392]
    .map((x) => createPinePath(x + getRandom(-8, 8), 240, height * getRandom(0.6, 1.1)))
    .join('');
}

export function createStarsPath(getRandom) {
  return times(22, () =>
    createCirclePath(getRandom(0, SCENE_WIDTH), getRandom(4, 96), getRandom(0.4, 1.1)),
  ).join('');
}

/** Returns the sun's reflection: ripples that widen from `topY` down. */
export function createRipplesPath(getRandom, { centerX, topY, rowCount }) {
  return times(rowCount, (index) => {
    const width = getRandom(26, 54) + index * 9;
    return createRectanglePath(
      centerX - width / 2 + getRandom(-12, 12),
      topY + index * 6.5,
      width,
      1.4,
    );
  }).join('');
}

/** Returns the paths of a row of buildings and of their lit windows. */
export function createSkylinePaths(getRandom, { minRoofY, maxRoofY, step }) {
  const buildings = range(-10, SCENE_WIDTH, step).map((x) => ({
    x,
    roofY: getRandom(minRoofY, maxRoofY),
  }));
  const windows = buildings.flatMap(({ x, roofY }) =>
    range(roofY + 7, 214, 9).flatMap((y) =>
      range(x + 5, x + step - 8, 7).map((windowX) => [windowX, y]),
    ),
  );
  return {
    buildingsPath: buildings
      .map(({ x, roofY }) => createRectanglePath(x, roofY, step - 3, SCENE_HEIGHT - roofY))
      .join(''),
    windowsPath: windows
      .filter(() => getRandom(0, 1) < 0.36)
      .map(([x, y]) => createRectanglePath(x, y, 3, 4))
      .join(''),
  };
}

import {
  createEdgePinesPath,
  createHillsPath,
  createPinePath,
  createRectanglePath,
  createRidgePath,
  createRidgePoints,
  createRidgeShadowPath,
  createRipplesPath,
  createSkylinePaths,
  createTreeLinePath,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './scenePaths';

const GROUND_PATH = 'M0 236Q200 212 400 236V300H0Z';
const LIGHT_COLOR = '#FFE2A3';

function createWaterLayers(getRandom, { sunX, horizonY, fill }) {
  const rowCount = Math.floor((222 - horizonY) / 7);
  return [
    { fill, path: createRectanglePath(0, horizonY, SCENE_WIDTH, SCENE_HEIGHT - horizonY) },
    {
      fill: LIGHT_COLOR,
      opacity: 0.5,
      path: createRipplesPath(getRandom, { centerX: sunX, topY: horizonY + 4, rowCount }),
    },
  ];
}

function createMountainLayers(getRandom) {
  const summitPoints = createRidgePoints(getRandom, { peakY: 92, passY: 158, step: 56 });
  return [
    { fill: '#74598C', path: createRidgePath(summitPoints) },
    { fill: '#5F4B7C', path: createRidgeShadowPath(summitPoints) },
    {
      fill: '#443C69',
      path: createRidgePath(createRidgePoints(getRandom, { peakY: 154, passY: 190, step: 44 })),
    },
    {
      fill: '#28264A',
      path: createRidgePath(createRidgePoints(getRandom, { peakY: 192, passY: 212, step: 38 })),
    },
    { fill: '#13132A', path: GROUND_PATH + createEdgePinesPath(getRandom, 80) },
  ];
}

function createValleyLayers(getRandom) {
  const createSlopesPath = (rimY, floorY) =>
    createRidgePath(
      [0, 50, 100, 150, 200, 250, 300, 350, 400].map((x) => [
        x,
        floorY - (Math.abs(x - 200) / 200) * (floorY - rimY) + getRandom(-9, 9),
      ]),
    );
  return [
    { fill: '#5C7396', path: createSlopesPath(62, 158) },
    { fill: '#3A5475', path: createSlopesPath(98, 180) },
    { fill: '#223853', path: createSlopesPath(150, 190) },
    { fill: '#101D2E', path: GROUND_PATH },
    {
      fill: '#7FB6CF',
      opacity: 0.75,
      path: 'M198 192C236 197 270 204 268 220C266 240 284 262 250 300H352C356 262 296 240 290 220C286 201 236 195 206 191Z',
    },
    { fill: '#0B1522', path: createEdgePinesPath(getRandom, 70) },
  ];
}

function createBeachLayers(getRandom, sunX) {
  return [
    { fill: '#6B4A80', path: 'M-10 158Q30 122 66 140Q92 144 118 158Z' },
    ...createWaterLayers(getRandom, { sunX, horizonY: 157, fill: '#5B4887' }),
    { fill: '#F6D5C4', opacity: 0.6, path: 'M0 212C70 198 130 216 210 208S340 220 400 208V300H0Z' },
    { fill: '#7A5560', path: 'M0 215C70 203 130 219 210 212S340 225 400 212V300H0Z' },
    { fill: '#45303F', path: 'M0 234C110 216 250 226 400 240V300H0Z' },
    {
      fill: '#241A2C',
      path: `M0 256C130 250 260 272 400 258V300H0Z${createPinePath(20, 258, 96)}${createPinePath(56, 258, 66)}`,
    },
  ];
}

function createLakeLayers(getRandom, sunX) {
  return [
    { fill: '#4F8399', path: createHillsPath(getRandom, { peakY: 108, passY: 160, step: 76 }) },
    { fill: '#37677F', path: createHillsPath(getRandom, { peakY: 146, passY: 174, step: 62 }) },
    ...createWaterLayers(getRandom, { sunX, horizonY: 174, fill: '#28546F' }),
    { fill: '#0C1C2B', path: GROUND_PATH + createEdgePinesPath(getRandom, 52) },
  ];
}

function createForestLayers(getRandom) {
  return [
    { fill: '#528A70', path: createHillsPath(getRandom, { peakY: 112, passY: 152, step: 80 }) },
    { fill: '#336853', path: createTreeLinePath(getRandom, { baseY: 176, height: 40, step: 15 }) },
    { fill: '#1C4537', path: createTreeLinePath(getRandom, { baseY: 212, height: 58, step: 25 }) },
    { fill: '#0B211B', path: GROUND_PATH + createEdgePinesPath(getRandom, 138) },
  ];
}

function createIslandLayers(getRandom, sunX) {
  return [
    { fill: '#4D8B9C', path: 'M40 158Q66 128 88 143Q108 138 132 158ZM340 158Q372 136 410 158Z' },
    ...createWaterLayers(getRandom, { sunX, horizonY: 157, fill: '#1F6A82' }),
    { fill: LIGHT_COLOR, opacity: 0.22, path: 'M301 118L400 94V134Z' },
    { fill: '#EDE6DA', path: 'M294 160L297 122H305L308 160Z' },
    { fill: '#C9574F', path: 'M295.6 140L296.2 132H305.8L306.4 140ZM295 115L301 108L307 115Z' },
    { fill: LIGHT_COLOR, path: createRectanglePath(297.5, 115, 7, 7) },
    { fill: '#16465A', path: 'M244 186Q266 160 290 157Q320 152 334 168Q352 172 364 186Z' },
    { fill: '#BFE3DF', opacity: 0.45, path: 'M4 300Q40 220 200 217Q360 220 396 300Z' },
    {
      fill: '#0B2430',
      path: `M14 300Q50 222 200 220Q350 222 386 300Z${createPinePath(84, 250, 62)}`,
    },
  ];
}

function createCityLayers(getRandom) {
  const farSkyline = createSkylinePaths(getRandom, { minRoofY: 122, maxRoofY: 172, step: 24 });
  const nearSkyline = createSkylinePaths(getRandom, { minRoofY: 142, maxRoofY: 196, step: 33 });
  return [
    { fill: '#63578F', path: 'M296 190L298 104H292V93H298.5L300 58L301.5 93H308V104H302L304 190Z' },
    {
      fill: '#63578F',
      path: farSkyline.buildingsPath + createRectanglePath(0, 180, SCENE_WIDTH, 120),
    },
    { fill: '#302D5A', path: nearSkyline.buildingsPath },
    { fill: LIGHT_COLOR, opacity: 0.75, path: nearSkyline.windowsPath },
    { fill: '#1C1B3C', path: createHillsPath(getRandom, { peakY: 208, passY: 224, step: 20 }) },
    { fill: '#101026', path: GROUND_PATH },
  ];
}

function createRiverLayers(getRandom) {
  return [
    { fill: '#96687A', path: createHillsPath(getRandom, { peakY: 112, passY: 154, step: 70 }) },
    { fill: '#674C66', path: createHillsPath(getRandom, { peakY: 144, passY: 164, step: 58 }) },
    { fill: '#3D344F', path: createRectanglePath(0, 166, SCENE_WIDTH, 134) },
    {
      fill: '#EBAE88',
      opacity: 0.85,
      path: 'M268 166C210 170 150 171 168 180C186 189 70 190 0 204V250H150C150 212 290 200 246 183C226 175 268 171 296 166Z',
    },
    {
      fill: LIGHT_COLOR,
      opacity: 0.6,
      path: createRipplesPath(getRandom, { centerX: 120, topY: 198, rowCount: 4 }),
    },
    {
      fill: '#191627',
      path: `${GROUND_PATH}${createPinePath(338, 238, 58)}${createPinePath(372, 240, 84)}`,
    },
  ];
}

/**
 * One scene per location type. `skyColors` run from the zenith to the horizon, and
 * `createLayers(getRandom, sunX)` returns `{ path, fill, opacity? }` from back to front.
 */
export const SCENES = {
  mountain: {
    skyColors: ['#232857', '#C56C6C', '#F3B673'],
    sunY: 116,
    createLayers: createMountainLayers,
  },
  valley: {
    skyColors: ['#172348', '#6C7FAE', '#F2C59B'],
    sunY: 112,
    createLayers: createValleyLayers,
  },
  beach: {
    skyColors: ['#33296A', '#DB7480', '#FBC981'],
    sunY: 146,
    createLayers: createBeachLayers,
  },
  lake: { skyColors: ['#0F2B4C', '#3F839D', '#EFD49D'], sunY: 116, createLayers: createLakeLayers },
  forest: {
    skyColors: ['#11303A', '#4A8871', '#E2D596'],
    sunY: 112,
    createLayers: createForestLayers,
  },
  island: {
    skyColors: ['#14305C', '#4E9CB0', '#FAD3A0'],
    sunY: 138,
    createLayers: createIslandLayers,
  },
  city: { skyColors: ['#171A45', '#7A559B', '#F0A088'], sunY: 104, createLayers: createCityLayers },
  river: {
    skyColors: ['#2B2750', '#B9727A', '#FAC584'],
    sunY: 118,
    createLayers: createRiverLayers,
  },
};

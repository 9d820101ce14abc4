// A stop is [value, red, green, blue, alpha]. The app's weatherScales.js has the same colours.
const WIND_STOPS = [
  [0, 0x27, 0x40, 0x8b, 1],
  [4, 0x1f, 0x8f, 0xa8, 1],
  [7, 0x4c, 0xb8, 0x72, 1],
  [10, 0xe3, 0xc9, 0x4a, 1],
  [14, 0xef, 0x7d, 0x3c, 1],
  [20, 0xd2, 0x3c, 0x78, 1],
];
const RAIN_STOPS = [
  [0, 0x2b, 0x3f, 0x73, 0.35],
  [0.5, 0x3f, 0x7f, 0xd9, 0.85],
  [2, 0x45, 0xc4, 0xde, 1],
  [5, 0x9b, 0xe5, 0x8c, 1],
  [10, 0xf2, 0xd6, 0x5c, 1],
  [20, 0xd9, 0x5b, 0xc8, 1],
];

// Finer steps are invisible, and shorten the runs of equal pixels that PNG compresses.
const WIND_SCALE = { stops: WIND_STOPS, stepsPerUnit: 8 };
const RAIN_SCALE = { stops: RAIN_STOPS, stepsPerUnit: 40 };

export const MAP_LAYERS = {
  wind: { fieldName: 'windSpeed', colorScale: WIND_SCALE, hasStreaks: true },
  gust: { fieldName: 'windGust', colorScale: WIND_SCALE, hasStreaks: true },
  rain: { fieldName: 'precipMm', colorScale: RAIN_SCALE, hasStreaks: false },
};

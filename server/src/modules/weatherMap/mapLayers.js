/** Finer steps are invisible, and shorten the runs of equal pixels that PNG compresses. */
const PALETTE_STEPS_PER_UNIT = { wind: 8, rain: 40 };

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

function interpolateStops(stops, value) {
  const upperIndex = stops.findIndex(([stopValue], index) => index > 0 && stopValue >= value);
  const [lowerValue, ...lowerChannels] = stops[upperIndex - 1];
  const [upperValue, ...upperChannels] = stops[upperIndex];
  const fraction = (value - lowerValue) / (upperValue - lowerValue);
  const [red, green, blue, alpha] = lowerChannels.map(
    (channel, index) => channel + (upperChannels[index] - channel) * fraction,
  );
  return { red, green, blue, alpha };
}

/** Returns `getColor(value)`, a table lookup. A value outside `stops` takes the nearest stop. */
function createPalette(stops, stepsPerUnit) {
  const [maxValue] = stops.at(-1);
  const maxIndex = maxValue * stepsPerUnit;
  const colors = Array.from({ length: maxIndex + 1 }, (_value, index) =>
    interpolateStops(stops, index / stepsPerUnit),
  );
  return (value) => colors[Math.min(Math.max(Math.round(value * stepsPerUnit), 0), maxIndex)];
}

const getWindColor = createPalette(WIND_STOPS, PALETTE_STEPS_PER_UNIT.wind);
const getRainColor = createPalette(RAIN_STOPS, PALETTE_STEPS_PER_UNIT.rain);

export const MAP_LAYERS = {
  wind: { fieldName: 'windSpeed', getColor: getWindColor, hasStreaks: true },
  gust: { fieldName: 'windGust', getColor: getWindColor, hasStreaks: true },
  rain: { fieldName: 'precipMm', getColor: getRainColor, hasStreaks: false },
};

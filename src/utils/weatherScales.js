import clamp from 'lodash/clamp';

/** Colour stops in m/s. The server's overlay tiles use the same stops. */
export const WIND_SCALE = [
  { value: 0, color: '#27408B' },
  { value: 4, color: '#1F8FA8' },
  { value: 7, color: '#4CB872' },
  { value: 10, color: '#E3C94A' },
  { value: 14, color: '#EF7D3C' },
  { value: 20, color: '#D23C78' },
];

/** Colour stops in mm per hour. The server's overlay tiles use the same stops. */
export const RAIN_SCALE = [
  { value: 0, color: '#2B3F73' },
  { value: 0.5, color: '#3F7FD9' },
  { value: 2, color: '#45C4DE' },
  { value: 5, color: '#9BE58C' },
  { value: 10, color: '#F2D65C' },
  { value: 20, color: '#D95BC8' },
];

/** WIND_SCALE with both ends lightened to a contrast of 4.5 on card backgrounds. */
const WIND_TEXT_SCALE = [
  { value: 0, color: '#8FA9F0' },
  { value: 4, color: '#4DBDD6' },
  { value: 7, color: '#5CC882' },
  { value: 10, color: '#E3C94A' },
  { value: 14, color: '#F58B4F' },
  { value: 20, color: '#F57AA8' },
];

function parseChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns the #RRGGBB colour at `value`; a value outside `scale` takes the nearest stop. */
function interpolateColor(scale, value) {
  const clampedValue = clamp(value, scale[0].value, scale[scale.length - 1].value);
  const upperIndex = scale.findIndex((stop, index) => index > 0 && stop.value >= clampedValue);
  const lowerStop = scale[upperIndex - 1];
  const upperStop = scale[upperIndex];
  const fraction = (clampedValue - lowerStop.value) / (upperStop.value - lowerStop.value);
  const upperChannels = parseChannels(upperStop.color);
  const hexChannels = parseChannels(lowerStop.color).map((channel, index) =>
    Math.round(channel + (upperChannels[index] - channel) * fraction)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('').toUpperCase()}`;
}

export function getWindColor(speedMps) {
  return interpolateColor(WIND_SCALE, speedMps);
}

export function getWindTextColor(speedMps) {
  return interpolateColor(WIND_TEXT_SCALE, speedMps);
}

export function getRainColor(precipMm) {
  return interpolateColor(RAIN_SCALE, precipMm);
}

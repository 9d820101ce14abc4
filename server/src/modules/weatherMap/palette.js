import { times } from 'lodash-es';

function interpolateStops(stops, value) {
  const upperIndex = stops.findIndex(([stopValue], index) => index > 0 && stopValue >= value);
  const [lowerValue, ...lowerChannels] = stops[upperIndex - 1];
  const [upperValue, ...upperChannels] = stops[upperIndex];
  const fraction = (value - lowerValue) / (upperValue - lowerValue);
  return lowerChannels.map(
    (channel, index) => channel + (upperChannels[index] - channel) * fraction,
  );
}

/** `colors[index]` is the RGBA pixel of the value `index / stepsPerUnit`, up to the last stop. */
export function createPalette({ stops, stepsPerUnit }, opacity) {
  const [maxValue] = stops.at(-1);
  const channels = times(maxValue * stepsPerUnit + 1, (index) => {
    const [red, green, blue, alpha] = interpolateStops(stops, index / stepsPerUnit);
    return [red, green, blue, 255 * alpha * opacity];
  });
  return { colors: new Int32Array(Uint8ClampedArray.from(channels.flat()).buffer), stepsPerUnit };
}

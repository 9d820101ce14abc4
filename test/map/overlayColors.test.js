import { MAP_LAYERS } from '../../server/src/modules/weatherMap/mapLayers';
import { RAIN_SCALE, WIND_SCALE } from '../../src/utils/weatherScales';

function formatHexColor({ red, green, blue }) {
  const hexChannels = [red, green, blue].map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${hexChannels.join('').toUpperCase()}`;
}

test.each([
  ['wind', WIND_SCALE],
  ['gust', WIND_SCALE],
  ['rain', RAIN_SCALE],
])("the %s legend has the colours of the server's tiles", (layer, legendStops) => {
  const { getColor } = MAP_LAYERS[layer];

  const tileStops = legendStops.map(({ value }) => ({
    value,
    color: formatHexColor(getColor(value)),
  }));

  expect(tileStops).toEqual(legendStops);
});

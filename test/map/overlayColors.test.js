import { MAP_LAYERS } from '../../server/src/modules/weatherMap/mapLayers';
import { RAIN_SCALE, WIND_SCALE } from '../../src/utils/weatherScales';

function formatHexColor(channels) {
  const hexChannels = channels.map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${hexChannels.join('').toUpperCase()}`;
}

test.each([
  ['wind', WIND_SCALE],
  ['gust', WIND_SCALE],
  ['rain', RAIN_SCALE],
])("the %s legend has the colours of the server's tiles", (layer, legendStops) => {
  const tileStops = MAP_LAYERS[layer].colorScale.stops.map(([value, red, green, blue]) => ({
    value,
    color: formatHexColor([red, green, blue]),
  }));

  expect(tileStops).toEqual(legendStops);
});

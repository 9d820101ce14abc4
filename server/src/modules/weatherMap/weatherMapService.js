import { createGridReader } from './gridReader.js';
import { createGridRefresh } from './gridRefresh.js';
import { createMarkerProvider } from './markerProvider.js';
import { createTileProvider } from './tileProvider.js';

/** Only `refreshGrid` calls Windy. Every other method reads the stored grid. */
export function createWeatherMapService(services) {
  const gridReader = createGridReader(services);

  return {
    refreshGrid: createGridRefresh(services),
    getMapForecast: gridReader.getMapForecast,
    ...createTileProvider({ ...services, gridReader }),
    ...createMarkerProvider({ ...services, gridReader }),
  };
}

import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { fakeAdapters } from './fakeAdapters';
import { mockServer } from './mockServer';
import { advanceTime, renderApp } from './renderApp';

export const MAP_SIZE = { width: 390, height: 760 };
export const CURRENT_EPOCH_HOUR = Date.parse('2027-05-14T10:00:00+09:00') / 3_600_000;
export const TEST_MAP_FORECAST = {
  version: 7,
  fetchedAt: '2027-05-14T09:05:00+09:00',
  firstEpochHour: CURRENT_EPOCH_HOUR,
  hourCount: 72,
};

export function createTestMarker(fields) {
  return {
    id: randomUUID(),
    lat: 37.62,
    lng: 128.74,
    region: 'gangwon',
    locationTypes: [],
    floorTypes: [],
    amenities: [],
    isOutdoor: false,
    ...fields,
  };
}

/** `getValue({ layer, hourIndex })` is the value of every marker. */
export function mockMapServer({
  markers = [createTestMarker()],
  getValue = () => 3.4,
  catalogueVersion = 'first',
} = {}) {
  mockServer.onGet('/map/forecast').reply(200, TEST_MAP_FORECAST);
  mockServer.onGet('/map/markers').reply(200, { catalogueVersion, items: markers });
  mockServer.onGet('/map/marker-values').reply(({ params: { layer, epochHour } }) => {
    const value = getValue({ layer, hourIndex: epochHour - CURRENT_EPOCH_HOUR });
    return [200, { catalogueVersion, layer, values: markers.map(() => value) }];
  });
}

/** Opens the Map tab and sends the events that a native map sends when it appears. */
export async function renderMap() {
  await renderApp({ path: 'map' });
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  fireEvent(screen.getByTestId('map-view'), 'mapReady');
  await advanceTime(50);
}

/** Waits for the slider's debounce and for the requests that follow it. */
export async function moveSlider(hourIndex) {
  fireEvent(screen.getByLabelText('Forecast hour'), 'valueChange', hourIndex);
  await advanceTime(200);
  await advanceTime(50);
}

export function getRequestedRegion() {
  return fakeAdapters.map.animateToRegion.mock.lastCall[0];
}

export function completeRegionChange(region) {
  fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', region);
}

/** Returns the props of each UrlTile, in the order of mounting. */
export function listTileLayers() {
  return screen.getAllByTestId('map-tile-layer').map(({ props: { testID, ...props } }) => props);
}

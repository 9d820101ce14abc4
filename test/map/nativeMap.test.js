import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fakeAdapters } from '../support/fakeAdapters';
import { setAppState } from '../support/fakeDevice';
import {
  CURRENT_EPOCH_HOUR,
  listTileLayers,
  mockMapServer,
  moveSlider,
  renderMap,
  TEST_MAP_FORECAST,
} from '../support/mapScreen';
import { listRequests, mockServer } from '../support/mockServer';
import { advanceTime, pressControl } from '../support/renderApp';

function getOverlayUrl() {
  return listTileLayers()[1].urlTemplate;
}

function layOutMarker() {
  fireEvent(screen.getByRole('button', { name: /^Campsite/ }), 'layout');
}

beforeEach(async () => {
  mockMapServer({ getValue: ({ hourIndex }) => (hourIndex < 5 ? 3.4 : 8.7) });
  await renderMap();
});

describe('props of the native map', () => {
  test("hides the platform's base map", () => {
    const expectedMapType = Platform.select({ android: 'none', ios: 'standard' });

    expect(screen.getByTestId('map-view')).toHaveProp('mapType', expectedMapType);
    expect(listTileLayers()[0].shouldReplaceMapContent).toBe(true);
  });

  test('turns off rotation and pitch', () => {
    expect(screen.getByTestId('map-view').props).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  test("leaves the bottom left corner to the platform's logo and Legal link", () => {
    expect(screen.getByRole('button', { name: /© Mapbox/ })).toHaveStyle({ alignSelf: 'flex-end' });
    expect(screen.getByTestId('map-view').props.legalLabelInsets).toMatchObject({
      left: 62,
      right: 0,
    });
  });

  test("draws Mapbox's dark style first", () => {
    expect(listTileLayers()[0]).toMatchObject({
      urlTemplate:
        'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=',
      zIndex: -2,
    });
  });

  test('draws the weather second and higher, without a tile cache', () => {
    expect(listTileLayers()[1]).toEqual({
      urlTemplate: `http://localhost:4000/map/tiles/7/wind/${CURRENT_EPOCH_HOUR}/{z}/{x}/{y}.png`,
      tileSize: 512,
      zIndex: -1,
    });
  });

  test('leaves the base layer unchanged when the layer and the hour change', async () => {
    const [initialBaseLayer] = listTileLayers();

    await pressControl('Rain', 'tab');
    await moveSlider(5);

    expect(getOverlayUrl()).toContain(`/rain/${CURRENT_EPOCH_HOUR + 5}/`);
    expect(listTileLayers()[0]).toEqual(initialBaseLayer);
  });

  test("puts a marker's tip on its position on both platforms", () => {
    expect(screen.getByTestId('map-marker').props).toMatchObject({
      coordinate: { latitude: 37.62, longitude: 128.74 },
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -22 },
    });
    expect(screen.getByRole('button', { name: /^Campsite/ })).toHaveStyle({ height: 44 });
  });
});

describe('marker bitmaps', () => {
  test('stops tracking view changes after layout', () => {
    expect(screen.getByTestId('map-marker')).toHaveProp('tracksViewChanges', true);

    layOutMarker();

    expect(screen.getByTestId('map-marker')).toHaveProp('tracksViewChanges', false);
  });

  test('redraws a marker when the hour changes its value', async () => {
    layOutMarker();

    await moveSlider(5);

    expect(fakeAdapters.map.redrawMarker.mock.calls).toEqual([
      ['Campsite · wind 3.4 m/s'],
      ['Campsite · wind 8.7 m/s'],
    ]);
  });

  test('does not redraw a marker whose value stays the same', async () => {
    layOutMarker();
    fakeAdapters.map.redrawMarker.mockClear();

    await moveSlider(4);

    expect(fakeAdapters.map.redrawMarker).not.toHaveBeenCalled();
  });

  test('redraws a marker when it is selected', async () => {
    layOutMarker();
    fakeAdapters.map.redrawMarker.mockClear();

    await pressControl(/^Campsite/);

    expect(fakeAdapters.map.redrawMarker).toHaveBeenCalledTimes(1);
  });
});

describe('timeline', () => {
  test("shows the current hour in Seoul and the forecast's time", () => {
    expect(screen.getByText('Today 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Windy.com · updated 09:05')).toBeOnTheScreen();
  });

  test('loads only the hour at which the slider stops', async () => {
    fireEvent(screen.getByLabelText('Forecast hour'), 'valueChange', 10);
    await advanceTime(50);

    await moveSlider(30);

    const requestedHours = listRequests('get', '/map/marker-values').map(
      ({ params }) => params.epochHour,
    );
    expect(requestedHours).toEqual([CURRENT_EPOCH_HOUR, CURRENT_EPOCH_HOUR + 30]);
  });

  test('Now returns to the current hour', async () => {
    await moveSlider(30);
    expect(screen.getByText('Saturday 16:00')).toBeOnTheScreen();

    await pressControl('Now');

    expect(screen.getByText('Today 10:00')).toBeOnTheScreen();
  });

  test('playback advances one hour a second', async () => {
    await pressControl('Play the forecast');

    await advanceTime(1000);
    await advanceTime(1000);

    expect(screen.getByText('Today 12:00')).toBeOnTheScreen();
  });

  test('playback stops at the last hour', async () => {
    await moveSlider(70);
    await pressControl('Play the forecast');

    await advanceTime(1000);

    expect(screen.getByText('Monday 09:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play the forecast' })).toBeOnTheScreen();
  });

  test('Play at the last hour starts from the current hour', async () => {
    await moveSlider(71);

    await pressControl('Play the forecast');
    await advanceTime(1000);

    expect(screen.getByText('Today 11:00')).toBeOnTheScreen();
  });

  test('playback stops when the app goes to the background', async () => {
    await pressControl('Play the forecast');

    await setAppState('background');
    await advanceTime(1000);

    expect(screen.getByText('Today 10:00')).toBeOnTheScreen();
  });

  test('keeps the selected time when a newer forecast starts an hour later', async () => {
    await moveSlider(30);
    mockServer
      .onGet('/map/forecast')
      .reply(200, { ...TEST_MAP_FORECAST, version: 8, firstEpochHour: CURRENT_EPOCH_HOUR + 1 });

    await advanceTime(61_000);

    expect(getOverlayUrl()).toContain(`/8/wind/${CURRENT_EPOCH_HOUR + 30}/`);
  });
});

test.each([
  ['Campsite data: Korea Tourism Organization', 'https://www.gocamping.or.kr'],
  ['Windy.com', 'https://www.windy.com'],
  ['© Mapbox', 'https://www.mapbox.com/about/maps'],
  ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['Improve this map', 'https://www.mapbox.com/map-feedback'],
])('the attribution link "%s" opens its page', async (label, expectedUrl) => {
  await pressControl(/© Mapbox © OpenStreetMap/);

  await pressControl(label);

  expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: expectedUrl });
});

import { screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { createTestCampsite } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { setLocationPermission, setOnline } from '../support/fakeDevice';
import {
  completeRegionChange,
  createTestMarker,
  getRequestedRegion,
  listTileLayers,
  mockMapServer,
  moveSlider,
  renderMap,
} from '../support/mapScreen';
import { createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, storeSlice } from '../support/renderApp';

const GANGWON_MARKER = createTestMarker();
const NEARBY_MARKER = createTestMarker({ lng: 128.75 });
const JEJU_MARKER = createTestMarker({ lat: 33.4, lng: 126.5, region: 'jeju' });

function listMarkerLatitudes() {
  return screen.queryAllByTestId('map-marker').map((marker) => marker.props.coordinate.latitude);
}

function getCountryRegion() {
  return screen.getByTestId('map-view').props.initialRegion;
}

describe('markers', () => {
  test.each([
    ['Gusts', 13.9, 'Campsite · gusts 13.9 m/s'],
    ['Gusts', 14, 'Campsite · gusts 14.0 m/s · strong wind warning'],
    ['Rain', 15, 'Campsite · rain 15 mm'],
  ])('labels a marker on the %s layer with %d', async (layerLabel, value, expectedLabel) => {
    mockMapServer({ getValue: ({ layer }) => (layer === 'wind' ? 1 : value) });
    await renderMap();

    await pressControl(layerLabel, 'tab');

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('pressing a cluster zooms in until it splits', async () => {
    mockMapServer({ markers: [GANGWON_MARKER, NEARBY_MARKER] });
    await renderMap();

    await pressControl('2 campsites');
    completeRegionChange(getRequestedRegion());

    expect(screen.getAllByRole('button', { name: /^Campsite/ })).toHaveLength(2);
  });

  test("drops the previous hour's value when the next fails to load", async () => {
    mockMapServer();
    await renderMap();
    mockServer.onGet('/map/marker-values').networkError();

    await moveSlider(5);

    expect(screen.getByRole('button', { name: 'Campsite' })).toBeOnTheScreen();
  });

  test('reloads the list when the values belong to a newer catalogue', async () => {
    mockMapServer({ markers: [GANGWON_MARKER] });
    await renderMap();
    mockMapServer({ markers: [GANGWON_MARKER, JEJU_MARKER], catalogueVersion: 'second' });

    await moveSlider(5);
    await advanceTime(50);

    expect(await screen.findAllByRole('button', { name: /wind 3.4/ })).toHaveLength(2);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    const calmIndexesByDate = { '2027-05-14': [1], '2027-05-15': [0], '2027-05-16': [] };
    mockMapServer({ markers: [GANGWON_MARKER, JEJU_MARKER] });
    mockServer
      .onGet('/map/marker-matches')
      .reply(({ params }) => [
        200,
        { catalogueVersion: 'first', markerIndexes: calmIndexesByDate[params.date] },
      ]);
    await renderMap();
  });

  test('applies a Search filter', async () => {
    await pressControl('Filters');
    await pressControl('Jeju');
    await pressControl('Show 1 campsite');

    expect(listMarkerLatitudes()).toEqual([JEJU_MARKER.lat]);
  });

  test('"Calm and dry" shows its thresholds with its matches', async () => {
    await pressControl(/Calm and dry/, 'switch');

    expect(screen.getByText('Gusts ≤ 8 m/s, rain ≤ 1 mm')).toBeOnTheScreen();
    expect(listMarkerLatitudes()).toEqual([JEJU_MARKER.lat]);
  });

  test('"Calm and dry" follows the day of the slider', async () => {
    await pressControl(/Calm and dry/, 'switch');

    await moveSlider(14);

    expect(screen.getByText('1 calm and dry · Sat 15')).toBeOnTheScreen();
    expect(listMarkerLatitudes()).toEqual([GANGWON_MARKER.lat]);
  });

  test('Reset turns off "Calm and dry" when it is the only filter', async () => {
    await pressControl(/Calm and dry/, 'switch');
    await pressControl('Filters, 1 on');

    await pressControl('Reset');

    expect(screen.getByRole('button', { name: 'Show 2 campsites' })).toBeOnTheScreen();
  });

  test('Clear filters restores every marker when none matches', async () => {
    await pressControl(/Calm and dry/, 'switch');
    await moveSlider(40);

    await pressControl('Clear filters');

    expect(listMarkerLatitudes()).toHaveLength(2);
  });

  test('presents no campsite as calm when the matches fail to load', async () => {
    mockServer.onGet('/map/marker-matches').networkError();

    await pressControl(/Calm and dry/, 'switch');

    expect(screen.getByText('Campsites didn’t load')).toBeOnTheScreen();
    expect(listMarkerLatitudes()).toEqual([]);
  });
});

describe('location', () => {
  beforeEach(() => mockMapServer());

  test('does not ask for the permission when the map opens', async () => {
    await renderMap();

    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('opens on the user when the permission was granted earlier', async () => {
    setLocationPermission('granted');

    await renderMap();

    expect(getRequestedRegion().longitude).toBe(126.978);
  });

  test('Locate me zooms in on the user', async () => {
    setLocationPermission('undetermined', 'granted');
    await renderMap();

    await pressControl('Locate me');

    expect(getRequestedRegion().longitudeDelta).toBeLessThan(0.5);
    expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  });

  test('centres on the country when the user denies the permission', async () => {
    setLocationPermission('undetermined', 'denied');
    await renderMap();

    await pressControl('Locate me');

    expect(getRequestedRegion()).toEqual(getCountryRegion());
    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
  });

  test('offers the settings for a denied permission', async () => {
    setLocationPermission('denied');
    await renderMap();

    await pressControl('Open settings');

    expect(fakeAdapters.systemActions.openSettings).toHaveBeenCalled();
  });

  test('stays on the country for a user abroad', async () => {
    setLocationPermission('granted');
    getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 35.68, longitude: 139.69 } });

    await renderMap();

    expect(fakeAdapters.map.animateToRegion).not.toHaveBeenCalled();
    expect(screen.getByText(/outside South Korea/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  beforeEach(() => mockMapServer());

  test('shows markers without an overlay when there is no weather', async () => {
    mockServer.onGet('/map/forecast').reply(...createProblemReply(503, 'weather_unavailable'));

    await renderMap();

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Campsite' })).toBeOnTheScreen();
    expect(listTileLayers()).toHaveLength(1);
  });

  test('shows the stored campsites when the marker list fails to load', async () => {
    const entry = { campsite: createTestCampsite({ lat: 36.5, lng: 127.5 }), savedAt: Date.now() };
    await storeSlice('campsiteCache', { entries: [entry], recentQueries: [] });
    mockServer.onGet('/map/markers').networkError();

    await renderMap();

    expect(listMarkerLatitudes()).toEqual([36.5]);
    expect(screen.getByText('Showing the ones you viewed recently.')).toBeOnTheScreen();
  });

  test('Retry loads a marker list that failed', async () => {
    mockServer.onGet('/map/markers').networkError();
    await renderMap();
    mockMapServer();

    await pressControl('Retry');

    expect(listMarkerLatitudes()).toHaveLength(1);
  });

  test('reports no error when a refetch of the loaded marker list fails', async () => {
    await renderMap();
    mockServer.onGet('/map/markers').networkError();

    await setOnline(false);
    await setOnline(true);
    await advanceTime(50);

    expect(listRequests('get', '/map/markers')).toHaveLength(2);
    expect(screen.queryByText('Campsites didn’t load')).toBeNull();
  });

  test('keeps the loaded weather offline, with its time', async () => {
    await renderMap();
    mockServer.onGet('/map/forecast').networkError();

    await setOnline(false);
    await advanceTime(61_000);

    expect(screen.getByText('Offline. Last updated 09:05.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /wind 3.4/ })).toBeOnTheScreen();
  });
});

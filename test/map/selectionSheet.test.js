import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createTestCampsite } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import {
  completeRegionChange,
  createTestMarker,
  getRequestedRegion,
  mockMapServer,
  renderMap,
} from '../support/mapScreen';
import { listRequests, mockServer } from '../support/mockServer';
import { advanceTime, pressControl } from '../support/renderApp';

const GANGWON_MARKER = createTestMarker();
const NEARBY_MARKER = createTestMarker({ lng: 128.75 });
const campsite = createTestCampsite({ id: GANGWON_MARKER.id, name: 'Cloud Ridge' });

beforeEach(() => {
  mockMapServer({ markers: [GANGWON_MARKER] });
  mockServer.onGet(`/campsites/${campsite.id}`).reply(200, campsite);
});

test('shows the campsite and requests its own forecast', async () => {
  await renderMap();

  await pressControl(/^Campsite/);

  expect(screen.getByRole('heading', { name: 'Cloud Ridge' })).toBeOnTheScreen();
  expect(listRequests('get', `/campsites/${campsite.id}/weather`)).toHaveLength(1);
});

test('pans south when the sheet would cover the marker', async () => {
  mockMapServer({ markers: [{ ...GANGWON_MARKER, lat: 34.5 }] });
  await renderMap();

  await pressControl(/^Campsite/);

  const [{ center }] = fakeAdapters.map.animateCamera.mock.lastCall;
  expect(center.latitude).toBeLessThan(34.5);
});

test('does not pan when the marker is between the toolbar and the sheet', async () => {
  mockMapServer({ markers: [{ ...GANGWON_MARKER, lat: 37.3 }] });
  await renderMap();

  await pressControl(/^Campsite/);

  expect(fakeAdapters.map.animateCamera).not.toHaveBeenCalled();
});

test('Details opens Campsite Detail', async () => {
  await renderMap();
  await pressControl(/^Campsite/);

  await pressControl('Details');

  expect(await screen.findByText(campsite.address)).toBeOnTheScreen();
});

test('ignores the map press that accompanies a marker press', async () => {
  await renderMap();
  await pressControl(/^Campsite/);

  fireEvent.press(screen.getByTestId('map-view'));

  expect(screen.getByRole('heading', { name: 'Cloud Ridge' })).toBeOnTheScreen();
});

test('closes on a later press of the map', async () => {
  await renderMap();
  await pressControl(/^Campsite/);
  await advanceTime(1000);

  fireEvent.press(screen.getByTestId('map-view'));

  expect(screen.queryByRole('heading', { name: 'Cloud Ridge' })).toBeNull();
});

test('keeps the selected marker when zooming out clusters it', async () => {
  mockMapServer({ markers: [GANGWON_MARKER, NEARBY_MARKER] });
  await renderMap();
  await pressControl('2 campsites');
  completeRegionChange(getRequestedRegion());
  fireEvent.press(screen.getAllByRole('button', { name: /^Campsite/ })[0]);
  await advanceTime(50);

  completeRegionChange(screen.getByTestId('map-view').props.initialRegion);

  expect(screen.getByRole('button', { name: /^Campsite/ })).toBeSelected();
});

test('lists campsites on identical coordinates', async () => {
  const otherCampsite = createTestCampsite({ name: 'Fir Hollow' });
  mockServer.onGet(`/campsites/${otherCampsite.id}`).reply(200, otherCampsite);
  mockMapServer({ markers: [GANGWON_MARKER, { ...GANGWON_MARKER, id: otherCampsite.id }] });
  await renderMap();

  await pressControl('2 campsites');

  expect(screen.getByRole('button', { name: 'Cloud Ridge' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fir Hollow' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    beforeEach(async () => {
      await renderMap();
      await pressControl(/^Campsite/);
    });

    test('closes the sheet and stays on the map', async () => {
      await pressBackButton();

      expect(screen.queryByRole('heading', { name: 'Cloud Ridge' })).toBeNull();
      expect(screen.getByLabelText('Forecast hour')).toBeOnTheScreen();
    });

    test('returns from Campsite Detail to the open sheet', async () => {
      await pressControl('Details');

      await pressBackButton();
      await advanceTime(1000);

      expect(screen.getByRole('button', { name: 'Details' })).toBeOnTheScreen();
    });
  });
}

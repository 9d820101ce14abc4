import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { createTestCampsite } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { setLocationPermission, setOnline } from '../support/fakeDevice';
import { createProblemReply, mockServer } from '../support/mockServer';
import { pressControl, renderApp, restartApp } from '../support/renderApp';
import { getLastSearchParameters, mockSearch, openCampsite } from './campsiteMocks';

test('does not ask for the location at launch', async () => {
  mockSearch(() => []);

  await renderApp();

  expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('lists nearby campsites with distances once the location is granted', async () => {
  setLocationPermission('undetermined', 'granted');
  const campsite = createTestCampsite({ distanceKm: 8.26, locationTypes: ['forest'] });
  mockSearch(({ lat, isOutdoor }) => (lat === 37.566 && !isOutdoor ? [campsite] : []));
  await renderApp();

  await pressControl('Use my location');

  expect(await screen.findByText('8.3 km · Forest · Deck')).toBeOnTheScreen();
});

test('offers the system settings when the location is denied', async () => {
  setLocationPermission('denied');
  mockSearch(() => []);
  await renderApp();

  await pressControl('Open settings');

  expect(fakeAdapters.systemActions.openSettings).toHaveBeenCalled();
});

test('explains that location services are off', async () => {
  setLocationPermission('granted');
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  mockSearch(() => []);

  await renderApp();

  expect(screen.getByText(/Check that location is turned on/)).toBeOnTheScreen();
});

test.each([
  ['Valley', { locationTypes: ['valley'] }],
  ['Jeju', { region: 'jeju' }],
  ['See all: Outdoor sites', { isOutdoor: true, sort: 'name' }],
])('opens a filtered search from %s', async (buttonName, expectedParameters) => {
  mockSearch(() => [createTestCampsite()]);
  await renderApp();

  await pressControl(buttonName);

  expect(getLastSearchParameters()).toMatchObject(expectedParameters);
});

test('loads the outdoor sites after a retry', async () => {
  mockServer.onGet('/campsites').replyOnce(...createProblemReply(500, 'internal_error'));
  await renderApp();
  mockSearch(() => [createTestCampsite({ name: 'Cloud Ridge' })]);

  await pressControl('Retry');

  expect(screen.getByText('Cloud Ridge')).toBeOnTheScreen();
});

test('lists a viewed campsite offline after a restart', async () => {
  await openCampsite({ name: 'Fir Hollow' });
  mockServer.onGet('/campsites').networkError();
  await setOnline(false);

  await restartApp();

  expect(screen.getByRole('button', { name: /Fir Hollow/ })).toBeOnTheScreen();
});

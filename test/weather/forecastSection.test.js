import { act, fireEvent, screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { weatherApi } from '../../src/services/weatherApi';
import { createAppStore } from '../../src/store/createAppStore';
import { createTestCampsite } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { setOnline } from '../support/fakeDevice';
import { createTestForecast } from '../support/forecastFactories';
import { createProblemReply, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/renderApp';

const campsite = createTestCampsite({ locationTypes: ['valley'] });
const path = `campsites/${campsite.id}`;

function mockForecast(fields) {
  mockServer.onGet(`/${path}/weather`).reply(200, createTestForecast(fields));
}

function mockForecastFailure() {
  mockServer.onGet(`/${path}/weather`).reply(...createProblemReply(503, 'weather_unavailable'));
}

async function openForecast(fields) {
  mockForecast(fields);
  await renderApp({ path });
  await screen.findByLabelText('Hourly forecast chart');
}

async function reopenOfflineAt(isoTime) {
  mockServer.reset();
  mockServer.onAny().networkError();
  await setOnline(false);
  jest.setSystemTime(new Date(isoTime));
  await restartApp({ path });
}

const getRow = (namePattern) => screen.getByLabelText(namePattern);
const getChart = () => screen.getByLabelText('Hourly forecast chart');

beforeEach(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  mockServer.onGet(`/${path}`).reply(200, campsite);
});

describe('warnings', () => {
  test('marks a row with gusts of 14 m/s', async () => {
    await openForecast({ hours: { 1: { windGust: 14 } } });

    expect(within(getRow(/^Today 11:00/)).getByText('Strong')).toBeOnTheScreen();
  });

  test('shows none for gusts of 13.9 m/s', async () => {
    await openForecast({ hours: { 1: { windGust: 13.9 } } });

    expect(screen.queryByText(/Strong/)).toBeNull();
  });

  test('summarizes each period of strong wind', async () => {
    await openForecast({
      hours: { 6: { windGust: 14.2 }, 7: { windGust: 15.8 }, 30: { windGust: 19 } },
    });

    expect(screen.getByText('Strong wind today, 16:00–18:00')).toBeOnTheScreen();
    expect(screen.getByText(/Again tomorrow, 16:00–17:00, up to 19\sm\/s/)).toBeOnTheScreen();
  });

  test('gives no end for strong wind that lasts beyond the forecast', async () => {
    await openForecast({ hours: { 71: { windGust: 15 } } });

    expect(screen.getByText('Strong wind from Monday 09:00')).toBeOnTheScreen();
  });

  test.each([
    [0, 'Today · Take tarps down now'],
    [5, 'Today · Take tarps down by 15:00'],
  ])('wind of 9 m/s in %i hours gives the advice "%s"', async (hourIndex, expectedTitle) => {
    await openForecast({ hours: { [hourIndex]: { windSpeed: 9 } } });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('shows the heavy-rain notice for a valley campsite', async () => {
    await openForecast({ hours: { 20: { precipMm: 8 } } });

    expect(screen.getByText('Heavy rain tomorrow')).toBeOnTheScreen();
  });
});

describe('hours', () => {
  test('a row shows wind, gust, rain and temperature, and a dash for a missing value', async () => {
    await openForecast({
      hours: { 0: { windSpeed: 6, windGust: null, precipMm: 0.37, tempC: -0.3 } },
    });

    const cells = within(getRow(/^Today 10:00/)).getAllByText(/./);

    expect(cells.map((cell) => cell.children.join(''))).toEqual(['10:00', '6.0', '–', '0.4', '0°']);
  });

  test("a day card shows the rows around that day's peak gust", async () => {
    await openForecast({ hours: { 29: { windGust: 11 } } });

    await pressControl(/^Saturday, 15 May, gusts up to 11 m\/s/, 'tab');

    expect(getRow(/^Sat 15 May 15:00/)).toHaveTextContent(/11\.0/);
  });

  test('the table expands to 24 hours', async () => {
    await openForecast();

    await pressControl('Show more hours');

    expect(screen.getAllByLabelText(/\d\d:00, wind/)).toHaveLength(24);
  });

  test('dragging along the chart selects the hour under the finger', async () => {
    await openForecast();
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 720 } } });

    await advanceTime(0);
    act(() => fireGestureHandler(getByGestureTestId('forecast-chart-pan'), [{ x: 5 }, { x: 245 }]));

    expect(getChart()).toHaveAccessibilityValue({ text: /^Sat 15 May 10:00/ });
  });

  test("a screen reader's increment selects the next hour", async () => {
    await openForecast();

    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Today 11:00, wind 2.1 m/s, from NW, gusts 3.4 m/s, rain 0 mm, temperature 17°',
    });
  });
});

describe('offline', () => {
  test('acceptance check 7: a reopened Detail shows the cached values with their timestamp', async () => {
    await openForecast({ hours: { 3: { windGust: 9.7 } } });

    await reopenOfflineAt('2027-05-14T12:30:00+09:00');

    expect(await screen.findByText('Offline. This forecast is from 09:45.')).toBeOnTheScreen();
    expect(getRow(/^Today 13:00/)).toHaveTextContent(/9\.7/);
  });

  test('a cached forecast starts at the current hour', async () => {
    await openForecast();

    await reopenOfflineAt('2027-05-15T08:10:00+09:00');

    expect(getChart()).toHaveAccessibilityValue({ text: /^Today 08:00/ });
  });

  test('shows "Weather unavailable" after the last cached hour', async () => {
    await openForecast();

    await reopenOfflineAt('2027-05-17T10:00:00+09:00');

    expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
  });

  test('the cache keeps the 30 latest forecasts', async () => {
    const store = await createAppStore(fakeAdapters);
    const campsiteIds = times(31, (index) => `campsite-${index}`);
    mockServer.onGet(/weather$/).reply(200, createTestForecast());

    for (const campsiteId of campsiteIds) {
      await store.dispatch(weatherApi.endpoints.getForecast.initiate(campsiteId));
    }

    const cachedIds = store.getState().forecastCache.map((entry) => entry.campsiteId);
    expect(cachedIds).toEqual(campsiteIds.slice(1).reverse());
  });
});

describe('failures', () => {
  test('Retry loads the forecast after "Weather unavailable"', async () => {
    mockForecastFailure();
    await renderApp({ path });
    await screen.findByText('Weather unavailable');
    mockForecast();

    await pressControl('Retry loading the weather');

    expect(getChart()).toBeOnTheScreen();
  });

  test('a stale response is shown with its time', async () => {
    await openForecast({ isStale: true, fetchedAt: '2027-05-13T12:05:00.000Z' });

    expect(
      screen.getByText('Couldn’t update. This forecast is from 13 May, 21:05.'),
    ).toBeOnTheScreen();
  });

  test('a failed request leaves the cached forecast with its time', async () => {
    await openForecast();
    mockForecastFailure();

    await restartApp({ path });

    expect(
      await screen.findByText('Couldn’t update. This forecast is from 09:45.'),
    ).toBeOnTheScreen();
  });
});

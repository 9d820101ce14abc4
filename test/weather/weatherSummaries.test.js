import { screen } from '@testing-library/react-native';
import { createTestCampsite } from '../support/factories';
import { createTestForecast } from '../support/forecastFactories';
import { createTestMarker, mockMapServer, renderMap } from '../support/mapScreen';
import { mockServer } from '../support/mockServer';
import { pressControl, renderApp } from '../support/renderApp';

const campsite = createTestCampsite();
const path = `campsites/${campsite.id}`;

function mockForecast(hours) {
  mockServer.onGet(`/${path}`).reply(200, campsite);
  mockServer.onGet(`/${path}/weather`).reply(200, createTestForecast({ hours }));
}

describe('map sheet', () => {
  async function openSheet(hours) {
    mockForecast(hours);
    mockMapServer({ markers: [createTestMarker({ id: campsite.id })] });
    await renderMap();
    await pressControl(/^Campsite/);
    await screen.findByText('Gusts by the hour');
  }

  test('shows the current wind with its direction, gust and temperature', async () => {
    await openSheet({ 0: { windSpeed: 8.7, windDirection: 225, windGust: 12.4, tempC: 14.2 } });

    for (const expectedText of ['Wind · SW', '8.7 m/s', '12.4 m/s', '14°']) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  test("shows today's peak gust with its time", async () => {
    await openSheet({ 8: { windGust: 11.2 }, 30: { windGust: 13 } });

    expect(screen.getByText('Peak 11.2 m/s at 18:00')).toBeOnTheScreen();
  });

  test('gives the whole period of strong wind that starts today', async () => {
    await openSheet({ 13: { windGust: 15 }, 14: { windGust: 16 } });

    expect(screen.getByText('Strong wind today 23:00 – tomorrow 01:00')).toBeOnTheScreen();
  });

  test('has no warning for strong wind that starts tomorrow', async () => {
    await openSheet({ 30: { windGust: 15 } });

    expect(screen.queryByText(/Strong wind/)).toBeNull();
  });
});

test('the chat header shows the current gust', async () => {
  mockForecast({ 0: { windGust: 6.2 } });

  await renderApp({ path: `${path}/chat` });

  expect(await screen.findByText('Gusts 6 m/s')).toBeOnTheScreen();
});

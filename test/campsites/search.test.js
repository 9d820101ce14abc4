import { screen } from '@testing-library/react-native';
import { createTestCampsite } from '../support/factories';
import { setLocationPermission } from '../support/fakeDevice';
import { createPage, listRequests, mockServer } from '../support/mockServer';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  storeSlice,
} from '../support/renderApp';
import { getLastSearchParameters, mockSearch } from './campsiteMocks';

const firHollow = createTestCampsite({ name: 'Fir Hollow' });

async function openSearch(buttonName = 'Search campsites') {
  await renderApp();
  await pressControl(buttonName);
}

async function enterQuery(text) {
  await enterText('Campsite or region', text);
  await advanceTime(300);
  await advanceTime(50);
}

beforeEach(() => mockSearch(() => [firHollow]));

test('sends one request when typing pauses', async () => {
  await openSearch();

  await enterText('Campsite or region', '가');
  await enterQuery('가평 ');

  const queries = listRequests('get', '/campsites').map(({ params }) => params.query);
  expect(queries.filter(Boolean)).toEqual(['가평']);
});

test('loads the next page at the end of the list', async () => {
  const secondPage = createPage([createTestCampsite({ name: 'Sunset Pines' })]);
  mockServer
    .onGet('/campsites')
    .reply(({ params }) => [200, params.cursor ? secondPage : createPage([firHollow], 'page-2')]);

  await openSearch();

  expect(await screen.findByText('Sunset Pines')).toBeOnTheScreen();
});

test('credits the source of imported results', async () => {
  mockSearch(() => [createTestCampsite({ isImported: true })]);

  await openSearch();

  expect(screen.getByText(/Korea Tourism Organization/)).toBeOnTheScreen();
});

describe('filters', () => {
  test('sends the selected filters', async () => {
    await openSearch('Search by filters');

    await pressControl('Sand');
    await pressControl('Wi-Fi');
    await pressControl('Pets');

    expect(getLastSearchParameters()).toMatchObject({
      floorTypes: ['sand'],
      amenities: ['wifi', 'pets'],
    });
  });

  test('omits isOutdoor while the outdoor filter is off', async () => {
    await openSearch();

    expect(getLastSearchParameters().isOutdoor).toBeUndefined();
  });

  test('updates the count in the sheet', async () => {
    mockSearch(({ region }) => (region ? [firHollow] : [firHollow, createTestCampsite()]));
    await openSearch('Search by filters');

    await pressControl('Jeju');

    expect(screen.getByRole('button', { name: 'Show 1 campsite' })).toBeOnTheScreen();
  });

  test('removes a filter by its chip', async () => {
    await openSearch('Jeju');

    await pressControl('Remove filter: Jeju');

    expect(getLastSearchParameters().region).toBeNull();
  });

  test('keeps the text when the filters of an empty result are cleared', async () => {
    mockSearch(({ region }) => (region ? [] : [firHollow]));
    await openSearch('Jeju');
    await enterQuery('fir');
    expect(screen.getByText('No campsites match')).toBeOnTheScreen();

    await pressControl('Clear filters');

    expect(getLastSearchParameters()).toMatchObject({ query: 'fir', region: null });
  });
});

describe('order', () => {
  test('is nearest first when the position is known', async () => {
    setLocationPermission('granted');

    await openSearch();

    expect(getLastSearchParameters()).toMatchObject({ sort: 'nearest', lat: 37.566, lng: 126.978 });
  });

  test('stays by name, with an explanation, when the location is refused', async () => {
    setLocationPermission('undetermined', 'denied');
    await openSearch();

    await pressControl('Sort by: Name');
    await pressControl('Nearest');

    expect(screen.getByText(/Allow location access/)).toBeOnTheScreen();
    expect(getLastSearchParameters().sort).toBe('name');
  });
});

describe('recent searches', () => {
  test('offers the query of an opened result after a restart', async () => {
    await openSearch();
    await enterQuery('가평');
    await pressControl('Fir Hollow');
    await restartApp();
    await pressControl('Search campsites');

    await pressControl('가평');

    expect(screen.getByDisplayValue('가평')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await storeSlice('campsiteCache', { entries: [], recentQueries: ['가평'] });
    await openSearch();

    await pressControl('Clear all');

    expect(screen.queryByText('가평')).toBeNull();
  });
});

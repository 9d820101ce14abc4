import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import times from 'lodash/times';
import { Linking, RefreshControl } from 'react-native';
import { createTestCampsite, createTestMember } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { setOnline } from '../support/fakeDevice';
import { createProblemReply, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, restartApp, storeSlice } from '../support/renderApp';
import { openCampsite } from './campsiteMocks';

async function restartOfflineAt(campsite) {
  mockServer.onGet(`/campsites/${campsite.id}`).networkError();
  await setOnline(false);
  await restartApp({ path: `campsites/${campsite.id}` });
}

test('hides Reserve without a reservation URL', async () => {
  await openCampsite({ name: 'Fir Hollow', reservationUrl: null });

  expect(screen.getByRole('heading', { name: 'Fir Hollow' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reserve' })).toBeNull();
});

test('copies the address', async () => {
  await openCampsite({ address: '경기도 가평군 북면 1' });

  await pressControl(/Copy address/);

  expect(setStringAsync).toHaveBeenCalledWith('경기도 가평군 북면 1');
});

test('shares the name, the address and a deep link', async () => {
  const { id } = await openCampsite({ name: 'Fir Hollow', address: '가평군 1' });

  await pressControl('Share');

  expect(fakeAdapters.systemActions.shareMessage).toHaveBeenCalledWith(
    `Fir Hollow\n가평군 1\npitchlight://campsites/${id}`,
  );
});

test('dials the phone number', async () => {
  await openCampsite({ phone: '031-000-0104' });

  await pressControl('Call 031-000-0104');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:0310000104');
});

test('offers a call in place of Reserve', async () => {
  await openCampsite({ reservationUrl: null, phone: '031-000-0106' });

  await pressControl('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:0310000106');
});

test('expands a long description', async () => {
  await openCampsite({ description: `${'Quiet and shaded. '.repeat(20)}Last sentence.` });
  expect(screen.queryByText(/Last sentence/)).toBeNull();

  await pressControl('Read more');

  expect(screen.getByText(/Last sentence/)).toBeOnTheScreen();
});

test.each([
  [{ isClosed: true, closedUntil: '2027-06-30' }, 'Closed until 30 Jun 2027.'],
  [{ isClosed: true, closedUntil: null }, 'No reopening date has been announced.'],
  [{ isOutdoor: true, amenities: ['toilet', 'store'] }, 'Power · Shower · Sink'],
  [{ amenities: [] }, 'No amenities listed'],
  [{ isImported: true }, 'Campsite data: Korea Tourism Organization'],
])('for %j, shows "%s"', async (fields, expectedText) => {
  await openCampsite(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['moderator', 1],
  ['member', 0],
])('gives a %s %i links to the editor', async (role, expectedCount) => {
  await openCampsite({}, createTestMember({ role }));

  expect(screen.queryAllByRole('button', { name: 'Edit this campsite' })).toHaveLength(
    expectedCount,
  );
});

test('jumps to the Bookmarks tab', async () => {
  await openCampsite();

  await pressControl('Show Bookmarks');

  expect(screen.getByRole('tab', { name: 'Bookmarks' })).toBeSelected();
});

test('opens a video in the in-app browser', async () => {
  const link = { kind: 'video', url: 'https://videos.example/tour', title: 'Site tour' };
  await openCampsite({ socialLinks: [link] });
  await pressControl('Reviews & Videos', 'tab');

  await pressControl(/Site tour/, 'link');

  expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: link.url });
});

test('invites a suggestion when there is no review', async () => {
  await openCampsite({ socialLinks: [] });

  await pressControl('Reviews & Videos', 'tab');

  expect(screen.getByRole('button', { name: 'Suggest a link' })).toBeOnTheScreen();
});

test('shows a change after pull to refresh', async () => {
  const campsite = await openCampsite({ name: 'Fir Hollow' });
  mockServer.onGet(`/campsites/${campsite.id}`).reply(200, { ...campsite, name: 'Fir Valley' });

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTime(50);

  expect(screen.getByRole('heading', { name: 'Fir Valley' })).toBeOnTheScreen();
});

describe('stored campsites', () => {
  test('reopens offline after a restart, with the time of the copy', async () => {
    const campsite = await openCampsite({ name: 'Fir Hollow' });

    await restartOfflineAt(campsite);

    expect(screen.getByRole('heading', { name: 'Fir Hollow' })).toBeOnTheScreen();
    expect(screen.getByText('Offline. Last updated 10:00.')).toBeOnTheScreen();
  });

  test('evicts the oldest of more than 50', async () => {
    const entries = times(50, () => ({ campsite: createTestCampsite(), savedAt: Date.now() }));
    await storeSlice('campsiteCache', { entries, recentQueries: [] });
    await openCampsite();

    await restartOfflineAt(entries.at(-1).campsite);

    expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
  });

  test('drops the copy of a campsite that no longer exists', async () => {
    const { id } = await openCampsite();
    mockServer.onGet(`/campsites/${id}`).reply(...createProblemReply(404, 'campsite_not_found'));

    await restartApp({ path: `campsites/${id}` });

    expect(screen.getByText('This campsite is no longer listed.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reserve' })).toBeNull();
  });
});

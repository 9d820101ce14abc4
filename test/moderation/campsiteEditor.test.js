import { screen } from '@testing-library/react-native';
import { createTestCampsite } from '../support/factories';
import { setAppState, setLocationPermission } from '../support/fakeDevice';
import { mockPhotoUploads } from '../support/fakePhotoLibrary';
import { listRequests, mockServer } from '../support/mockServer';
import { createTestModerator } from '../support/moderationFactories';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const CAMPSITE_URL = '/campsites/campsite-1';
const EDIT_URL = `/moderation${CAMPSITE_URL}`;
const FEEDS_URL = `${CAMPSITE_URL}/booking-feeds`;

function mockCampsite(fields) {
  mockServer.onGet(CAMPSITE_URL).reply(200, createTestCampsite({ id: 'campsite-1', ...fields }));
}

async function openEditor(campsiteFields) {
  mockCampsite(campsiteFields);
  mockServer.onGet(FEEDS_URL).reply(200, { items: [] });
  mockServer.onPut(FEEDS_URL).reply(200, { items: [] });
  mockServer.onPatch(EDIT_URL).reply(200, createTestCampsite());
  await renderApp({ path: 'moderation/campsite-editor/campsite-1', member: createTestModerator() });
}

async function saveChanges() {
  await pressControl('Save changes');
  return listRequests('patch', EDIT_URL)[0]?.body;
}

describe('changes', () => {
  test('sends only the changed field', async () => {
    await openEditor({ floorTypes: ['deck'], reservationOpensAt: '2027-06-01T01:00:00.000Z' });

    await pressControl('Sand');

    expect(await saveChanges()).toEqual({ floorTypes: ['deck', 'sand'] });
  });

  test('omits a list whose value was removed and added again', async () => {
    await openEditor({ amenities: ['power', 'toilet'] });

    await pressControl('Power');
    await pressControl('Power');
    await pressControl('Outdoor site', 'switch');

    expect(await saveChanges()).toEqual({ isOutdoor: true });
  });

  test('omits a field that an import changed while the editor was open', async () => {
    await openEditor({ name: 'Cloud Ridge' });
    await pressControl('Outdoor site', 'switch');

    mockCampsite({ name: 'Cloud Ridge Resort' });
    await setAppState('background');
    await setAppState('active');
    await screen.findByText('Cloud Ridge Resort');

    expect(await saveChanges()).toEqual({ isOutdoor: true });
  });

  test('sends both coordinates when one changes, and accepts a decimal comma', async () => {
    await openEditor({ lat: 37.62, lng: 128.74 });

    await enterText('Latitude', '37,7');

    expect(await saveChanges()).toEqual({ lat: 37.7, lng: 128.74 });
  });

  test('clears the end date of a past closure when the campsite closes again', async () => {
    await openEditor({ isClosed: false, closedUntil: '2027-03-01' });

    await pressControl('Temporarily closed', 'switch');

    expect(await saveChanges()).toEqual({ isClosed: true, closedUntil: null });
  });

  test('sends the opening date in Seoul time', async () => {
    await openEditor({ reservationOpensAt: null });

    await pressControl('Opening date: Not announced');
    await pressControl(/20 May/);
    await enterText('Opening time', '930');

    expect(await saveChanges()).toEqual({ reservationOpensAt: '2027-05-20T09:30:00+09:00' });
  });

  test('clears the opening date', async () => {
    await openEditor({ reservationOpensAt: '2027-05-31T15:00:00.000Z' });

    await pressControl('Opening date: 1 Jun 2027');
    await pressControl('Clear date');

    expect(await saveChanges()).toEqual({ reservationOpensAt: null });
  });

  test('replaces an imported photo with an upload', async () => {
    const uploadedPhotos = mockPhotoUploads();
    await openEditor({ photos: ['https://images.example/1.jpg'] });

    await pressControl('Remove photo 1');
    await pressControl('Add photos');
    await screen.findByRole('button', { name: 'Photo 1' });

    expect(await saveChanges()).toEqual({ photos: [uploadedPhotos[0].url] });
  });

  test('removes one social link', async () => {
    const video = { kind: 'video', url: 'https://videos.example/1', title: 'Sunrise' };
    const review = { kind: 'review', url: 'https://reviews.example/1', title: 'Best decks' };
    await openEditor({ socialLinks: [video, review] });

    await pressControl(/Sunrise/);
    await pressControl('Remove');

    expect(await saveChanges()).toEqual({ socialLinks: [review] });
  });

  test('refuses a booking link that is not a web URL', async () => {
    await openEditor();

    await enterText('Booking link', 'javascript:alert(1)');

    expect(await saveChanges()).toBeUndefined();
    expect(screen.getByText(/Enter a web address/)).toBeOnTheScreen();
  });

  test('saves a booking feed without editing the campsite', async () => {
    await openEditor();

    await pressControl('Add a feed');
    await pressControl('iCalendar', 'tab');
    await enterText('Web address', 'https://feeds.example/a1.ics');
    await enterText('Zone', 'Deck A');
    await pressControl('Done');

    expect(await saveChanges()).toBeUndefined();
    expect(listRequests('put', FEEDS_URL)[0].body.items).toEqual([
      { kind: 'icalendar', url: 'https://feeds.example/a1.ics', zone: 'Deck A' },
    ]);
  });
});

describe('leaving', () => {
  test('keeps unsaved input when the moderator declines to discard it', async () => {
    await openEditor();
    await enterText('Name', 'Cloud Ridge North');

    await pressControl('Back');
    await pressControl('Keep editing');
    await advanceTime(1000);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cloud Ridge North');
  });

  test('closes without a question after saving', async () => {
    await openEditor();
    await enterText('Name', 'Cloud Ridge North');

    await saveChanges();
    await advanceTime(1000);

    expect(screen.queryByText('Edit campsite', { includeHiddenElements: true })).toBeNull();
  });
});

describe('new campsite', () => {
  async function fillNewCampsite() {
    await renderApp({ path: 'moderation/campsite-editor', member: createTestModerator() });
    await enterText('Name', 'Riverside Flats');
    await pressControl('Region: Choose a region');
    await pressControl('Seoul');
    await pressControl('Use my location');
  }

  test("is created at the phone's position", async () => {
    setLocationPermission('undetermined', 'granted');
    mockServer.onPost('/moderation/campsites').reply(201, createTestCampsite());
    await fillNewCampsite();

    await pressControl('Create campsite');

    expect(listRequests('post', '/moderation/campsites')[0].body.fields).toMatchObject({
      name: 'Riverside Flats',
      region: 'seoul',
      lat: 37.566,
      lng: 126.978,
    });
  });

  test('keeps its id when the request is retried', async () => {
    setLocationPermission('granted');
    mockServer.onPost('/moderation/campsites').networkError();
    await fillNewCampsite();

    await pressControl('Create campsite');
    await pressControl('Create campsite');

    const [first, second] = listRequests('post', '/moderation/campsites');
    expect(second.body.id).toBe(first.body.id);
  });

  test('explains a denied location permission', async () => {
    setLocationPermission('denied');

    await fillNewCampsite();

    expect(screen.getByText(/Your location isn’t available/)).toBeOnTheScreen();
  });
});

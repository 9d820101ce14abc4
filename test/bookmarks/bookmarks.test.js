import { fireEvent, screen } from '@testing-library/react-native';
import { createTestCampsite, createTestMember } from '../support/factories';
import { setAppState, setOnline } from '../support/fakeDevice';
import { createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/renderApp';
import { completeSignIn } from '../support/signIn';

const member = createTestMember();
let campsite;
let bookmarkPath;
let storedBookmarks;

beforeEach(() => {
  campsite = createTestCampsite({ name: 'Fir Hollow' });
  bookmarkPath = `/campsites/${campsite.id}/bookmark`;
  storedBookmarks = [];
  mockServer.onGet(`/campsites/${campsite.id}`).reply(200, campsite);
  mockServer.onGet('/bookmarks').reply(() => [200, { items: storedBookmarks }]);
  mockServer.onPut(bookmarkPath).reply(({ data }) => {
    storedBookmarks = [{ campsite, ...JSON.parse(data) }];
    return [200, storedBookmarks[0]];
  });
  mockServer.onDelete(bookmarkPath).reply(() => {
    storedBookmarks = [];
    return [204];
  });
});

describe('the bookmark button', () => {
  test('changes before the server responds', async () => {
    mockServer.onPut(bookmarkPath).reply(() => new Promise(() => {}));
    await renderApp({ path: `campsites/${campsite.id}`, member });

    await pressControl('Bookmark');

    expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeSelected();
  });

  test('reverts and explains a refusal', async () => {
    mockServer.onPut(bookmarkPath).reply(...createProblemReply(409, 'bookmark_limit_reached'));
    await renderApp({ path: `campsites/${campsite.id}`, member });

    await pressControl('Bookmark');

    expect(screen.getByRole('button', { name: 'Bookmark' })).not.toBeSelected();
    expect(screen.getByText(/Your bookmarks are full/)).toBeOnTheScreen();
  });

  test('does not send a removal that could overtake the addition', async () => {
    mockServer.onPut(bookmarkPath).reply(() => new Promise(() => {}));
    await renderApp({ path: `campsites/${campsite.id}`, member });

    await pressControl('Bookmark');
    await pressControl('Remove bookmark');

    expect(listRequests('delete', bookmarkPath)).toEqual([]);
  });

  test('bookmarks the campsite after a guest signs in', async () => {
    await renderApp({ path: `campsites/${campsite.id}` });

    await pressControl('Bookmark');
    await completeSignIn(member);

    expect(await screen.findByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
    expect(storedBookmarks).toHaveLength(1);
  });
});

describe('the Bookmarks tab', () => {
  const CREATED_AT = '2027-04-01T00:00:00.000Z';

  async function openTabWithBookmark() {
    storedBookmarks = [{ campsite, createdAt: CREATED_AT }];
    await renderApp({ path: 'bookmarks', member });
  }

  test('shows a guest the empty state and a way to sign in', async () => {
    await renderApp({ path: 'bookmarks' });

    expect(screen.getByText('Bookmark campsites to see them here.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('shows an error, not the empty state, when the first load fails', async () => {
    mockServer.onGet('/bookmarks').networkError();

    await renderApp({ path: 'bookmarks', member });

    expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
  });

  test('removes a bookmark by swiping', async () => {
    await openTabWithBookmark();

    fireEvent(screen.getByText('Fir Hollow'), 'swipeableOpen');
    await advanceTime(50);

    expect(screen.queryByText('Fir Hollow')).toBeNull();
    expect(storedBookmarks).toEqual([]);
  });

  test('Undo restores a bookmark with its original date', async () => {
    await openTabWithBookmark();
    await pressControl('Remove bookmark');

    await pressControl('Undo');

    expect(screen.getByText('Fir Hollow')).toBeOnTheScreen();
    expect(storedBookmarks).toMatchObject([{ createdAt: CREATED_AT }]);
  });

  test('is readable offline after a restart', async () => {
    await openTabWithBookmark();
    mockServer.onGet('/bookmarks').networkError();
    await setOnline(false);

    await restartApp({ path: 'bookmarks' });

    expect(screen.getByText('Fir Hollow')).toBeOnTheScreen();
    expect(screen.getByText('Offline. Last updated 10:00.')).toBeOnTheScreen();
  });

  test("does not show the previous account's bookmarks", async () => {
    await openTabWithBookmark();
    mockServer.onGet('/me').reply(...createProblemReply(401, 'session_expired'));
    await setAppState('background');
    await setAppState('active');
    await advanceTime(50);
    mockServer.onGet('/bookmarks').networkError();

    await completeSignIn(createTestMember());

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  });
});

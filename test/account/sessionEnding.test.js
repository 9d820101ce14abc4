import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  CHECKLIST_PATH,
  createTestChecklist,
  storeGuestChecklists,
} from '../support/checklistFixtures';
import { createTestMember } from '../support/factories';
import { setAppState, setOnline } from '../support/fakeDevice';
import { createProblemReply, listRequests, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, renderApp, restartApp, TEST_TOKEN } from '../support/renderApp';

const GUEST_TITLE = 'Camping as a guest';

function openMyScreen() {
  return renderApp({ path: 'my', member: createTestMember({ nickname: 'pinecone' }) });
}

test('the sign-out dialog mentions an unsynced checklist', async () => {
  mockServer.onPut(CHECKLIST_PATH).networkError();
  await storeGuestChecklists([createTestChecklist()]);
  await openMyScreen();

  await pressControl('Sign out');

  expect(screen.getByText(/Changes to 1 checklist haven’t reached your account/)).toBeOnTheScreen();
});

describe('sign-out', () => {
  beforeEach(() => openMyScreen());

  async function confirmSignOut() {
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
  }

  test.each([204, 401])('ends the session when the server answers %i', async (status) => {
    mockServer.onDelete('/auth/session').reply(status);

    await confirmSignOut();

    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
  });

  test('says that alerts may keep arriving when the request fails', async () => {
    mockServer.onDelete('/auth/session').networkError();

    await confirmSignOut();

    expect(screen.getByText(/your alerts may keep arriving/)).toBeOnTheScreen();
    expect(screen.queryByText(GUEST_TITLE, { includeHiddenElements: true })).toBeNull();
  });

  test.each([
    ['the connection returns', () => setOnline(true)],
    ['the app restarts', () => restartApp()],
  ])(
    'revokes the token of an offline sign-out once when %s',
    async (_description, triggerRetry) => {
      mockServer.onDelete('/auth/session').networkError();
      await setOnline(false);
      await confirmSignOut();
      await pressControl('Sign out anyway');
      mockServer.reset();
      mockServer.onDelete('/auth/session').reply(204);

      await triggerRetry();
      await advanceTime(50);

      const requests = listRequests('delete', '/auth/session');
      expect(requests.map((request) => request.headers.Authorization)).toEqual([
        `Bearer ${TEST_TOKEN}`,
      ]);
    },
  );
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressControl('Delete my account');
    await pressControl('Delete for good');
    await advanceTime(500);
  }

  beforeEach(async () => {
    mockServer.onDelete('/me').reply(204);
    await openMyScreen();
    await pressControl('Delete account');
  });

  test('sends no request before the confirmation', async () => {
    await pressControl('Delete my account');

    await pressControl('Cancel');

    expect(listRequests('delete', '/me')).toEqual([]);
  });

  test('returns to My as a guest', async () => {
    await confirmDeletion();

    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
  });

  test('keeps the content by default', async () => {
    await confirmDeletion();

    expect(listRequests('delete', '/me')[0].params).toEqual({ deleteContent: false });
  });

  test('deletes the content when the option is checked', async () => {
    await pressControl('Also delete my posts, comments and messages', 'checkbox');

    await confirmDeletion();

    expect(listRequests('delete', '/me')[0].params).toEqual({ deleteContent: true });
  });

  test('removes the profile from the phone', async () => {
    await confirmDeletion();

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain('pinecone');
  });

  test("completes when another request's 401 arrives before the response", async () => {
    mockServer.onDelete('/me').withDelayInMs(2000).reply(204);
    mockServer.onGet('/me').reply(...createProblemReply(401, 'session_expired'));
    await confirmDeletion();

    await setAppState('background');
    await setAppState('active');
    await advanceTime(50);
    await advanceTime(2000);

    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/You were signed out/)).toBeNull();
  });

  test('shows a failure in the dialog', async () => {
    mockServer.onDelete('/me').networkError();

    await confirmDeletion();

    expect(screen.getByText(/We can’t reach Pitchlight/)).toBeOnTheScreen();
  });

  test('shows the sign-in prompt after a 401', async () => {
    mockServer.onDelete('/me').reply(...createProblemReply(401, 'session_expired'));

    await confirmDeletion();

    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
    expect(screen.queryByText('Delete for good')).toBeNull();
  });
});

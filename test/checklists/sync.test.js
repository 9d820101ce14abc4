import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { selectChecklists, selectUnsyncedChecklistCount } from '../../src/store/checklistsSlice';
import { deleteChecklist, editChecklist } from '../../src/store/checklistThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { connectivityChanged, foregroundChanged } from '../../src/store/deviceSlice';
import { endSession, sessionStarted } from '../../src/store/sessionSlice';
import {
  CHECKLIST_PATH,
  createFakeChecklistServer,
  createTestChecklist,
  storeGuestChecklists,
} from '../support/checklistFixtures';
import { createTestMember } from '../support/factories';
import { fakeAdapters } from '../support/fakeAdapters';
import { createProblemReply, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const SYNC_DURATION_MS = 2000;
const RETRY_INTERVAL_MS = 30_000;

const member = createTestMember();
const lakeChecklist = createTestChecklist({ title: 'Lake', items: ['Tent'] });
let server;

beforeEach(() => {
  server = createFakeChecklistServer([lakeChecklist]);
});

function listTitles(checklists) {
  return Object.values(checklists)
    .map((checklist) => checklist.title)
    .sort();
}

function renameOnAnotherPhone(title) {
  server.checklistsById[lakeChecklist.id] = { ...lakeChecklist, title, version: 2 };
}

describe('the store', () => {
  let store;

  const listPhoneTitles = () => listTitles(selectChecklists(store.getState()));
  const listServerTitles = () => listTitles(server.checklistsById);

  /** Starts a store on the stored state. The timers of an earlier store end, as in a killed app. */
  async function launchStore() {
    jest.clearAllTimers();
    const storePromise = createAppStore(fakeAdapters);
    await advanceTime(SYNC_DURATION_MS);
    store = await storePromise;
  }

  async function dispatchAndSync(action) {
    store.dispatch(action);
    await advanceTime(SYNC_DURATION_MS);
  }

  function signIn(user) {
    return dispatchAndSync(sessionStarted({ token: `token-${user.id}`, user }));
  }

  function renameOnThisPhone(title) {
    return dispatchAndSync(editChecklist(lakeChecklist.id, () => ({ title })));
  }

  describe("with a guest's checklist", () => {
    beforeEach(async () => {
      await storeGuestChecklists([createTestChecklist({ title: 'Guest list' })]);
      await launchStore();
    });

    test('sends no request before sign-in', async () => {
      await dispatchAndSync(foregroundChanged(true));

      expect(mockServer.history).toHaveLength(0);
    });

    test("moves it to the account on sign-in, beside the account's own", async () => {
      await signIn(member);

      expect(listServerTitles()).toEqual(['Guest list', 'Lake']);
      expect(listPhoneTitles()).toEqual(['Guest list', 'Lake']);
    });

    test.each(['unreachable', 'responseLost'])(
      'moves it once when the fault %s and a restart interrupt the sign-in',
      async (fault) => {
        server.fault = fault;
        await signIn(member);
        server.fault = null;

        await launchStore();

        expect(listServerTitles()).toEqual(['Guest list', 'Lake']);
      },
    );

    test('keeps it on the phone when the account is full', async () => {
      mockServer.onPut(CHECKLIST_PATH).reply(...createProblemReply(409, 'checklist_limit_reached'));

      await signIn(member);

      expect(listPhoneTitles()).toEqual(['Guest list', 'Lake']);
      expect(selectUnsyncedChecklistCount(store.getState())).toBe(1);
    });
  });

  describe("with a member's checklist", () => {
    beforeEach(async () => {
      await launchStore();
      await signIn(member);
    });

    test('uploads a burst of edits in one request', async () => {
      store.dispatch(editChecklist(lakeChecklist.id, () => ({ title: 'R' })));
      await renameOnThisPhone('River');

      expect(mockServer.history.put).toHaveLength(1);
      expect(listServerTitles()).toEqual(['River']);
    });

    test('uploads a deletion', async () => {
      await dispatchAndSync(deleteChecklist(lakeChecklist.id));

      expect(listServerTitles()).toEqual([]);
    });

    test("downloads another phone's edit on return to the foreground", async () => {
      renameOnAnotherPhone('Sea');

      await dispatchAndSync(foregroundChanged(true));

      expect(listPhoneTitles()).toEqual(['Sea']);
    });

    test('uploads an offline edit when the connection returns', async () => {
      server.fault = 'unreachable';
      await renameOnThisPhone('River');
      server.fault = null;

      await dispatchAndSync(connectivityChanged(true));

      expect(listServerTitles()).toEqual(['River']);
    });

    test('retries a failed upload by itself', async () => {
      server.fault = 'unreachable';
      await renameOnThisPhone('River');
      server.fault = null;

      await advanceTime(RETRY_INTERVAL_MS);

      expect(listServerTitles()).toEqual(['River']);
    });

    test('makes no copy when an edit follows a lost response', async () => {
      server.fault = 'responseLost';
      await renameOnThisPhone('River');
      server.fault = null;

      await renameOnThisPhone('River bend');

      expect(listServerTitles()).toEqual(['River bend']);
    });

    test('a late response does not mark a newer edit as synced', async () => {
      let sendResponse;
      mockServer
        .onPut(CHECKLIST_PATH)
        .reply(() => new Promise((resolve) => (sendResponse ??= resolve)));
      await renameOnThisPhone('River');
      await renameOnThisPhone('River bend');

      sendResponse([204]);
      await advanceTime(SYNC_DURATION_MS);

      expect(listPhoneTitles()).toEqual(['River bend']);
      expect(selectUnsyncedChecklistCount(store.getState())).toBe(1);
    });

    test('keeps both versions when two phones edited it', async () => {
      renameOnAnotherPhone('Sea');

      await renameOnThisPhone('River');

      expect(listServerTitles()).toEqual(['River (copy)', 'Sea']);
      expect(listPhoneTitles()).toEqual(['River (copy)', 'Sea']);
    });

    test('keeps an edit of a checklist that another phone deleted', async () => {
      server.checklistsById = {};

      await renameOnThisPhone('River');

      expect(listServerTitles()).toEqual(['River (copy)']);
    });

    test('restores a deleted checklist that another phone edited', async () => {
      renameOnAnotherPhone('Sea');

      await dispatchAndSync(deleteChecklist(lakeChecklist.id));

      expect(listPhoneTitles()).toEqual(['Sea']);
    });

    test('uploads an edit that was unsynced at sign-out after the next sign-in', async () => {
      server.fault = 'unreachable';
      await renameOnThisPhone('River');
      await dispatchAndSync(endSession('signedOut'));
      server.fault = null;
      await launchStore();

      await signIn(member);

      expect(listServerTitles()).toEqual(['River']);
    });

    test('uploads an edit that got a 401 after the next sign-in', async () => {
      mockServer.onPut(CHECKLIST_PATH).reply(...createProblemReply(401, 'session_expired'));
      await renameOnThisPhone('River');
      server = createFakeChecklistServer([lakeChecklist]);

      await signIn(member);

      expect(listServerTitles()).toEqual(['River']);
    });

    test('neither shows nor uploads an unsynced edit for another account', async () => {
      server.fault = 'unreachable';
      await renameOnThisPhone('River');
      await dispatchAndSync(endSession('signedOut'));
      server = createFakeChecklistServer([]);

      await signIn(createTestMember());

      expect(listPhoneTitles()).toEqual([]);
      expect(listServerTitles()).toEqual([]);
    });

    test('removes synced checklists from storage on sign-out', async () => {
      await dispatchAndSync(endSession('signedOut'));

      expect(await AsyncStorage.getItem('pitchlight.checklists')).not.toContain('Lake');
    });

    test('removes unsynced checklists from storage on account deletion', async () => {
      server.fault = 'unreachable';
      await renameOnThisPhone('River');

      await dispatchAndSync(endSession('accountDeleted'));

      expect(await AsyncStorage.getItem('pitchlight.checklists')).not.toContain('River');
    });
  });
});

describe('the screens', () => {
  async function checkTentAndSync() {
    await pressControl('Tent', 'checkbox');
    await advanceTime(SYNC_DURATION_MS);
  }

  test("after a conflict, stay on this phone's version and say that it is a copy", async () => {
    await renderApp({ path: `checklists/${lakeChecklist.id}`, member });
    renameOnAnotherPhone('Sea');

    await checkTentAndSync();

    expect(screen.getByRole('checkbox', { name: 'Tent' })).toBeChecked();
    expect(screen.getByText('We kept your changes as a copy')).toBeOnTheScreen();
  });

  test('offer Retry after a failed upload', async () => {
    await renderApp({ path: `checklists/${lakeChecklist.id}`, member });
    server.fault = 'unreachable';
    await checkTentAndSync();
    server.fault = null;

    await pressControl('Retry');

    expect(server.checklistsById[lakeChecklist.id].items).toMatchObject([{ checked: true }]);
  });

  test('show an error, not an empty list, when the first download fails', async () => {
    server.fault = 'unreachable';

    await renderApp({ path: 'checklists', member });

    expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
  });
});

import { range } from 'lodash-es';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { createTestMessage, listTestMessages } from '../support/chatFactories.js';
import { requestAs, requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';
import { createTestMember } from '../support/userFactories.js';

setUpTestServer();

let campsiteId;
let member;

beforeEach(async () => {
  campsiteId = (await createTestCampsite()).id;
  member = await createTestMember();
});

async function createMessages(texts) {
  const messages = [];
  for (const text of texts) messages.push(await createTestMessage({ campsiteId, member, text }));
  return messages;
}

async function getPage(query, viewer) {
  const response = await requestAs(viewer).get(`/campsites/${campsiteId}/messages`).query(query);
  return response.body;
}

async function listPagedTexts({ cursor, ...query }) {
  const { items, nextCursor } = await getPage({ ...query, cursor });
  const laterTexts = nextCursor ? await listPagedTexts({ ...query, cursor: nextCursor }) : [];
  return [...items.map((message) => message.text), ...laterTexts];
}

function waitForLockWait() {
  const findWaitingQuery = () =>
    testServer
      .database('pgStatActivity')
      .whereRaw("datname = current_database() and wait_event_type = 'Lock'")
      .first('pid');
  return vi.waitUntil(findWaitingQuery, { timeout: 15_000 });
}

describe('backward', () => {
  test('returns an empty page for a room without messages', async () => {
    expect(await getPage()).toEqual({ items: [], nextCursor: null, revision: 0 });
  });

  test('pages from the newest message to the oldest', async () => {
    await createMessages(['a', 'b', 'c', 'd', 'e']);

    expect(await listPagedTexts({ limit: 2 })).toEqual(['e', 'd', 'c', 'b', 'a']);
  });

  test('keeps a cursor stable when a message arrives', async () => {
    await createMessages(['a', 'b', 'c']);
    const { nextCursor } = await getPage({ limit: 2 });
    await createMessages(['d']);

    expect(await listPagedTexts({ cursor: nextCursor })).toEqual(['a']);
  });

  test('withholds the author of a deleted account', async () => {
    await createMessages(['Hello']);
    await testServer.database('users').update({ deletedAt: new Date() });

    const [message] = await listTestMessages(campsiteId);

    expect(message).toMatchObject({ text: 'Hello', author: null, userId: null });
  });

  test('omits the messages of a user whom the viewer blocked', async () => {
    const viewer = await createTestMember();
    await createMessages(['Blocked']);
    await createTestMessage({ campsiteId, member: viewer, text: 'Visible' });
    await requestAs(viewer).put(`/me/blocks/${member.id}`).expect(204);

    const { items } = await getPage({}, viewer);

    expect(items.map((message) => message.text)).toEqual(['Visible']);
  });
});

describe('forward', () => {
  test('returns 120 missed messages in order, once, in pages of 50', async () => {
    await createMessages(['Seen']);
    const { revision } = await getPage();
    const missedTexts = range(120).map(String);
    await createMessages(missedTexts);

    const texts = await listPagedTexts({ direction: 'forward', cursor: revision, limit: 50 });

    expect(texts).toEqual(missedTexts);
  });

  test('returns the older messages that were hidden or deleted after the cursor', async () => {
    const { chatService, database } = testServer;
    const [first, second] = await createMessages(['a', 'b', 'c']);
    const { revision } = await getPage();
    await database.transaction((transaction) =>
      chatService.setHidden(transaction, second.id, true),
    );
    await chatService.deleteMessage(member.id, first.id);

    const { items } = await getPage({ direction: 'forward', cursor: revision });

    expect(items).toMatchObject([
      { id: second.id, hidden: true, text: null },
      { id: first.id, deleted: true, text: null },
    ]);
  });

  test('does not skip a change that commits late', async () => {
    const [first] = await createMessages(['a']);
    const lateTransaction = await testServer.database.transaction();
    await testServer.chatService.setHidden(lateTransaction, first.id, true);
    const concurrentSend = createMessages(['b']);
    await waitForLockWait();
    const { revision } = await getPage();
    await lateTransaction.commit();
    await concurrentSend;

    const { items } = await getPage({ direction: 'forward', cursor: revision });

    expect(items).toMatchObject([{ id: first.id, hidden: true }, { text: 'b' }]);
  });
});

test('returns 404 for an unknown campsite', async () => {
  const response = await requestAsGuest().get(`/campsites/${member.id}/messages`);

  expect(response.body.code).toBe('campsite_not_found');
});

test.each(['abc', '-1', '1.5', '99999999999'])('returns 400 for the cursor %s', async (cursor) => {
  expect((await getPage({ cursor })).status).toBe(400);
});

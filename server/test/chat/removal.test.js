import { range } from 'lodash-es';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { joinChatRoom } from '../support/chatClient.js';
import { createTestMessage, listTestMessages } from '../support/chatFactories.js';
import { requestAs, requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';
import { createTestMember } from '../support/userFactories.js';

setUpTestServer();

const REMOVED_TEXT = 'Cheap tents at spam.example';

let campsiteId;
let member;
let message;
let reader;

beforeEach(async () => {
  campsiteId = (await createTestCampsite()).id;
  member = await createTestMember();
  message = await createTestMessage({ campsiteId, member, text: REMOVED_TEXT });
  reader = await joinChatRoom({ campsiteId });
});

function setHidden(isHidden) {
  return testServer.database.transaction((transaction) =>
    testServer.chatService.setHidden(transaction, message.id, isHidden),
  );
}

async function reportMessage(reporter) {
  const client = await joinChatRoom({ campsiteId, member: reporter });
  return client.sendFrame({ type: 'report.create', messageId: message.id, reason: 'spam' });
}

describe('reports', () => {
  test('hides a message after reports from three members', async () => {
    for (let index = 0; index < 3; index += 1) await reportMessage(await createTestMember());

    const frame = await reader.waitForFrame('message.hidden');

    expect(frame.message).toMatchObject({ id: message.id, hidden: true, text: null });
  });

  test('keeps a message visible after three reports from two members', async () => {
    const [first, second] = await Promise.all(range(2).map(() => createTestMember()));

    for (const reporter of [first, first, second]) await reportMessage(reporter);

    expect(await listTestMessages(campsiteId)).toMatchObject([{ hidden: false }]);
  });

  test('acknowledges a report', async () => {
    const answer = await reportMessage(await createTestMember());

    expect(answer).toEqual({ type: 'report.ack', messageId: message.id });
  });

  test("refuses a guest's report", async () => {
    expect((await reportMessage(null)).code).toBe('authentication_required');
  });
});

describe('hidden text', () => {
  test.each(['backward', 'forward'])(
    'is absent from %s history and its quotes',
    async (direction) => {
      await createTestMessage({ campsiteId, member, replyToId: message.id });
      await setHidden(true);

      const response = await requestAsGuest()
        .get(`/campsites/${campsiteId}/messages`)
        .query({ direction });

      expect(response.body.items).toHaveLength(2);
      expect(response.text).not.toContain(REMOVED_TEXT);
    },
  );

  test('is absent from the quote of a later reply', async () => {
    await setHidden(true);

    const reply = await createTestMessage({ campsiteId, member, replyToId: message.id });

    expect(reply.replyTo).toMatchObject({ hidden: true, text: null });
  });

  test('is absent from the acknowledgement of a resend', async () => {
    const { clientMessageId } = message;
    const sender = await joinChatRoom({ campsiteId, member });
    await setHidden(true);

    const answer = await sender.sendFrame({ type: 'message.send', text: 'a', clientMessageId });

    expect(answer.message).toMatchObject({ hidden: true, text: null });
  });

  test('is available to moderation, with the preceding messages', async () => {
    const { id } = await createTestMessage({ campsiteId, member, text: 'Buy now' });
    await setHidden(true);

    const targets = await testServer.chatService.getModerationTargets([message.id, id]);

    expect(targets.get(message.id).content).toMatchObject({ text: REMOVED_TEXT, isHidden: true });
    expect(targets.get(id).content.context).toEqual([
      { author: { id: member.id, nickname: member.nickname }, text: REMOVED_TEXT },
    ]);
  });

  test('returns to the room when the message is restored', async () => {
    await setHidden(true);

    await setHidden(false);

    expect((await reader.waitForFrame('message.restored')).message.text).toBe(REMOVED_TEXT);
  });
});

describe('deletion', () => {
  test('tells the room', async () => {
    await requestAs(member).delete(`/messages/${message.id}`);

    const frame = await reader.waitForFrame('message.deleted');

    expect(frame.message).toMatchObject({ id: message.id, deleted: true, text: null });
  });

  test('erases the stored text', async () => {
    await requestAs(member).delete(`/messages/${message.id}`);

    expect(await testServer.database('chatMessages').pluck('text')).toEqual([null]);
  });

  test('removes the message from history', async () => {
    await requestAs(member).delete(`/messages/${message.id}`);

    expect(await listTestMessages(campsiteId)).toEqual([]);
  });

  test('returns 204 when repeated', async () => {
    await requestAs(member).delete(`/messages/${message.id}`);

    const response = await requestAs(member).delete(`/messages/${message.id}`);

    expect(response.status).toBe(204);
  });

  test("returns 403 for another member's message", async () => {
    const response = await requestAs(await createTestMember()).delete(`/messages/${message.id}`);

    expect(response.status).toBe(403);
  });
});

describe("deletion of a user's content", () => {
  function deleteUserContent() {
    return testServer.database.transaction((transaction) =>
      testServer.chatService.deleteUserContent(transaction, member.id),
    );
  }

  test('announces changes that the room can page through', async () => {
    const { revision } = await createTestMessage({ campsiteId, member });

    await deleteUserContent();

    await reader.waitForFrame('room.changed');
    const changes = await listTestMessages(campsiteId, { direction: 'forward', cursor: revision });
    expect(changes).toMatchObject([
      { revision: 3, deleted: true },
      { revision: 4, deleted: true },
    ]);
  });

  test("keeps other members' messages", async () => {
    const otherMessage = await createTestMessage({ campsiteId, member: await createTestMember() });

    await deleteUserContent();

    expect(await listTestMessages(campsiteId)).toEqual([otherMessage]);
  });
});

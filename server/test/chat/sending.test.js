import { randomUUID } from 'node:crypto';
import { range } from 'lodash-es';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { joinChatRoom } from '../support/chatClient.js';
import { createTestMessage, listTestMessages } from '../support/chatFactories.js';
import { setUpTestServer, startTestServer, testServer } from '../support/testServer.js';
import { createTestMember, signInAs } from '../support/userFactories.js';

setUpTestServer();

let campsiteId;
let member;
let sender;

beforeEach(async () => {
  campsiteId = (await createTestCampsite()).id;
  member = await createTestMember({ nickname: 'pinecone' });
  sender = await joinChatRoom({ campsiteId, member });
});

function sendText(client, text, fields) {
  return client.sendFrame({ type: 'message.send', text, ...fields });
}

async function exhaustRateLimit() {
  for (const index of range(20)) await sendText(sender, `Message ${index}`);
}

describe('delivery', () => {
  test('broadcasts a message to a guest in the room', async () => {
    const guest = await joinChatRoom({ campsiteId });

    await sendText(sender, 'Firewood is back.');

    expect((await guest.waitForFrame('message.new')).message).toMatchObject({
      text: 'Firewood is back.',
      author: { id: member.id, nickname: 'pinecone' },
      sentAt: '2027-05-14T01:00:00.000Z',
    });
  });

  test('acknowledges the stored message', async () => {
    const answer = await sendText(sender, 'Hello');

    expect(await listTestMessages(campsiteId)).toEqual([answer.message]);
  });

  test('does not broadcast a message that could not be stored', async () => {
    const { chatService } = testServer;
    const failedSend = chatService.createMessage({
      campsiteId,
      userId: randomUUID(),
      text: 'Lost',
    });
    await expect(failedSend).rejects.toThrow('foreign key');

    await sendText(sender, 'Stored');

    const { message } = await sender.waitForFrame('message.new');
    expect(message).toMatchObject({ text: 'Stored', revision: 1 });
  });

  test('does not broadcast to another room', async () => {
    const otherCampsite = await createTestCampsite();
    const reader = await joinChatRoom({ campsiteId: otherCampsite.id });

    await sendText(sender, 'First room');
    await createTestMessage({ campsiteId: otherCampsite.id, member, text: 'Second room' });

    expect((await reader.waitForFrame('message.new')).message.text).toBe('Second room');
  });

  test('keeps the order of frames that are sent without waiting', async () => {
    const texts = range(15).map(String);

    for (const text of texts) sender.socket.send(JSON.stringify({ type: 'message.send', text }));

    await sender.waitForFrame('message.new', 14);
    expect(sender.listFrames('message.new').map((frame) => frame.message.text)).toEqual(texts);
  });
});

describe('resending', () => {
  test('stores one message after a lost acknowledgement and a resend', async () => {
    const frame = { type: 'message.send', text: 'Hello', clientMessageId: randomUUID() };
    const reader = await joinChatRoom({ campsiteId });
    sender.socket.pause();
    sender.socket.send(JSON.stringify(frame));
    await reader.waitForFrame('message.new');
    sender.socket.terminate();
    const reconnectedSender = await joinChatRoom({ campsiteId, member });

    const answer = await reconnectedSender.sendFrame(frame);

    expect(await listTestMessages(campsiteId)).toEqual([answer.message]);
  });

  test('stores one message when resends race', async () => {
    const fields = { campsiteId, userId: member.id, text: 'Hello', clientMessageId: randomUUID() };

    await Promise.all(range(5).map(() => testServer.chatService.sendMessage(fields)));

    expect(await listTestMessages(campsiteId)).toHaveLength(1);
  });

  test("stores another user's message with the same clientMessageId", async () => {
    const clientMessageId = randomUUID();
    const otherSender = await joinChatRoom({ campsiteId, member: await createTestMember() });
    await sendText(sender, 'First', { clientMessageId });

    const answer = await sendText(otherSender, 'Second', { clientMessageId });

    expect(answer.message.text).toBe('Second');
  });
});

describe('text', () => {
  test.each([
    ['500 emoji', '🏕'.repeat(500)],
    ['markup and SQL', "<b>100%</b> '); drop table users; -- ?"],
    ['line breaks', '장작 있어요\n매점은 9시까지'],
  ])('stores %s unchanged', async (_name, text) => {
    const answer = await sendText(sender, text);

    expect(answer.message.text).toBe(text);
  });

  test.each([
    ['empty text', ''],
    ['white space', ' \n\t'],
    ['invisible characters', '\u200B\u3164'],
    ['501 characters', 'a'.repeat(501)],
    ['text that exceeds the limit in NFC', '\u{1D160}'.repeat(200)],
  ])('refuses %s and names the message', async (_name, text) => {
    const clientMessageId = randomUUID();

    const answer = await sendText(sender, text, { clientMessageId });

    expect(answer).toMatchObject({ type: 'error', code: 'invalid_request', clientMessageId });
  });
});

describe('replies', () => {
  test('quotes the original message', async () => {
    const original = await createTestMessage({ campsiteId, member, text: 'Is a tarp safe?' });

    const answer = await sendText(sender, 'Not tonight.', { replyToId: original.id });

    expect(answer.message.replyTo).toMatchObject({
      id: original.id,
      text: 'Is a tarp safe?',
      author: { nickname: 'pinecone' },
    });
  });

  test('broadcasts the reply with the longest JSON encoding', async () => {
    const text = `a${'\u0001'.repeat(499)}`;
    const original = await createTestMessage({ campsiteId, member, text });

    await sendText(sender, text, { replyToId: original.id });

    expect((await sender.waitForFrame('message.new', 1)).message.replyTo.text).toBe(text);
  });

  test('refuses to quote a message of another room', async () => {
    const otherCampsite = await createTestCampsite();
    const original = await createTestMessage({ campsiteId: otherCampsite.id, member });

    const answer = await sendText(sender, 'Hello', { replyToId: original.id });

    expect(answer.code).toBe('message_not_found');
  });
});

describe('permissions', () => {
  test('refuses a guest', async () => {
    const guest = await joinChatRoom({ campsiteId });

    expect((await sendText(guest, 'Hello')).code).toBe('authentication_required');
  });

  test('refuses a user without a nickname', async () => {
    const newUser = await joinChatRoom({ campsiteId, member: await signInAs('subject-1') });

    expect((await sendText(newUser, 'Hello')).code).toBe('profile_incomplete');
  });

  test('refuses a member who was suspended after connecting', async () => {
    await testServer.userService.setSuspended(testServer.database, member.id, true);

    expect((await sendText(sender, 'Hello')).code).toBe('account_suspended');
  });
});

describe('rate limit', () => {
  test('refuses the 21st message in 30 seconds, on any server', async () => {
    await exhaustRateLimit();
    const secondPhone = await joinChatRoom({ campsiteId, member, server: await startTestServer() });

    const answer = await sendText(secondPhone, 'One more');

    expect(answer).toMatchObject({ code: 'rate_limited', retryAfterSeconds: expect.any(Number) });
  });

  test('acknowledges a resend over the limit', async () => {
    const clientMessageId = randomUUID();
    await sendText(sender, 'Hello', { clientMessageId });
    await exhaustRateLimit();

    const answer = await sendText(sender, 'Hello', { clientMessageId });

    expect(answer.type).toBe('message.ack');
  });
});

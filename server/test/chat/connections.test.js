import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { broadcastFrame } from '../../src/modules/chat/frameDelivery.js';
import { HEARTBEAT_INTERVAL_MS } from '../../src/modules/chat/heartbeat.js';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { joinChatRoom, openChatSocket } from '../support/chatClient.js';
import { requestAs, setUpTestServer, startTestServer, testServer } from '../support/testServer.js';
import { createTestMember } from '../support/userFactories.js';

setUpTestServer();

const POLL_OPTIONS = { timeout: 15_000 };

let campsiteId;
let member;

beforeEach(async () => {
  campsiteId = (await createTestCampsite()).id;
  member = await createTestMember();
});

describe('handshake', () => {
  test('selects the subprotocol without the token', async () => {
    const client = await joinChatRoom({ campsiteId, member });

    expect(client.socket.protocol).toBe('pitchlight.v1');
  });

  test.each([
    ['a malformed campsiteId', { campsiteId: '%00' }, 4400],
    ['an unknown token', { member: { token: 'unknown' } }, 4401],
    ['an unknown campsite', { campsiteId: randomUUID() }, 4404],
  ])('closes a socket with %s', async (_name, options, expectedCloseCode) => {
    const client = openChatSocket({ campsiteId, ...options });

    expect(await client.waitForCloseCode()).toBe(expectedCloseCode);
  });
});

describe('sessions', () => {
  test('closes the sockets of a revoked token on every server', async () => {
    const client = await joinChatRoom({ campsiteId, member, server: await startTestServer() });

    await requestAs(member).delete('/auth/session');

    expect(await client.waitForCloseCode()).toBe(4401);
    expect(client.listFrames('error')).toMatchObject([{ code: 'session_expired' }]);
  });

  test("keeps the sockets of the member's other sessions", async () => {
    const otherSession = await testServer.authService.createSession(member);
    const otherClient = await joinChatRoom({ campsiteId, member: otherSession });
    const revokedClient = await joinChatRoom({ campsiteId, member });

    await requestAs(member).delete('/auth/session');

    await revokedClient.waitForCloseCode();
    expect(await otherClient.sendFrame({ type: 'ping' })).toEqual({ type: 'pong' });
  });

  test('closes a socket that sends with an expired token', async () => {
    const client = await joinChatRoom({ campsiteId, member });
    testServer.clock.setCurrentTime('2028-05-14T00:00:00Z');

    await client.sendFrame({ type: 'message.send', text: 'Hello' });

    expect(await client.waitForCloseCode()).toBe(4401);
  });
});

describe('malformed frames', () => {
  test.each([
    ['text that is not JSON', 'hello'],
    ['null', 'null'],
    ['an unknown type', { type: 'constructor' }],
    ['a number as text', { type: 'message.send', text: 5 }],
    ['U+0000', { type: 'message.send', text: 'a\0' }],
    ['an unpaired surrogate', { type: 'message.send', text: 'a\uD800' }],
    ['a malformed clientMessageId', { type: 'message.send', text: 'a', clientMessageId: {} }],
    ['an unknown property', { type: 'message.send', text: 'a', userId: randomUUID() }],
    ['a malformed messageId', { type: 'report.create', messageId: '1', reason: 'spam' }],
  ])('answers %s with invalid_request', async (_name, frame) => {
    const client = await joinChatRoom({ campsiteId, member });

    expect(await client.sendFrame(frame)).toMatchObject({ type: 'error', code: 'invalid_request' });
  });

  test('keeps the socket usable after arbitrary JSON', async () => {
    const client = await joinChatRoom({ campsiteId, member });
    for (const json of fc.sample(fc.json({ maxDepth: 2 }), { seed: 1, numRuns: 50 })) {
      await client.sendFrame(json);
    }

    const answer = await client.sendFrame({ type: 'message.send', text: 'Hello' });

    expect(answer.type).toBe('message.ack');
  });

  test('closes a socket that sends a frame over 8 KiB', async () => {
    const client = await joinChatRoom({ campsiteId, member });

    client.socket.send('a'.repeat(8193));

    expect(await client.waitForCloseCode()).toBe(1009);
  });
});

describe('unresponsive clients', () => {
  async function runTwoHeartbeats(socketOptions) {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const client = await joinChatRoom({ campsiteId, socketOptions });
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    // After two round trips the server has received any answer to its ping.
    await client.sendFrame({ type: 'ping' });
    await client.sendFrame({ type: 'ping' });
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    return client;
  }

  test('terminates a socket that does not answer a ping', async () => {
    const client = await runTwoHeartbeats({ autoPong: false });

    expect(await client.waitForCloseCode()).toBe(1006);
  });

  test('keeps a socket that answers pings', async () => {
    const client = await runTwoHeartbeats({ autoPong: true });

    expect(await client.sendFrame({ type: 'ping' })).toEqual({ type: 'pong' });
  });

  test('drops a slow consumer and still serves the others', () => {
    const slowSocket = { bufferedAmount: 2 * 1024 * 1024, terminate: vi.fn() };
    const otherSocket = { bufferedAmount: 0, send: vi.fn() };

    broadcastFrame([slowSocket, otherSocket], { type: 'room.changed' });

    expect(slowSocket.terminate).toHaveBeenCalledOnce();
    expect(otherSocket.send).toHaveBeenCalledOnce();
  });
});

describe('presence', () => {
  function pollParticipantCount(client) {
    return expect.poll(() => client.listFrames('presence').at(-1)?.participantCount, POLL_OPTIONS);
  }

  test('counts the participants on all servers', async () => {
    const client = await joinChatRoom({ campsiteId, member });

    await joinChatRoom({ campsiteId, server: await startTestServer() });

    await pollParticipantCount(client).toBe(2);
  });

  test('counts a member with two sockets once', async () => {
    await joinChatRoom({ campsiteId, member });

    const client = await joinChatRoom({ campsiteId, member });

    expect((await client.waitForFrame('presence')).participantCount).toBe(1);
  });

  test("subtracts another server's last participant when they leave", async () => {
    const client = await joinChatRoom({ campsiteId });
    const leavingClient = await joinChatRoom({ campsiteId, server: await startTestServer() });
    await pollParticipantCount(client).toBe(2);

    leavingClient.socket.close();

    await pollParticipantCount(client).toBe(1);
  });

  test('ignores the count of a process that stopped a minute ago', async () => {
    await testServer.database('chatPresence').insert({
      processId: randomUUID(),
      countsByCampsiteId: { [campsiteId]: 40 },
      updatedAt: new Date(Date.now() - 60_000),
    });

    const client = await joinChatRoom({ campsiteId });

    expect((await client.waitForFrame('presence')).participantCount).toBe(1);
  });
});

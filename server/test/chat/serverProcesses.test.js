import { fork } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { noop, range } from 'lodash-es';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { connectDatabase } from '../../src/database/connection.js';
import { createTestCampsite } from '../support/campsiteFactories.js';
import { joinChatRoom, openChatSocket } from '../support/chatClient.js';
import { createTestMessage } from '../support/chatFactories.js';
import { setUpTestServer, startTestServer, testServer } from '../support/testServer.js';
import { createTestMember } from '../support/userFactories.js';

setUpTestServer();

const SERVER_PROCESS_URL = new URL('../../bench/support/serverProcess.js', import.meta.url);

const cleanupTasks = [];
let campsiteId;
let member;

beforeEach(async () => {
  campsiteId = (await createTestCampsite()).id;
  member = await createTestMember();
});

afterEach(() => Promise.all(cleanupTasks.splice(0).map((runCleanup) => runCleanup())));

async function forkServerProcess() {
  const env = { ...process.env, DATABASE_URL: testServer.config.databaseUrl };
  const childProcess = fork(SERVER_PROCESS_URL, { env, execArgv: [] });
  cleanupTasks.push(() => childProcess.kill());
  const [server] = await once(childProcess, 'message');
  return server;
}

/** Starts a server that reaches PostgreSQL through a TCP proxy, which simulates an outage. */
async function startServerBehindProxy() {
  const databaseUrl = new URL(testServer.config.databaseUrl);
  const databaseAddress = { host: databaseUrl.hostname, port: databaseUrl.port || 5432 };
  const proxiedSockets = [];
  let isAvailable = true;
  const proxy = createServer((socket) => {
    proxiedSockets.push(socket);
    if (isAvailable) pipeline(socket, connect(databaseAddress), socket, noop);
    else socket.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  databaseUrl.host = `127.0.0.1:${proxy.address().port}`;

  const database = await connectDatabase(databaseUrl.href);
  const config = { ...testServer.config, databaseUrl: databaseUrl.href };
  cleanupTasks.push(
    () => database.destroy(),
    () => proxy.close(),
  );

  return {
    ...(await startTestServer({ database, config })),
    setDatabaseAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
      for (const socket of proxiedSockets.splice(0)) socket.destroy();
    },
  };
}

test('two server processes deliver concurrent messages in the same order', async () => {
  const clients = [
    await joinChatRoom({ campsiteId, member }),
    await joinChatRoom({ campsiteId, member, server: await forkServerProcess() }),
  ];

  for (const index of range(20)) {
    clients[index % 2].socket.send(JSON.stringify({ type: 'message.send', text: String(index) }));
  }

  await Promise.all(clients.map((client) => client.waitForFrame('message.new', 19)));
  const [firstFrames, secondFrames] = clients.map((client) => client.listFrames('message.new'));
  expect(firstFrames.map((frame) => frame.message.revision)).toEqual(range(1, 21));
  expect(secondFrames).toEqual(firstFrames);
});

describe('database outage', () => {
  let server;
  let client;

  beforeEach(async () => {
    server = await startServerBehindProxy();
    client = await joinChatRoom({ campsiteId, server });
    server.setDatabaseAvailable(false);
  });

  test('closes the open sockets, so that their clients reconnect and catch up', async () => {
    expect(await client.waitForCloseCode()).toBe(1012);
  });

  test('refuses a new socket with a server error', async () => {
    await client.waitForCloseCode();

    const closeCode = await openChatSocket({ campsiteId, server }).waitForCloseCode();

    expect(closeCode).toBeGreaterThanOrEqual(4500);
  });

  test('broadcasts again once the database is back', async () => {
    await client.waitForCloseCode();
    server.setDatabaseAvailable(true);
    const reconnectedClient = await vi.waitUntil(
      async () => {
        const attempt = openChatSocket({ campsiteId, server });
        await once(attempt.socket, 'message');
        return attempt.listFrames('room.joined').length > 0 && attempt;
      },
      { timeout: 15_000, interval: 200 },
    );

    const message = await createTestMessage({ campsiteId, member });

    expect((await reconnectedClient.waitForFrame('message.new')).message.id).toBe(message.id);
  });
});

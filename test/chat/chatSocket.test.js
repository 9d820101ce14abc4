import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';
import { startChatEchoServer } from '../../dev/chatEchoServer';
import { openChatSocket } from '../../src/services/chatSocket';

const clients = [];
let echoServer;

beforeAll(() => {
  // React Native has no MessageEvent, so these tests run on the app's polyfill.
  delete global.MessageEvent;
  jest.isolateModules(() => require('../../src/services/messageEventPolyfill'));
});

beforeEach(async () => {
  jest.useRealTimers();
  global.WebSocket = WebSocket;
  echoServer = await startChatEchoServer();
});

afterEach(async () => {
  for (const client of clients.splice(0)) client.closeSocket();
  await echoServer.stopServer();
});

async function joinRoom(token = null) {
  const events = new EventEmitter();
  const client = {
    ...openChatSocket({
      serverUrl: echoServer.url,
      campsiteId: 'campsite-1',
      token,
      onFrame: (frame) => events.emit(frame.type, frame),
      onDisconnect: () => events.emit('disconnect'),
    }),
    waitForFrame: async (type) => (await once(events, type))[0],
  };
  clients.push(client);
  await client.waitForFrame('room.joined');
  return client;
}

test("receives another client's message", async () => {
  const sender = await joinRoom('token-1');
  const reader = await joinRoom();

  sender.sendFrame({ type: 'message.send', text: '장작 있어요 🔥' });

  expect((await reader.waitForFrame('message.new')).message.text).toBe('장작 있어요 🔥');
});

test('sends the token as a subprotocol and not in the URL', async () => {
  const connectionEvent = once(echoServer.socketServer, 'connection');

  await joinRoom('token-1');

  const [, request] = await connectionEvent;
  expect(request.url).toBe('/ws/chat?campsiteId=campsite-1');
  expect(request.headers['sec-websocket-protocol']).toBe('pitchlight.v1,bearer.token-1');
});

test('reconnects after the server drops the connection', async () => {
  const client = await joinRoom();

  for (const socket of echoServer.socketServer.clients) socket.terminate();

  expect(await client.waitForFrame('room.joined')).toEqual({ type: 'room.joined' });
});

import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { getSchemaValidator } from '../../src/modules/chat/frameValidation.js';
import { testServer } from './testServer.js';

const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };
const ANSWER_TYPES = ['message.ack', 'report.ack', 'pong', 'error'];

/** Opens a chat socket as `member`, or as a guest. Every frame it receives must match the contract. */
export function openChatSocket({ campsiteId, member, server = testServer, socketOptions }) {
  const protocols = member ? ['pitchlight.v1', `bearer.${member.token}`] : ['pitchlight.v1'];
  const url = `${server.url}/ws/chat?campsiteId=${campsiteId}`;
  const socket = new WebSocket(url, protocols, socketOptions);
  const closeEvent = once(socket, 'close');
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));

  onTestFinished(() => {
    socket.terminate();
    const isServerFrame = getSchemaValidator('ChatServerFrame');
    expect(frames.filter((frame) => !isServerFrame(frame))).toEqual([]);
  });

  const listFrames = (...types) => frames.filter((frame) => types.includes(frame.type));

  return {
    socket,
    listFrames,

    /** Resolves to the frame at `index` among those of `type`. */
    waitForFrame: (type, index = 0) => vi.waitUntil(() => listFrames(type)[index], WAIT_OPTIONS),

    waitForCloseCode: async () => (await closeEvent)[0],

    /** Sends `frame`, an object or raw text, and resolves to the server's answer. */
    sendFrame(frame) {
      const answerIndex = listFrames(...ANSWER_TYPES).length;
      socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
      return vi.waitUntil(() => listFrames(...ANSWER_TYPES)[answerIndex], WAIT_OPTIONS);
    },
  };
}

/** Resolves to the client of `openChatSocket` once it is in the room. */
export async function joinChatRoom(options) {
  const client = openChatSocket(options);
  await client.waitForFrame('room.joined');
  return client;
}

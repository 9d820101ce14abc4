import { randomUUID } from 'node:crypto';
import orderBy from 'lodash/orderBy';
import { toQuote } from '../../src/utils/chatMessages';
import { mockServer } from './mockServer';

const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;

/** One chat room behind the global WebSocket and the history endpoint. It is empty in each test. */
export const fakeChatServer = {
  /** Stores a message and broadcasts it to the open sockets. */
  addMessage({ author, replyToId, ...fields }) {
    const original = this.messages.find((message) => message.id === replyToId);
    return publishMessage('message.new', {
      id: randomUUID(),
      clientMessageId: randomUUID(),
      userId: author?.id ?? null,
      author: author && { id: author.id, nickname: author.nickname },
      replyTo: original ? toQuote(original) : null,
      sequence: this.revision + 1,
      hidden: false,
      deleted: false,
      sentAt: new Date().toISOString(),
      ...fields,
    });
  },

  hideMessage: (message) =>
    publishMessage('message.hidden', { ...message, hidden: true, text: null }),

  restoreMessage: (message) => publishMessage('message.restored', message),

  deleteMessage: (message) =>
    publishMessage('message.deleted', { ...message, deleted: true, text: null }),

  broadcastFrame(frame) {
    for (const socket of this.listOpenSockets()) socket.receiveFrame(frame);
  },

  closeSockets(code = 1006) {
    for (const socket of this.listOpenSockets()) socket.terminate(code);
  },

  listOpenSockets() {
    return this.sockets.filter((socket) => socket.readyState === OPEN);
  },
};

function publishMessage(type, fields) {
  fakeChatServer.revision += 1;
  const message = { ...fields, revision: fakeChatServer.revision };
  fakeChatServer.messages = [
    ...fakeChatServer.messages.filter(({ id }) => id !== message.id),
    message,
  ];
  fakeChatServer.broadcastFrame({ type, message });
  return message;
}

function answerFrame({ type, ...fields }) {
  const { messages, member, sendError } = fakeChatServer;
  const { clientMessageId } = fields;
  if (type === 'ping') return { type: 'pong' };
  if (sendError) return { type: 'error', clientMessageId, ...sendError };
  const storedMessage = messages.find((message) => message.clientMessageId === clientMessageId);
  const message = storedMessage ?? fakeChatServer.addMessage({ author: member, ...fields });
  return { type: 'message.ack', message };
}

function getPage({ direction, cursor = Infinity, limit }) {
  const { messages, revision } = fakeChatServer;
  const isForward = direction === 'forward';
  const cursorField = isForward ? 'revision' : 'sequence';
  const matches = messages.filter((message) =>
    isForward ? message.revision > cursor : message.sequence < cursor && !message.deleted,
  );
  const items = orderBy(matches, cursorField, isForward ? 'asc' : 'desc').slice(0, limit);
  const nextCursor = matches.length > limit ? String(items.at(-1)[cursorField]) : null;
  return { items, nextCursor, revision };
}

class FakeWebSocket extends EventTarget {
  readyState = CONNECTING;
  /** When true, the server's frames are lost although the socket stays open. */
  isHalfOpen = false;

  constructor(url, protocols) {
    super();
    Object.assign(this, { url, protocols });
    fakeChatServer.sockets.push(this);
    setTimeout(
      () => (fakeChatServer.isAcceptingSockets ? this.open() : this.terminate(1006)),
      fakeChatServer.handshakeDelayMs,
    );
  }

  emitEvent(type, fields) {
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }

  open() {
    if (this.readyState !== CONNECTING) return;
    this.readyState = OPEN;
    this.emitEvent('open');
    this.receiveFrame({ type: 'room.joined' });
  }

  receiveFrame(frame) {
    if (this.isHalfOpen) return;
    setTimeout(() => this.emitEvent('message', { data: JSON.stringify(frame) }));
  }

  send(data) {
    this.receiveFrame(answerFrame(JSON.parse(data)));
  }

  /** As on Android, it has no effect during the handshake. */
  close(code) {
    if (this.readyState !== CONNECTING) this.terminate(code);
  }

  terminate(code) {
    this.readyState = CLOSED;
    setTimeout(() => this.emitEvent('close', { code }));
  }
}

export function resetChatServer() {
  Object.assign(fakeChatServer, {
    messages: [],
    revision: 0,
    sockets: [],
    isAcceptingSockets: true,
    handshakeDelayMs: 0,
    /** The author of the messages that the app sends. */
    member: null,
    /** When set, the fields of the error frame that answers `message.send`. */
    sendError: null,
    /** A test replaces it to fail or delay history requests. */
    createHistoryReply: (page) => [200, page],
  });
  global.WebSocket = FakeWebSocket;
  mockServer
    .onGet(/^\/campsites\/[^/]+\/messages$/)
    .reply(({ params }) => fakeChatServer.createHistoryReply(getPage(params)));
}

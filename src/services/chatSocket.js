import random from 'lodash/random';
import ReconnectingWebSocket from 'partysocket/ws';
import { API_URL } from '../config/environment';
import './messageEventPolyfill';

/** @import { ChatClientFrame, ChatServerFrame } from './apiTypes' */

const CHAT_PROTOCOL = 'pitchlight.v1';
const IDLE_TIMEOUT_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;

/** The server closes with 4000 plus an HTTP status. A client error would only repeat. */
function isRetryableClose({ code }) {
  return code < 4400 || code >= 4500;
}

/** Android ignores `close()` during the handshake, so the abandoned socket would stay in the room. */
function createSocketClass() {
  return class extends WebSocket {
    close(code, reason) {
      this.addEventListener('open', () => super.close(code, reason));
      super.close(code, reason);
    }
  };
}

/**
 * Opens a room's socket, which reconnects with backoff until `closeSocket` is called.
 * @param {object} options
 * @param {string} [options.serverUrl]
 * @param {string} options.campsiteId
 * @param {string | null} options.token Null for a guest.
 * @param {(frame: ChatServerFrame) => void} options.onFrame
 * @param {() => void} options.onDisconnect
 */
export function openChatSocket({ serverUrl = API_URL, campsiteId, token, onFrame, onDisconnect }) {
  const socket = new ReconnectingWebSocket(
    `${serverUrl.replace(/^http/, 'ws')}/ws/chat?campsiteId=${encodeURIComponent(campsiteId)}`,
    token ? [CHAT_PROTOCOL, `bearer.${token}`] : [CHAT_PROTOCOL],
    {
      WebSocket: createSocketClass(),
      // The random start spreads the reconnections that follow a server restart.
      minReconnectionDelay: random(500, 1500),
      reconnectionDelayGrowFactor: 2,
      maxReconnectionDelay: 15_000,
      connectionTimeout: 15_000,
      // The outbox resends, so that a frame is never queued in two places.
      maxEnqueuedMessages: 0,
      shouldReconnectOnClose: isRetryableClose,
    },
  );
  let watchdogTimeoutId;

  function setWatchdog(handleTimeout, timeoutMs) {
    clearTimeout(watchdogTimeoutId);
    watchdogTimeoutId = setTimeout(handleTimeout, timeoutMs);
  }

  /** The server answers every frame, so silence means that the connection is half-open. */
  function expectResponse() {
    setWatchdog(() => socket.reconnect(), RESPONSE_TIMEOUT_MS);
  }

  /** @param {ChatClientFrame} frame */
  function sendFrame(frame) {
    expectResponse();
    socket.send(JSON.stringify(frame));
  }

  socket.onopen = expectResponse;
  socket.onmessage = ({ data }) => {
    setWatchdog(() => sendFrame({ type: 'ping' }), IDLE_TIMEOUT_MS);
    onFrame(JSON.parse(data));
  };
  socket.onclose = () => {
    clearTimeout(watchdogTimeoutId);
    onDisconnect();
  };

  function closeSocket() {
    clearTimeout(watchdogTimeoutId);
    socket.onclose = null;
    socket.close();
  }

  return { sendFrame, closeSocket };
}

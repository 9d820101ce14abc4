import { on, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import axios from 'axios';
import { sample } from 'lodash-es';
import { WebSocket } from 'ws';

const ATTEMPT_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 500;

/** Calls `runAttempt` until it resolves. Throws its last error after `timeoutMs`. */
export async function retryUntilSuccess(runAttempt, timeoutMs = 90_000) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  for (;;) {
    try {
      return await runAttempt();
    } catch (error) {
      if (timeoutSignal.aborted) throw error;
      await delay(RETRY_DELAY_MS);
    }
  }
}

/** A member's client behind a load balancer: each attempt goes to a random one of `serverUrls`. */
export function createApiClient(serverUrls, token) {
  async function attemptRequest({ headers, ...request }) {
    const { data } = await axios({
      ...request,
      baseURL: sample(serverUrls),
      headers: { ...headers, Authorization: `Bearer ${token}` },
      timeout: ATTEMPT_TIMEOUT_MS,
      proxy: false,
    });
    return data;
  }

  async function attemptMessage(campsiteId, frame) {
    const signal = AbortSignal.timeout(ATTEMPT_TIMEOUT_MS);
    const socket = new WebSocket(`${sample(serverUrls)}/ws/chat?campsiteId=${campsiteId}`, [
      'pitchlight.v1',
      `bearer.${token}`,
    ]);
    const messageEvents = on(socket, 'message', { signal, close: ['close'] });
    try {
      await once(socket, 'open', { signal });
      socket.send(JSON.stringify({ type: 'message.send', ...frame }));
      for await (const [data] of messageEvents) {
        const { type, message, code } = JSON.parse(data);
        if (type === 'message.ack') return message;
        if (type === 'error') throw new Error(`message.send failed with ${code}`);
      }
      throw new Error('The socket closed before message.ack');
    } finally {
      socket.terminate();
    }
  }

  return {
    sendRequest: (request) => retryUntilSuccess(() => attemptRequest(request)),
    sendMessage: (campsiteId, frame) => retryUntilSuccess(() => attemptMessage(campsiteId, frame)),
  };
}

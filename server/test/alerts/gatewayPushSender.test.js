import express from 'express';
import { expect, test } from 'vitest';
import {
  createGatewayPushSender,
  InvalidPushTokenError,
} from '../../src/adapters/gatewayPushSender.js';
import { startLocalHttpServer } from '../support/localHttpServer.js';

const DATA = { campsiteId: 'campsite-1', alertId: 'alert-1' };
const OPTIONS = { data: DATA, collapseKey: 'alert-1', channelId: 'vacancy', ttlSeconds: 1800 };

function createResponder(fields) {
  return (response) => response.json({ success: 'ok', counts: 1, logs: [], ...fields });
}

/** Sends one push to a local gateway, and returns the notification that the gateway received. */
async function sendPush({ platform = 'ios', sendResponse = createResponder(), requestTimeoutMs }) {
  const notifications = [];
  const gateway = express().post('/api/push', express.json(), (request, response) => {
    notifications.push(...request.body.notifications);
    sendResponse(response);
  });
  const pushSender = createGatewayPushSender({
    gatewayUrl: await startLocalHttpServer(gateway),
    iosBundleIdentifier: 'app.pitchlight',
    requestTimeoutMs,
  });
  await pushSender.send('token-1', 'Title', 'Body', { ...OPTIONS, platform });
  return notifications[0];
}

test('sends an iOS push with topic, expiration and collapse id', async () => {
  expect(await sendPush({ platform: 'ios' })).toMatchObject({
    tokens: ['token-1'],
    platform: 1,
    title: 'Title',
    message: 'Body',
    data: { body: DATA },
    topic: 'app.pitchlight',
    expiration: expect.closeTo(Date.now() / 1000 + 1800, -2),
    collapse_id: 'alert-1',
    interruption_level: 'time-sensitive',
  });
});

test('sends an Android push with ttl, tag and channel, and without a topic', async () => {
  expect(await sendPush({ platform: 'android' })).toEqual({
    tokens: ['token-1'],
    platform: 2,
    title: 'Title',
    message: 'Body',
    priority: 'high',
    data: { body: DATA, tag: 'alert-1' },
    android: {
      priority: 'high',
      ttl: '1800s',
      notification: { tag: 'alert-1', channel_id: 'vacancy' },
    },
  });
});

test.each(['Unregistered', 'BadDeviceToken', 'Requested entity was not found.'])(
  'reports an invalid token for the log entry %j',
  async (error) => {
    const sendResponse = createResponder({ logs: [{ type: 'failed-push', error }] });

    await expect(sendPush({ sendResponse })).rejects.toBeInstanceOf(InvalidPushTokenError);
  },
);

test.each([
  ['200 with a failure log', createResponder({ logs: [{ error: 'TooManyRequests' }] })],
  ['200 with a count of 0', createResponder({ counts: 0 })],
  ['200 with HTML', (response) => response.send('<html></html>')],
  ['400', (response) => response.status(400).json({ message: 'Missing notifications field.' })],
])('reports a retryable failure for %s', async (_description, sendResponse) => {
  await expect(sendPush({ sendResponse })).rejects.not.toBeInstanceOf(InvalidPushTokenError);
});

test('times out when the gateway hangs', async () => {
  const request = sendPush({ sendResponse: () => {}, requestTimeoutMs: 50 });

  await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

import axios from 'axios';

const REQUEST_TIMEOUT_MS = 8000;
const PLATFORM_CODES = { ios: 1, android: 2 };
const INVALID_TOKEN_PATTERN = /Unregistered|BadDeviceToken|Requested entity was not found/;

/** The platform does not know the token, so no retry can succeed. */
export class InvalidPushTokenError extends Error {
  name = 'InvalidPushTokenError';
}

// expo-notifications exposes `data.body`, and nothing else on iOS, as the notification's data.

function createIosFields({ data, collapseKey, ttlSeconds }, bundleIdentifier) {
  return {
    data: { body: data },
    topic: bundleIdentifier,
    expiration: Math.floor(Date.now() / 1000) + ttlSeconds,
    collapse_id: collapseKey,
    interruption_level: 'time-sensitive',
    sound: 'default',
  };
}

/** There is no `topic`, which on Android would broadcast the push. */
function createAndroidFields({ data, collapseKey, ttlSeconds, channelId }) {
  return {
    // In the foreground expo-notifications presents the push itself, and collapses by `data.tag`.
    data: { body: data, tag: collapseKey },
    android: {
      priority: 'high',
      ttl: `${ttlSeconds}s`,
      notification: { tag: collapseKey, channel_id: channelId },
    },
  };
}

/** The gateway responds with 200 even when delivery fails; only `counts` and `logs` tell. */
function assertDelivered({ counts, logs }) {
  const [failure] = logs ?? [];
  if (INVALID_TOKEN_PATTERN.test(failure?.error)) throw new InvalidPushTokenError(failure.error);
  if (failure) throw new Error(`The push gateway reported: ${failure.error}`);
  if (counts !== 1) throw new Error(`The push gateway's counts must be 1, received ${counts}`);
}

/** The PushSender for a Gorush gateway that runs with `core.sync: true`. */
export function createGatewayPushSender({
  gatewayUrl,
  iosBundleIdentifier,
  requestTimeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const httpClient = axios.create({ baseURL: gatewayUrl, proxy: false });

  return {
    async send(userToken, title, body, options) {
      if (!gatewayUrl) throw new Error('PUSH_GATEWAY_URL is not set');
      const notification = {
        tokens: [userToken],
        platform: PLATFORM_CODES[options.platform],
        title,
        message: body,
        priority: 'high',
        ...(options.platform === 'ios'
          ? createIosFields(options, iosBundleIdentifier)
          : createAndroidFields(options)),
      };
      const response = await httpClient.post(
        '/api/push',
        { notifications: [notification] },
        { signal: AbortSignal.timeout(requestTimeoutMs) },
      );
      assertDelivered(response.data);
    },
  };
}

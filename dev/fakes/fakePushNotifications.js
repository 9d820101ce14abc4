import once from 'lodash/once';
import { httpClient } from '../../src/services/httpClient';
import { colors, fonts } from '../../src/styles/tokens';
import { createId } from '../../src/utils/ids';

/** Set it to 'denied' in the browser's storage to see the app without the permission. */
const PERMISSION_KEY = 'pitchlight.preview.pushPermission';
const TOKEN_KEY = 'pitchlight.preview.pushToken';
const POLL_INTERVAL_MS = 1500;
const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `position: fixed; inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  padding: 14px 18px; border: 0; border-radius: 20px; background: ${colors.text};
  color: ${colors.background}; font: 13px/1.5 ${fonts.semiBold.fontFamily}, system-ui;
  text-align: left; white-space: pre-line; cursor: pointer;`;

const pushEvents = new EventTarget();

function addPushListener(eventName, listener) {
  const handleEvent = (event) => listener(event.detail);
  pushEvents.addEventListener(eventName, handleEvent);
  return { remove: () => pushEvents.removeEventListener(eventName, handleEvent) };
}

function showBanner({ title, body, options }) {
  const banner = document.body.appendChild(document.createElement('button'));
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    pushEvents.dispatchEvent(new CustomEvent('tap', { detail: options.data }));
  };
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Shows the pushes that the dev server records for `token` after the first `seenCount`. */
async function pollPushes(token, seenCount) {
  const response = await httpClient.get('/dev/pushes').catch(() => null);
  const pushes = response?.data.items.filter((push) => push.userToken === token);
  for (const push of pushes?.slice(seenCount ?? pushes.length) ?? []) {
    showBanner(push);
    pushEvents.dispatchEvent(new CustomEvent('received'));
  }
  setTimeout(pollPushes, POLL_INTERVAL_MS, token, pushes?.length ?? seenCount);
}

const startPolling = once(pollPushes);

export const fakePushNotifications = {
  createChannels: async () => {},
  getPermissionStatus: async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
  requestPermission: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),

  async getDeviceToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${createId()}`;
    localStorage.setItem(TOKEN_KEY, token);
    startPolling(token);
    return { token, platform: 'android' };
  },

  addTokenListener: (listener) => addPushListener('token', listener),
  addReceivedListener: (listener) => addPushListener('received', listener),
  addTapListener: (listener) => addPushListener('tap', listener),
};

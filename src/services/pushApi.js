import { i18n } from '../locales/i18n';
import { baseApi } from './baseApi';

/** @import { PushToken } from './apiTypes' */

/** The server addresses an Android channel by the alert's kind. */
const CHANNEL_IDS = ['vacancy', 'opening'];

async function readPushDevice(pushNotifications, language) {
  const t = i18n.getFixedT(language);
  try {
    // Android shows the permission prompt only once a channel exists.
    await pushNotifications.createChannels(
      CHANNEL_IDS.map((id) => ({ id, name: t(`alerts.settings.${id}AlertsOn.title`) })),
    );
    const status = await pushNotifications.getPermissionStatus();
    if (status !== 'granted') return { status };
    return { status, deviceToken: await pushNotifications.getDeviceToken() };
  } catch {
    return { status: 'unavailable' };
  }
}

export const pushApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** The device's permission and token, cached so that all screens share one reading. */
    getPushDevice: build.query({
      queryFn: async (language, { extra }) => ({
        data: await readPushDevice(extra.pushNotifications, language),
      }),
    }),
    // Both writes are idempotent. As queries they repeat on reconnection and on new arguments.
    registerPushToken: build.query({
      /** @param {PushToken} data */
      query: (data) => ({ method: 'PUT', url: '/me/push-token', data }),
    }),
    deletePushToken: build.query({
      query: () => ({ method: 'DELETE', url: '/me/push-token' }),
    }),
  }),
});

export const { useDeletePushTokenQuery, useGetPushDeviceQuery, useRegisterPushTokenQuery } =
  pushApi;

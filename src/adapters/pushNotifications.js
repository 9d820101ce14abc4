import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toDeviceToken({ data, type }) {
  return { token: data, platform: type };
}

/** Each `add…Listener` returns a subscription with `remove()`. */
export const pushNotifications = {
  /** Creates the Android channels, or renames them after a language change. */
  async createChannels(channels) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    for (const { id, name } of channels) {
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  },

  /** Resolves to 'granted', 'undetermined' (the system prompt can be shown) or 'denied'. */
  async getPermissionStatus() {
    // Android 13 reports the status `denied` even before the first prompt.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  /** Rejects in a build without push credentials, and in Expo Go on Android. */
  async getDeviceToken() {
    return toDeviceToken(await Notifications.getDevicePushTokenAsync());
  },

  /** Throws in Expo Go on Android, so it is called only after getDeviceToken has succeeded. */
  addTokenListener(listener) {
    return Notifications.addPushTokenListener((token) => listener(toDeviceToken(token)));
  },

  addReceivedListener(listener) {
    return Notifications.addNotificationReceivedListener(() => listener());
  },

  /** Calls `listener(data)` once for each tap, including the one that launched the app. */
  addTapListener(listener) {
    let lastTapKey;

    function handleResponse({ notification: { date, request } }) {
      // The pushes of one alert share their identifier, which is the collapse key.
      const tapKey = `${request.identifier} ${date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      Notifications.clearLastNotificationResponse();
      listener(request.content.data ?? {});
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return subscription;
  },
};

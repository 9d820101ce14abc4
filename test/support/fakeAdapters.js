import { View } from 'react-native';
import { createFakeMap } from './fakeMap';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { createFakePushNotifications } from './fakePushNotifications';

function createFakeSecureStorage() {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
}

function FakeWebView(props) {
  return <View testID="web-view" {...props} />;
}

/** The adapters that renderApp hands to the app. They are new in each test, and survive restartApp. */
export const fakeAdapters = {};

export function resetAdapters() {
  Object.assign(fakeAdapters, {
    fileSharing: { shareTextFile: jest.fn() },
    map: createFakeMap(),
    photoFiles: createFakePhotoFiles(),
    pushNotifications: createFakePushNotifications(),
    secureStorage: createFakeSecureStorage(),
    systemActions: { openSettings: jest.fn(), shareMessage: jest.fn() },
    WebView: FakeWebView,
  });
}

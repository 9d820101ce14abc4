import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// The adapter sets the handler as it loads, and each test starts by clearing the recorded calls.
const { pushNotifications } = jest.requireActual('../../src/adapters/pushNotifications');
const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;

function createResponse(date) {
  const request = { identifier: 'alert-1', content: { data: { campsiteId: 'campsite-1' } } };
  return { notification: { date, request } };
}

function listenForTaps({ launchResponse = null } = {}) {
  const handleTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  pushNotifications.addTapListener(handleTap);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { handleTap, emitResponse };
}

test('shows a push that arrives in the foreground', async () => {
  const behavior = await foregroundHandler.handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('reports and clears the tap that launched the app', () => {
  const { handleTap } = listenForTaps({ launchResponse: createResponse(1) });

  expect(handleTap).toHaveBeenCalledWith({ campsiteId: 'campsite-1' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports the launching tap once when the listener also receives it', () => {
  const { handleTap, emitResponse } = listenForTaps({ launchResponse: createResponse(1) });

  emitResponse(createResponse(1));

  expect(handleTap).toHaveBeenCalledTimes(1);
});

test('reports the taps on two pushes of one alert', () => {
  const { handleTap, emitResponse } = listenForTaps();

  emitResponse(createResponse(1));
  emitResponse(createResponse(2));

  expect(handleTap).toHaveBeenCalledTimes(2);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await pushNotifications.getPermissionStatus()).toBe(expectedStatus);
});

test('creates channels of high importance on Android only', async () => {
  await pushNotifications.createChannels([{ id: 'vacancy', name: 'Vacancy alerts' }]);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['vacancy', { name: 'Vacancy alerts', importance: 6 }]], ios: [] }),
  );
});

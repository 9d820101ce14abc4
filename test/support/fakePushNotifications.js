import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';

/** The pushNotifications adapter of a phone that has not been asked for the permission. */
export function createFakePushNotifications() {
  const pushEvents = new EventEmitter();
  let permission = { status: 'undetermined', statusAfterPrompt: 'granted' };

  function addPushListener(eventName, listener) {
    pushEvents.on(eventName, listener);
    return { remove: () => pushEvents.off(eventName, listener) };
  }

  return {
    createChannels: jest.fn(async () => {}),
    getPermissionStatus: async () => permission.status,
    requestPermission: jest.fn(async () => {
      permission.status = permission.statusAfterPrompt;
    }),
    getDeviceToken: jest.fn(async () => ({ token: 'device-token', platform: 'ios' })),
    addTokenListener: (listener) => addPushListener('token', listener),
    addReceivedListener: (listener) => addPushListener('received', listener),
    addTapListener: (listener) => addPushListener('tap', listener),

    setPermission(status, statusAfterPrompt = status) {
      permission = { status, statusAfterPrompt };
    },

    /** @param {'token' | 'received' | 'tap'} eventName */
    emitEvent(eventName, payload) {
      return act(async () => {
        pushEvents.emit(eventName, payload);
      });
    },
  };
}

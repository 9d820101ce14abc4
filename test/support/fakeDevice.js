import { EventEmitter } from 'node:events';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { AppState, Linking } from 'react-native';

const deviceEvents = new EventEmitter().setMaxListeners(0);
let isConnected;

function addDeviceListener(eventName, listener) {
  deviceEvents.on(eventName, listener);
  return { remove: () => deviceEvents.off(eventName, listener) };
}

function emitDeviceEvent(eventName, event) {
  return act(async () => {
    deviceEvents.emit(eventName, event);
  });
}

/** Changes what NetInfo reports. Requests still reach mockServer, whose handlers can fail them. */
export function setOnline(isOnline) {
  isConnected = isOnline;
  return emitDeviceEvent('network', { isConnected });
}

/** @param {'active' | 'background'} appState */
export function setAppState(appState) {
  return emitDeviceEvent('change', appState);
}

export function receiveUrl(url) {
  return emitDeviceEvent('url', { url });
}

export function setDeviceLanguage(languageCode) {
  getLocales.mockReturnValue([{ languageCode }]);
}

/** `statusAfterPrompt` is the user's answer to the system prompt. */
export function setLocationPermission(status, statusAfterPrompt = status) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted: status === 'granted',
  });
  Location.requestForegroundPermissionsAsync.mockImplementation(() => {
    setLocationPermission(statusAfterPrompt);
    return Location.getForegroundPermissionsAsync();
  });
}

/** An English phone in Seoul that is online and has not been asked for its location. */
export function resetDevice() {
  isConnected = true;
  setDeviceLanguage('en');
  setLocationPermission('undetermined');
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 37.566, longitude: 126.978 },
  });
  Linking.openURL.mockResolvedValue(true);
  Linking.addEventListener.mockImplementation(addDeviceListener);
  AppState.addEventListener.mockImplementation(addDeviceListener);
  addNetworkListener.mockImplementation((listener) => {
    listener({ isConnected });
    return addDeviceListener('network', listener).remove;
  });
}

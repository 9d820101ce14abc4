import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { setDeviceLanguage } from '../support/fakeDevice';
import { advanceTime, renderApp } from '../support/renderApp';

test("follows the device's language", async () => {
  setDeviceLanguage('ko');

  await renderApp();

  expect(screen.getByRole('tab', { name: '커뮤니티' })).toBeOnTheScreen();
});

test('does not ask for the location at launch', async () => {
  await renderApp();

  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('leaves stored data of an unknown format version unchanged', async () => {
  const storedText = JSON.stringify({ formatVersion: 99, state: {} });
  await AsyncStorage.setItem('pitchlight.checklists', storedText);
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp();
  await advanceTime(1000);

  consoleError.mockRestore();
  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('pitchlight.checklists')).toBe(storedText);
});

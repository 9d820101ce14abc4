import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { DEEP_LINK_PREFIX } from '../../src/config/environment';
import { serializeSlice, STORAGE_KEY_PREFIX } from '../../src/store/persistence';
import { TOKEN_STORAGE_KEY } from '../../src/store/sessionEffects';
import { fakeAdapters } from './fakeAdapters';
import { mockServer } from './mockServer';

export const TEST_TOKEN = 'test-token';

/** Runs the timers and promises that are due in the next `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Writes a persisted slice, as an earlier launch would have. */
export function storeSlice(sliceName, state) {
  return AsyncStorage.setItem(`${STORAGE_KEY_PREFIX}${sliceName}`, serializeSlice(state));
}

/** Launches the whole app at the deep link `path`, signed in when `member` is given. */
export async function renderApp({ path = '', member } = {}) {
  if (member) {
    await storeSlice('currentUser', member);
    await fakeAdapters.secureStorage.setItemAsync(TOKEN_STORAGE_KEY, TEST_TOKEN);
    mockServer.onGet('/me').reply(200, member);
  }
  Linking.getInitialURL.mockResolvedValue(`${DEEP_LINK_PREFIX}${path}`);
  render(<App adapters={{ ...fakeAdapters }} />);
  // The store, the navigator and the first responses each need a render before the next can start.
  await advanceTime(0);
  await advanceTime(0);
  await advanceTime(50);
}

/** Ends the app after its state is stored, and launches it again at `path`. */
export async function restartApp({ path } = {}) {
  await advanceTime(500);
  screen.unmount();
  await renderApp({ path });
}

/** Waits for the control, presses it and lets the requests that it starts settle. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

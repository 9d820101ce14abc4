import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { DEEP_LINK_PREFIX } from '../../src/config/environment';
import { createTestMember } from '../support/factories';
import { receiveUrl, setAppState } from '../support/fakeDevice';
import { createProblemReply, mockServer } from '../support/mockServer';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

beforeEach(() => renderApp({ path: 'my', member: createTestMember() }));

test('a sheet closes when a 401 opens the sign-in prompt', async () => {
  await pressControl(/Language/);
  const sheetAction = screen.getByText('한국어');
  mockServer.onGet('/me').reply(...createProblemReply(401, 'session_expired'));

  await setAppState('background');
  await setAppState('active');
  await screen.findByText(/You were signed out/);

  expect(sheetAction).not.toBeOnTheScreen();
});

test('a dialog closes when a link opens another screen', async () => {
  await pressControl('Sign out');
  const confirmButton = screen.getByText('Yes, sign out');

  await receiveUrl(`${DEEP_LINK_PREFIX}checklists`);
  await advanceTime(500);

  expect(confirmButton).not.toBeOnTheScreen();
});

test.each([
  ['sheet', /Language/],
  ['dialog', 'Sign out'],
])('a %s hides the screen behind it from screen readers', async (_kind, controlName) => {
  await pressControl(controlName);

  expect(screen.queryByRole('button', { name: 'Privacy' })).toBeNull();
});

test('closing a sheet shows the screen to screen readers again', async () => {
  await pressControl(/Language/);

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Privacy' })).toBeOnTheScreen();
});

test('a dialog dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Sign out');

  expect(dismissKeyboard).toHaveBeenCalled();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createTestMember } from '../support/factories';
import { receiveUrl, setAppState } from '../support/fakeDevice';
import { createProblemReply, listRequests, mockServer } from '../support/mockServer';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  TEST_TOKEN,
} from '../support/renderApp';
import { completeSignIn, createRedirectUrl, mockSignIn } from '../support/signIn';

async function openSignIn() {
  await renderApp({ path: 'my' });
  await pressControl('Sign in');
}

async function submitProfile(nickname) {
  await enterText('Nickname', nickname);
  await pressControl('I accept the community rules', 'checkbox');
  await pressControl('Start camping');
}

test('sends the code with its PKCE verifier and nonce', async () => {
  await openSignIn();

  await completeSignIn(createTestMember());

  const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(searchParams.get('code_challenge_method')).toBe('S256');
  expect(listRequests('post', '/auth/session')[0].body).toEqual({
    code: 'test-code',
    codeVerifier: expect.stringMatching(/^.{43,128}$/),
    nonce: searchParams.get('nonce'),
    redirectUri: 'app.pitchlight://sign-in',
  });
});

test('keeps the member signed in after a restart', async () => {
  await openSignIn();
  await completeSignIn(createTestMember({ nickname: 'pinecone' }));

  await restartApp({ path: 'my' });

  expect(await screen.findByText('pinecone')).toBeOnTheScreen();
});

test('keeps the token out of AsyncStorage', async () => {
  await openSignIn();

  await completeSignIn(createTestMember({ nickname: 'pinecone' }));
  await advanceTime(500);

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain('pinecone');
  expect(storedText).not.toContain(TEST_TOKEN);
});

test('creates no session when the browser is closed', async () => {
  await openSignIn();
  mockSignIn(createTestMember());
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await pressControl('Continue to sign in');

  expect(screen.getByRole('button', { name: 'Continue to sign in' })).toBeEnabled();
  expect(listRequests('post', '/auth/session')).toHaveLength(0);
});

test('signs in when the redirect arrives after the browser reports dismiss', async () => {
  await openSignIn();
  mockSignIn(createTestMember({ nickname: 'pinecone' }));
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  await pressControl('Continue to sign in');

  await receiveUrl(createRedirectUrl(openAuthSessionAsync.mock.lastCall[0]));

  expect(await screen.findByText('pinecone')).toBeOnTheScreen();
});

test('shows the sign-in prompt after a 401', async () => {
  await renderApp({ path: 'my', member: createTestMember() });
  mockServer.onGet('/me').reply(...createProblemReply(401, 'session_expired'));

  await setAppState('background');
  await setAppState('active');

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

describe('first sign-in', () => {
  const newUser = createTestMember({ nickname: null, hasAcceptedRules: false });

  beforeEach(async () => {
    await openSignIn();
    await completeSignIn(newUser);
  });

  test('saves the trimmed nickname and the acceptance of the rules', async () => {
    mockServer
      .onPatch('/me')
      .reply(200, { ...newUser, nickname: '솔방울', hasAcceptedRules: true });

    await submitProfile(' 솔방울 ');

    expect(listRequests('patch', '/me')[0].body).toEqual({
      nickname: '솔방울',
      hasAcceptedRules: true,
    });
    expect(await screen.findByText('솔방울')).toBeOnTheScreen();
  });

  test('refuses a nickname of one character', async () => {
    await submitProfile('a');

    expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
  });

  test('keeps a taken nickname in the field, with the reason', async () => {
    mockServer.onPatch('/me').reply(...createProblemReply(409, 'nickname_taken'));

    await submitProfile('pinecone');

    expect(await screen.findByText('That nickname is taken. Try another.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('pinecone');
  });
});

import { openAuthSessionAsync } from 'expo-web-browser';
import { mockServer } from './mockServer';
import { pressControl, TEST_TOKEN } from './renderApp';

export function createRedirectUrl(authorizationUrl) {
  const state = new URL(authorizationUrl).searchParams.get('state');
  return `app.pitchlight://sign-in?code=test-code&state=${state}`;
}

/** Makes the identity provider and the server accept the next sign-in as `user`. */
export function mockSignIn(user) {
  mockServer.onGet('/auth/settings').reply(200, {
    authorizationEndpoint: 'https://identity.example/authorize',
    clientId: 'pitchlight',
  });
  mockServer.onPost('/auth/session').reply(201, { token: TEST_TOKEN, user });
  mockServer.onGet('/me').reply(200, user);
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: createRedirectUrl(url),
  }));
}

/** On the sign-in screen, signs in as `user`. */
export async function completeSignIn(user) {
  mockSignIn(user);
  await pressControl('Continue to sign in');
}

import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import { Linking } from 'react-native';
import { SIGN_IN_REDIRECT_URI } from '../config/environment';
import { createId } from '../utils/ids';

const LATE_REDIRECT_TIMEOUT_MS = 500;

/** Android can report `dismiss` just before it delivers the redirect of a successful sign-in. */
async function promptUser(authRequest, authorizationEndpoint) {
  let redirectUrl;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(authRequest.redirectUri)) redirectUrl = url;
  });
  try {
    const result = await authRequest.promptAsync({ authorizationEndpoint });
    if (result.type !== 'dismiss') return result;
    await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
    return redirectUrl ? authRequest.parseReturnUrl(redirectUrl) : result;
  } finally {
    subscription.remove();
  }
}

/**
 * Runs the OpenID Connect code flow with PKCE in the system browser.
 * @param {import('./apiTypes').AuthorizationSettings} settings
 * @returns {Promise<import('./apiTypes').AuthorizationResult | null>} Null when the user cancels.
 */
export async function requestAuthorization({ authorizationEndpoint, clientId }) {
  const nonce = createId();
  const redirectUri = makeRedirectUri({ native: SIGN_IN_REDIRECT_URI });
  const authRequest = new AuthRequest({
    clientId,
    // The server repeats this value to the provider in its serialized URL form.
    redirectUri: new URL(redirectUri).href,
    scopes: ['openid'],
    prompt: Prompt.Login,
    extraParams: { nonce },
  });

  const result = await promptUser(authRequest, authorizationEndpoint);
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;
  return {
    code: result.params.code,
    issuer: result.params.iss,
    codeVerifier: authRequest.codeVerifier,
    redirectUri: authRequest.redirectUri,
    nonce,
  };
}

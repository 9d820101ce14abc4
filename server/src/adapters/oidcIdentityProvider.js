import * as openid from 'openid-client';
import { ApiError } from '../errors.js';

const REQUEST_TIMEOUT_SECONDS = 8;
/** openid-client reports a timeout and a 5xx response as ClientErrors, like an invalid ID token. */
const OUTAGE_ERROR_CODES = ['OAUTH_TIMEOUT', 'OAUTH_RESPONSE_IS_NOT_CONFORM'];

function isRejection(error) {
  if (OUTAGE_ERROR_CODES.includes(error.code)) return false;
  return error instanceof openid.ResponseBodyError || error instanceof openid.ClientError;
}

/** `discoveryOptions` is passed to openid-client's `discovery`. */
export function createOidcIdentityProvider({
  issuerUrl,
  clientId,
  clientSecret,
  discoveryOptions,
}) {
  let configuration;

  async function getConfiguration() {
    if (!issuerUrl) throw new ApiError('sign_in_unavailable', 'OIDC_ISSUER_URL is not set');
    try {
      configuration ??= await openid.discovery(
        new URL(issuerUrl),
        clientId,
        clientSecret,
        undefined,
        {
          timeout: REQUEST_TIMEOUT_SECONDS,
          execute: [openid.enableNonRepudiationChecks],
          ...discoveryOptions,
        },
      );
      return configuration;
    } catch (error) {
      throw new ApiError('sign_in_unavailable', 'OpenID discovery failed', { cause: error });
    }
  }

  return {
    async getAuthorizationSettings() {
      const metadata = (await getConfiguration()).serverMetadata();
      return { authorizationEndpoint: metadata.authorization_endpoint, clientId };
    },

    /** Redeems the code, verifies the ID token and returns the user's authProviderId. */
    async redeemCode({ code, codeVerifier, redirectUri, nonce, issuer }) {
      const providerConfiguration = await getConfiguration();
      const callbackUrl = URL.parse(redirectUri);
      if (!callbackUrl) {
        throw new ApiError('invalid_request', `redirectUri must be a URL, received ${redirectUri}`);
      }
      callbackUrl.searchParams.set('code', code);
      if (issuer) callbackUrl.searchParams.set('iss', issuer);

      try {
        const tokens = await openid.authorizationCodeGrant(providerConfiguration, callbackUrl, {
          pkceCodeVerifier: codeVerifier,
          expectedNonce: nonce,
        });
        const { iss, sub } = tokens.claims();
        return `${iss}|${sub}`;
      } catch (error) {
        const errorCode = isRejection(error) ? 'sign_in_failed' : 'sign_in_unavailable';
        throw new ApiError(errorCode, undefined, { cause: error });
      }
    },
  };
}

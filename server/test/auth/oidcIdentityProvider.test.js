import express from 'express';
import { allowInsecureRequests, calculatePKCECodeChallenge } from 'openid-client';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createOidcRouter } from '../../dev/oidc/oidcRoutes.js';
import { createOidcIdentityProvider } from '../../src/adapters/oidcIdentityProvider.js';
import { startLocalHttpServer } from '../support/localHttpServer.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const discoveryOptions = { execute: [allowInsecureRequests] };

/** Runs the browser's part of the code flow against a local provider. */
async function authorizeTestLogin(app = express()) {
  const url = await startLocalHttpServer(app);
  const oidc = { issuerUrl: `${url}/dev/oidc`, clientId: 'pitchlight' };
  app.use('/dev', createOidcRouter({ ...testServer, config: { oidc } }));

  const request = {
    codeVerifier: 'v'.repeat(43),
    nonce: 'nonce-1',
    redirectUri: 'app.pitchlight://sign-in',
  };
  const browser = supertest.agent(url);
  const authorization = await browser.get('/dev/oidc/auth').query({
    client_id: oidc.clientId,
    response_type: 'code',
    scope: 'openid',
    redirect_uri: request.redirectUri,
    nonce: request.nonce,
    code_challenge: await calculatePKCECodeChallenge(request.codeVerifier),
    code_challenge_method: 'S256',
  });
  const login = await browser.post(authorization.headers.location).send('accountId=member-1');
  const redirect = await browser.get(new URL(login.headers.location).pathname);
  const { searchParams } = new URL(redirect.headers.location);

  return {
    identityProvider: createOidcIdentityProvider({ ...oidc, discoveryOptions }),
    result: { ...request, code: searchParams.get('code'), issuer: searchParams.get('iss') },
  };
}

test('returns the issuer and subject of a valid code', async () => {
  const { identityProvider, result } = await authorizeTestLogin();

  expect(await identityProvider.redeemCode(result)).toBe(`${result.issuer}|member-1`);
});

test.each([
  ['codeVerifier', 'x'.repeat(43)],
  ['nonce', 'another-nonce'],
  ['code', 'unknown-code'],
])('rejects a wrong %s', async (fieldName, value) => {
  const { identityProvider, result } = await authorizeTestLogin();

  const redemption = identityProvider.redeemCode({ ...result, [fieldName]: value });

  await expect(redemption).rejects.toMatchObject({ code: 'sign_in_failed' });
});

test('reports sign_in_unavailable when the token endpoint returns 502', async () => {
  const app = express().post('/dev/oidc/token', (_request, response) => response.sendStatus(502));
  const { identityProvider, result } = await authorizeTestLogin(app);

  const redemption = identityProvider.redeemCode(result);

  await expect(redemption).rejects.toMatchObject({ code: 'sign_in_unavailable' });
});

test('reports sign_in_unavailable when discovery fails', async () => {
  const issuerUrl = await startLocalHttpServer((_request, response) =>
    response.writeHead(502).end(),
  );
  const identityProvider = createOidcIdentityProvider({
    issuerUrl,
    clientId: 'id',
    discoveryOptions,
  });

  await expect(identityProvider.getAuthorizationSettings()).rejects.toMatchObject({
    code: 'sign_in_unavailable',
  });
});

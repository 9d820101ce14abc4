import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import Provider from 'oidc-provider';
import { renderLoginPage } from './loginPage.js';
import { TEST_LOGINS } from './testLogins.js';

const ARTIFACT_LIFETIME_SECONDS = 600;

function createProvider({ issuerUrl, clientId }) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const artifactNames = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

  return new Provider(issuerUrl, {
    clients: [
      {
        client_id: clientId,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        // The loopback addresses, on any port, are the browser preview.
        redirect_uris: ['app.pitchlight://sign-in', 'http://localhost/', 'http://127.0.0.1/'],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    interactions: { url: (_context, interaction) => `/dev/login/${interaction.uid}` },
    findAccount: (_context, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    ttl: Object.fromEntries(artifactNames.map((name) => [name, ARTIFACT_LIFETIME_SECONDS])),
  });
}

/** A local OpenID Connect provider whose login page offers the test logins. */
export function createOidcRouter({ config, userService }) {
  const provider = createProvider(config.oidc);
  const router = Router();

  router.get('/login/:uid', (_request, response) => {
    response.send(renderLoginPage());
  });

  router.post('/login/:uid', express.urlencoded(), async (request, response) => {
    const { accountId, role } = TEST_LOGINS.find(
      (login) => login.accountId === request.body.accountId,
    );
    const user = await userService.findOrCreateUser(`${config.oidc.issuerUrl}|${accountId}`);
    await userService.setRole(user.id, role);

    const grant = new provider.Grant({ accountId, clientId: config.oidc.clientId });
    grant.addOIDCScope('openid');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });

  router.use('/oidc', provider.callback());
  return router;
}

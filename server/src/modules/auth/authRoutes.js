import { requireSignIn } from '../../middleware/authentication.js';

export function addAuthRoutes(router, { authService }) {
  router.get('/auth/settings', async (_request, response) => {
    response.json(await authService.getAuthorizationSettings());
  });

  router.post('/auth/session', async (request, response) => {
    response.status(201).json(await authService.signIn(request.body));
  });

  router.delete('/auth/session', requireSignIn, async (request, response) => {
    await authService.revokeSession(request.sessionId);
    response.status(204).end();
  });
}

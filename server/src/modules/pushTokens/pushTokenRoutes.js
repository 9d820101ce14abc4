import { requireMember } from '../../middleware/authentication.js';

export function addPushTokenRoutes(router, { pushTokenService }) {
  router.put('/me/push-token', requireMember, async (request, response) => {
    const { body, sessionId, user } = request;
    await pushTokenService.registerPushToken({ ...body, sessionId, userId: user.id });
    response.status(204).end();
  });

  router.delete('/me/push-token', requireMember, async (request, response) => {
    await pushTokenService.deleteSessionPushToken(request.sessionId);
    response.status(204).end();
  });
}

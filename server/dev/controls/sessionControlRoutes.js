import { Router } from 'express';
import { ApiError } from '../../src/errors.js';
import { findOrCreateMember } from '../seed/members.js';

export function createSessionControlRouter(services) {
  const router = Router();

  router.post('/sessions', async (request, response) => {
    const { nickname, role } = request.body ?? {};
    if (typeof nickname !== 'string' || ![undefined, 'member', 'moderator'].includes(role)) {
      throw new ApiError(
        'invalid_request',
        'nickname must be a string, and role member or moderator',
      );
    }
    const user = await findOrCreateMember(services, { nickname, role });
    response.json(await services.authService.createSession(user));
  });

  return router;
}

import { Router } from 'express';
import { requireSignIn } from '../../middleware/authentication.js';

export function createUserRouter({ userService }) {
  const router = Router();

  router.get('/me', requireSignIn, (request, response) => {
    response.json(request.user);
  });

  router.patch('/me', requireSignIn, async (request, response) => {
    response.json(await userService.updateProfile(request.user.id, request.body));
  });

  return router;
}

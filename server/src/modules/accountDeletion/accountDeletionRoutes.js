import { Router } from 'express';
import { requireSignIn } from '../../middleware/authentication.js';

export function createAccountDeletionRouter({ accountDeletionService }) {
  const router = Router();

  router.delete('/me', requireSignIn, async (request, response) => {
    await accountDeletionService.deleteAccount(request.user.id, request.query);
    response.status(204).end();
  });

  return router;
}

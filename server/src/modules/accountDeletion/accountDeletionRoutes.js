import { requireSignIn } from '../../middleware/authentication.js';

export function addAccountDeletionRoutes(router, { accountDeletionService }) {
  router.delete('/me', requireSignIn, async (request, response) => {
    await accountDeletionService.deleteAccount(request.user.id, request.query);
    response.status(204).end();
  });
}

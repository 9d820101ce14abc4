import { requireMember } from '../../middleware/authentication.js';

export function addBlockRoutes(router, { blockService }) {
  router.get('/me/blocks', requireMember, async (request, response) => {
    const items = await blockService.listBlockedUsers(request.user.id);
    response.json({ items, nextCursor: null });
  });

  router.put('/me/blocks/:id', requireMember, async (request, response) => {
    await blockService.blockUser(request.user.id, request.params.id);
    response.status(204).end();
  });

  router.delete('/me/blocks/:id', requireMember, async (request, response) => {
    await blockService.unblockUser(request.user.id, request.params.id);
    response.status(204).end();
  });
}

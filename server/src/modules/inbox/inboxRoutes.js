import { requireMember } from '../../middleware/authentication.js';

export function addInboxRoutes(router, { inboxService }) {
  router.get('/inbox', requireMember, async (request, response) => {
    response.json(await inboxService.listInboxItems(request.user.id, request.query));
  });

  router.get('/inbox/unread-count', requireMember, async (request, response) => {
    response.json({ unreadCount: await inboxService.countUnreadItems(request.user.id) });
  });

  router.put('/inbox/read', requireMember, async (request, response) => {
    await inboxService.markAllItemsRead(request.user.id);
    response.status(204).end();
  });

  router.put('/inbox/:id/read', requireMember, async (request, response) => {
    await inboxService.markItemRead(request.user.id, request.params.id);
    response.status(204).end();
  });
}

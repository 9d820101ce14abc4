import { requireMember } from '../../middleware/authentication.js';

export function addChatRoutes(router, { chatService }) {
  router.get('/campsites/:id/messages', async (request, response) => {
    const options = { ...request.query, viewerId: request.user?.id };
    response.json(await chatService.listMessages(request.params.id, options));
  });

  router.delete('/messages/:id', requireMember, async (request, response) => {
    await chatService.deleteMessage(request.user.id, request.params.id);
    response.status(204).end();
  });
}

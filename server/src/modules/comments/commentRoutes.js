import { requireContributor, requireMember } from '../../middleware/authentication.js';

export function addCommentRoutes(router, { commentService }) {
  router.get('/posts/:id/comments', async (request, response) => {
    const options = { ...request.query, viewerId: request.user?.id };
    response.json(await commentService.listComments(request.params.id, options));
  });

  router.post('/posts/:id/comments', requireContributor, async (request, response) => {
    const comment = await commentService.createComment(request.user.id, {
      ...request.body,
      postId: request.params.id,
      idempotencyKey: request.get('Idempotency-Key'),
    });
    response.status(201).json(comment);
  });

  router.delete('/comments/:id', requireMember, async (request, response) => {
    await commentService.deleteComment(request.user.id, request.params.id);
    response.status(204).end();
  });
}

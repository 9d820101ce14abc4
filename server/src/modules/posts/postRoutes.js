import { requireContributor, requireMember } from '../../middleware/authentication.js';

export function addPostRoutes(router, { postService }) {
  router.get('/posts', async (request, response) => {
    response.json(await postService.listPosts({ ...request.query, viewerId: request.user?.id }));
  });

  router.get('/me/posts', requireMember, async (request, response) => {
    response.json(await postService.listOwnPosts(request.user.id, request.query));
  });

  router.get('/campsites/:id/posts', async (request, response) => {
    const options = { ...request.query, viewerId: request.user?.id };
    response.json(await postService.listCampsitePosts(request.params.id, options));
  });

  router.post('/posts', requireContributor, async (request, response) => {
    const idempotencyKey = request.get('Idempotency-Key');
    const post = await postService.createPost(request.user.id, request.body, idempotencyKey);
    response.status(201).json(post);
  });

  router.get('/posts/:id', async (request, response) => {
    response.json(await postService.getPost(request.params.id, request.user?.id));
  });

  router.put('/posts/:id', requireContributor, async (request, response) => {
    response.json(await postService.updatePost(request.user.id, request.params.id, request.body));
  });

  router.delete('/posts/:id', requireMember, async (request, response) => {
    await postService.deletePost(request.user.id, request.params.id);
    response.status(204).end();
  });

  router.put('/posts/:id/like', requireContributor, async (request, response) => {
    response.json(await postService.setLiked(request.user.id, request.params.id, true));
  });

  router.delete('/posts/:id/like', requireMember, async (request, response) => {
    response.json(await postService.setLiked(request.user.id, request.params.id, false));
  });
}

import { requireMember } from '../../middleware/authentication.js';

export function addBookmarkRoutes(router, { bookmarkService }) {
  router.get('/bookmarks', requireMember, async (request, response) => {
    response.json({ items: await bookmarkService.listBookmarks(request.user.id) });
  });

  router.put('/campsites/:id/bookmark', requireMember, async (request, response) => {
    const { user, params, body } = request;
    response.json(await bookmarkService.addBookmark(user.id, params.id, body.createdAt));
  });

  router.delete('/campsites/:id/bookmark', requireMember, async (request, response) => {
    await bookmarkService.removeBookmark(request.user.id, request.params.id);
    response.status(204).end();
  });
}

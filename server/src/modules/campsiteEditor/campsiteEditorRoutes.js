import { requireModerator } from '../../middleware/authentication.js';

export function addCampsiteEditorRoutes(router, { campsiteEditorService }) {
  router.post('/moderation/campsites', requireModerator, async (request, response) => {
    const campsite = await campsiteEditorService.createCampsite(request.user.id, request.body);
    response.status(201).json(campsite);
  });

  router.patch('/moderation/campsites/:id', requireModerator, async (request, response) => {
    const { user, params, body } = request;
    response.json(await campsiteEditorService.editCampsite(user.id, params.id, body));
  });
}

import { requireMember } from '../../middleware/authentication.js';

export function addChecklistRoutes(router, { checklistService }) {
  router.get('/checklists', requireMember, async (request, response) => {
    response.json({ items: await checklistService.listChecklists(request.user.id) });
  });

  router.put('/checklists/:id', requireMember, async (request, response) => {
    await checklistService.saveChecklist(request.user.id, request.params.id, request.body);
    response.status(204).end();
  });

  router.delete('/checklists/:id', requireMember, async (request, response) => {
    await checklistService.deleteChecklist(request.user.id, request.params.id, request.query);
    response.status(204).end();
  });
}

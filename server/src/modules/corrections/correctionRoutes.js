import {
  requireContributor,
  requireMember,
  requireModerator,
} from '../../middleware/authentication.js';

export function addCorrectionRoutes(router, { correctionService }) {
  router.post('/corrections', requireContributor, async (request, response) => {
    const correction = await correctionService.createCorrection(request.user.id, request.body);
    response.status(201).json(correction);
  });

  router.get('/me/corrections', requireMember, async (request, response) => {
    response.json(await correctionService.listUserCorrections(request.user.id, request.query));
  });

  router.get('/moderation/corrections', requireModerator, async (request, response) => {
    response.json(await correctionService.listPendingCorrections(request.query));
  });

  router.get('/moderation/corrections/:id', requireModerator, async (request, response) => {
    response.json(await correctionService.getCorrection(request.params.id));
  });

  router.post('/moderation/corrections/:id/review', requireModerator, async (request, response) => {
    await correctionService.reviewCorrection(request.user.id, request.params.id, request.body);
    response.status(204).end();
  });
}

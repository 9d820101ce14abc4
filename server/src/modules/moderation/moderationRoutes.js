import { requireModerator } from '../../middleware/authentication.js';

export function addModerationRoutes(
  router,
  { moderationService, reportService, correctionService },
) {
  router.get('/moderation/queue-counts', requireModerator, async (_request, response) => {
    response.json({
      openCaseCount: await reportService.countOpenCases(),
      pendingCorrectionCount: await correctionService.countPendingCorrections(),
    });
  });

  router.get('/moderation/report-cases', requireModerator, async (request, response) => {
    response.json(await reportService.listCases(request.query));
  });

  router.post(
    '/moderation/report-cases/:id/review',
    requireModerator,
    async (request, response) => {
      await moderationService.reviewCase(request.user.id, request.params.id, request.body);
      response.status(204).end();
    },
  );

  router.get('/moderation/suspensions', requireModerator, async (request, response) => {
    response.json(await moderationService.listSuspendedUsers(request.query));
  });

  router.put('/moderation/suspensions/:id', requireModerator, async (request, response) => {
    await moderationService.setSuspended(request.user.id, request.params.id, true);
    response.status(204).end();
  });

  router.delete('/moderation/suspensions/:id', requireModerator, async (request, response) => {
    await moderationService.setSuspended(request.user.id, request.params.id, false);
    response.status(204).end();
  });

  router.get('/moderation/actions', requireModerator, async (request, response) => {
    response.json(await moderationService.listActions(request.query));
  });
}

import { requireContributor } from '../../middleware/authentication.js';

export function addReportRoutes(router, { reportService }) {
  router.post('/reports', requireContributor, async (request, response) => {
    response.status(201).json(await reportService.createReport(request.user.id, request.body));
  });
}

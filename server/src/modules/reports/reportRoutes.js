import { Router } from 'express';
import { requireContributor } from '../../middleware/authentication.js';

export function createReportRouter({ reportService }) {
  const router = Router();

  router.post('/reports', requireContributor, async (request, response) => {
    response.status(201).json(await reportService.createReport(request.user.id, request.body));
  });

  return router;
}

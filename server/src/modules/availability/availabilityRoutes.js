import { Router } from 'express';

export function createAvailabilityRouter({ availabilityService }) {
  const router = Router();

  router.get('/campsites/:id/vacancy-support', async (request, response) => {
    const isSupported = await availabilityService.isCampsiteSupported(request.params.id);
    response.json({ isSupported });
  });

  router.get('/campsites/:id/availability', async (request, response) => {
    response.json(await availabilityService.getCalendar(request.params.id));
  });

  return router;
}

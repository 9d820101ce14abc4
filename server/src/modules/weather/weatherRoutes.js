import { Router } from 'express';

export function createWeatherRouter({ weatherService }) {
  const router = Router();

  router.get('/campsites/:id/weather', async (request, response) => {
    response.json(await weatherService.getForecast(request.params.id, request.ip));
  });

  return router;
}

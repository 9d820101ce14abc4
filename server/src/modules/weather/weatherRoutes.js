import { Router } from 'express';
import { getClientKey } from '../../utils/clientKey.js';

export function createWeatherRouter({ weatherService }) {
  const router = Router();

  router.get('/campsites/:id/weather', async (request, response) => {
    response.json(await weatherService.getForecast(request.params.id, getClientKey(request)));
  });

  return router;
}

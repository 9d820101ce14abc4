import { getClientKey } from '../../utils/clientKey.js';
import { sendEncodedJson } from '../../utils/encodedJson.js';

export function addWeatherRoutes(router, { weatherService }) {
  router.get('/campsites/:id/weather', async (request, response) => {
    const clientKey = getClientKey(request);
    const forecast = await weatherService.getEncodedForecast(request.params.id, clientKey);
    sendEncodedJson(request, response, forecast);
  });
}

import { getClientKey } from '../../utils/clientKey.js';
import { sendEncodedJson } from '../../utils/encodedJson.js';

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=86400, immutable';

export function addWeatherMapRoutes(router, { weatherMapService }) {
  router.get('/map/tiles/:version/:layer/:epochHour/:z/:x/:y.png', async (request, response) => {
    // Unlike request.params, pathParams holds the integers that the validator parsed.
    const { pathParams } = request.openapi;
    const { png, isImmutable } = await weatherMapService.getTile(pathParams, getClientKey(request));
    if (isImmutable) response.set('Cache-Control', IMMUTABLE_CACHE_CONTROL);
    response.type('png').send(png);
  });

  router.get('/map/forecast', async (_request, response) => {
    response.json(await weatherMapService.getMapForecast());
  });

  router.get('/map/markers', async (request, response) => {
    sendEncodedJson(request, response, await weatherMapService.getMarkerList());
  });

  router.get('/map/marker-values', async (request, response) => {
    sendEncodedJson(request, response, await weatherMapService.getMarkerValues(request.query));
  });

  router.get('/map/marker-matches', async (request, response) => {
    sendEncodedJson(request, response, await weatherMapService.getMarkerMatches(request.query));
  });
}

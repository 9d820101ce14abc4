import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express, { Router } from 'express';
import { createBaseMapRouter } from './baseMap/baseMapRoutes.js';
import { createAlertControlRouter } from './controls/alertControlRoutes.js';
import { createClockControlRouter } from './controls/clockControlRoutes.js';
import { createSessionControlRouter } from './controls/sessionControlRoutes.js';
import { createWeatherControlRouter } from './controls/weatherControlRoutes.js';
import { createOidcRouter } from './oidc/oidcRoutes.js';
import { createSampleSiteRouter } from './sampleSites/sampleSiteRoutes.js';

const CONTROL_PAGE_DIRECTORY = fileURLToPath(new URL('controlPage', import.meta.url));

export function createDevRouter(services) {
  const router = Router();
  // The browser preview is served from another port of the same machine.
  const previewHostnames = ['localhost', '127.0.0.1', services.config.host];
  const checkOrigin = (origin, callback) =>
    callback(null, previewHostnames.includes(URL.parse(origin)?.hostname));

  router.use(cors({ origin: checkOrigin, exposedHeaders: ['ETag'], maxAge: 600 }));
  // After a clock change, the grid is refreshed on request instead of at the next job run.
  router.get('/map/forecast', async (_request, _response, next) => {
    await services.weatherMapService.refreshGrid();
    next();
  });
  router.get('/dev', (_request, response) => {
    response.sendFile('index.html', { root: CONTROL_PAGE_DIRECTORY });
  });
  router.use('/dev', [
    createOidcRouter(services),
    express.static(CONTROL_PAGE_DIRECTORY),
    express.json(),
    createSessionControlRouter(services),
    createClockControlRouter(services),
    createAlertControlRouter(services),
    createWeatherControlRouter(services),
    createBaseMapRouter(services),
    createSampleSiteRouter(services),
  ]);
  return router;
}

import express from 'express';
import helmet from 'helmet';
import { createAuthentication } from './middleware/authentication.js';
import { disableCaching } from './middleware/cacheControl.js';
import { createContractValidation } from './middleware/contractValidation.js';
import { handleError } from './middleware/errorHandling.js';
import { createRequestLogging } from './middleware/requestLogging.js';
import { parseRequest } from './middleware/requestParsing.js';
import { createWriteRateLimit } from './middleware/writeRateLimit.js';
import { createApiRouter } from './routes.js';
import { sendCompressedJson } from './utils/compressedJson.js';

/**
 * Creates the REST API. An entry point can pass `createExtraRouter` for routes outside the
 * contract, and a `contractValidation` that also validates responses.
 */
export function createApp(services) {
  const { config, createExtraRouter, contractValidation = createContractValidation() } = services;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // Express would hash every body. The routes that support revalidation set their own ETag.
  app.disable('etag');
  app.response.json = sendCompressedJson;

  app.use(createRequestLogging(services));
  if (createExtraRouter) app.use(createExtraRouter(services));
  // Photos and tiles are public, so any origin may embed them.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(disableCaching);
  app.use(createAuthentication(services));
  app.use(createWriteRateLimit(services));
  app.use(parseRequest);
  app.use(contractValidation);
  app.use(createApiRouter(services));
  app.use(handleError);
  return app;
}

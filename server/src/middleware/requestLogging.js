import pinoHttp from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs neither headers nor query strings, which hold tokens, search text and positions. */
export function createRequestLogging({ logger }) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, originalUrl }) => ({ id, method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }) => ({ statusCode }),
      err: serializeError,
    },
  });
}

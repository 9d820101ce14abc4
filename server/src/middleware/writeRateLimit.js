import { createRateLimiter } from '../database/rateLimiter.js';
import { getClientKey } from '../utils/clientKey.js';

const READ_METHODS = new Set(['GET', 'HEAD', 'OPTIONS']);

/** Limits state-changing requests per user, or per IP address for guests. */
export function createWriteRateLimit({ config, database }) {
  const rateLimiter = createRateLimiter(database, {
    name: 'write_requests',
    limit: config.writeRequestsPerMinute,
    windowSeconds: 60,
  });

  return async function limitWriteRequests(request, _response, next) {
    if (!READ_METHODS.has(request.method)) {
      await rateLimiter.consumePoint(request.user?.id ?? getClientKey(request));
    }
    next();
  };
}

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

/** Allows `limit` calls per key in `windowSeconds`, counted across all server processes. */
export function createRateLimiter(database, { name, limit, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  return {
    /** Throws `rate_limited` when `key` is over the limit. Do not call it in a transaction. */
    async consumePoint(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          'rate_limited',
          `${name} is limited to ${limit} per ${windowSeconds} s`,
          {
            extensions: { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
          },
        );
      }
    },
  };
}

/** rate-limiter-flexible writes `expire` from the system time, not from the injected clock. */
export async function deleteExpiredRateLimits(database) {
  await database('rateLimits').where('expire', '<', Date.now()).delete();
}

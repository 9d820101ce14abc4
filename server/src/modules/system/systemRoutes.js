import { ApiError } from '../../errors.js';

const HEALTH_QUERY_TIMEOUT_MS = 2000;

export function addSystemRoutes(router, { config, database }) {
  router.get('/health', async (_request, response) => {
    try {
      await database.raw('select 1').timeout(HEALTH_QUERY_TIMEOUT_MS);
    } catch (error) {
      throw new ApiError('database_unavailable', undefined, { cause: error });
    }
    response.json({ status: 'ok' });
  });

  router.get('/support-contact', (_request, response) => {
    response.json({ email: config.supportEmail ?? null });
  });
}

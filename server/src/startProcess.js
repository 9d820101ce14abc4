import closeWithGrace from 'close-with-grace';
import { listJobs } from './jobs/listJobs.js';
import { startWorker } from './jobs/worker.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Starts the server and the job worker, and stops both on SIGINT, SIGTERM or an uncaught error. */
export async function startProcess(dependencies) {
  const { config, database, logger } = dependencies;
  const { services, url, stopServer } = await startServer(dependencies);
  const { stopWorker } = await startWorker({ config, logger, jobs: listJobs(services) });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.error({ err }, 'uncaught error');
    await Promise.all([stopServer(), stopWorker()]);
    await database.destroy();
    logger.info({ signal }, 'server stopped');
  });
  logger.info({ url }, 'server started');
}

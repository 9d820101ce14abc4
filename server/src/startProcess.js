import cluster from 'node:cluster';
import closeWithGrace from 'close-with-grace';
import { noop } from 'lodash-es';
import { STOP_SIGNALS } from './cluster.js';
import { listJobs } from './jobs/listJobs.js';
import { startWorker } from './jobs/worker.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Starts the server and the job worker, and stops both on a signal or an uncaught error. */
export async function startProcess(dependencies) {
  const { config, database, logger } = dependencies;
  const { services, url, stopServer } = await startServer(dependencies);
  const { stopWorker } = await startWorker({ config, logger, jobs: listJobs(services) });

  const ignoredSignals = cluster.isPrimary ? [] : STOP_SIGNALS;
  for (const signal of ignoredSignals) process.on(signal, noop);

  const closeOptions = { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: ignoredSignals };
  closeWithGrace(closeOptions, async ({ signal, err }) => {
    if (err) logger.error({ err }, 'uncaught error');
    await Promise.all([stopServer(), stopWorker()]);
    await database.destroy();
    logger.info({ signal }, 'server stopped');
  });
  logger.info({ url }, 'server started');
}

import { setTimeout as delay } from 'node:timers/promises';
import { Logger, makeWorkerUtils, parseCronItems, run } from 'graphile-worker';
import { noop } from 'lodash-es';
import pg from 'pg';

export const JOB_CONCURRENCY = 40;
const POOL_SIZE = 5;
const CONNECTION_TIMEOUT_MS = 10_000;
const RESTART_DELAY_MS = 1000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {string} [schedule] A cron expression in UTC. Without one, the job runs when enqueued.
 * @property {(payload: object, helpers: import('graphile-worker').JobHelpers) => Promise} runJob
 */

function createQueueLogger(logger) {
  return new Logger(() => (level, message) => {
    // The advice to have a connection per job slot does not apply: no job queries this pool.
    const isPoolSizeAdvice = message.includes('maxPoolSize');
    logger[isPoolSizeAdvice ? 'debug' : LOG_LEVELS[level]](message);
  });
}

/** graphile-worker keeps a job that has used its attempts until it is told to delete it. */
function createCleanupJob(queueOptions) {
  async function deleteFailedJobs() {
    const workerUtils = await makeWorkerUtils({ ...queueOptions });
    await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
    await workerUtils.release();
  }
  return { name: 'delete_failed_jobs', schedule: '43 18 * * *', runJob: deleteFailedJobs };
}

function startRunner(queueOptions, jobs) {
  const cronItems = jobs
    .filter((job) => job.schedule)
    .map((job) => ({
      task: job.name,
      match: job.schedule,
      options: { backfillPeriod: 0, jobKey: job.name, maxAttempts: 1 },
    }));

  return run({
    ...queueOptions,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, job.runJob])),
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, a job that ends during a database outage causes an unhandled rejection.
    // With it the runner stops instead, and can be restarted.
    preset: { worker: { completeJobBatchDelay: 50, failJobBatchDelay: 50 } },
  });
}

/**
 * Runs `jobs` from the queue that all server processes share, and resumes after a database outage.
 * A scheduled job is not retried: its next run does whatever is due then.
 * @param {{ config: object, logger: object, jobs: Job[] }} options
 */
export async function startWorker({ config, logger, jobs }) {
  const logConnectionError = (error) => logger.warn({ err: error }, 'job queue connection failed');
  const pgPool = new pg.Pool({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: POOL_SIZE,
  });
  pgPool.on('error', logConnectionError);
  pgPool.on('connect', (client) => client.on('error', logConnectionError));

  const queueOptions = {
    pgPool,
    logger: createQueueLogger(logger),
  };
  const allJobs = [...jobs, createCleanupJob(queueOptions)];
  let runner = await startRunner(queueOptions, allJobs);
  let isStopping = false;

  /** `runner.stop()` rejects when the runner has already stopped by itself. */
  const stopRunner = () => runner.stop().catch(noop);

  async function superviseRunner() {
    await runner.promise.catch(logConnectionError);
    while (!isStopping) {
      await delay(RESTART_DELAY_MS);
      try {
        runner = await startRunner(queueOptions, allJobs);
        await (isStopping ? stopRunner() : runner.promise);
      } catch (error) {
        logConnectionError(error);
      }
    }
  }
  const supervision = superviseRunner();

  async function stopWorker() {
    isStopping = true;
    await stopRunner();
    await supervision;
    await pgPool.end();
  }

  return { stopWorker };
}

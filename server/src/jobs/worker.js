import { Logger, parseCronItems, run } from 'graphile-worker';
import pg from 'pg';

const JOB_CONCURRENCY = 40;
const POOL_SIZE = 5;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {string} [schedule] A cron expression in UTC. Without one, the job runs when enqueued.
 * @property {(payload: object, helpers: import('graphile-worker').JobHelpers) => Promise} runJob
 */

/**
 * Runs `jobs` from the queue that all server processes share. A scheduled job is not retried:
 * its next run does whatever is due then.
 * @param {{ config: object, logger: object, jobs: Job[] }} options
 */
export async function startWorker({ config, logger, jobs }) {
  const logConnectionError = (error) => logger.warn({ err: error }, 'job queue connection failed');
  const pgPool = new pg.Pool({ connectionString: config.databaseUrl, max: POOL_SIZE });
  pgPool.on('error', logConnectionError);
  pgPool.on('connect', (client) => client.on('error', logConnectionError));

  const cronItems = jobs
    .filter((job) => job.schedule)
    .map((job) => ({
      task: job.name,
      match: job.schedule,
      options: { backfillPeriod: 0, jobKey: job.name, maxAttempts: 1 },
    }));

  const runner = await run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, job.runJob])),
    parsedCronItems: parseCronItems(cronItems),
  });

  async function stopWorker() {
    await runner.stop();
    await pgPool.end();
  }

  return { stopWorker };
}

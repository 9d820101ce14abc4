import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { noop, omit } from 'lodash-es';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { JOB_CONCURRENCY, startWorker } from '../../src/jobs/worker.js';
import { createAlertJobs } from '../../src/modules/alerts/alertJobs.js';
import {
  CHECK_IN,
  createVacancyAlert,
  listSentPushes,
  parseSeoulTime,
  pollAt,
  setFreeCounts,
} from '../support/alertFactories.js';
import { createCampsiteWithFeeds, createTestFeedSource } from '../support/feedFactories.js';
import { startLocalHttpServer } from '../support/localHttpServer.js';
import { setUpTestServer, startTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const WAIT_OPTIONS = { timeout: 20_000 };
const workers = [];

afterEach(async () => {
  await Promise.all(workers.splice(0).map((worker) => worker.stopWorker()));
});

/** The worker has no schedules, so it runs only the jobs that the test adds. */
async function startTestWorker(jobs, config = testServer.config) {
  const unscheduledJobs = jobs.map((job) => omit(job, 'schedule'));
  workers.push(await startWorker({ config, logger: testServer.logger, jobs: unscheduledJobs }));
}

async function addJob(name, payload = {}) {
  await testServer.database.raw('select graphile_worker.add_job(?, ?)', [name, payload]);
}

/** Forwards connections to PostgreSQL, except between `startOutage()` and `endOutage()`. */
async function startDatabaseProxy() {
  const url = new URL(testServer.config.databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = [];
  let isAvailable = true;
  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(target), socket, noop);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    databaseUrl: url.href,
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}

test.each([
  ['2027-05-14T10:09:59', 0],
  ['2027-05-14T10:10:00', 1],
])('at %s, %i campsites checked at 10:05 are due', async (seoulTime, expectedCount) => {
  await createVacancyAlert();
  await pollAt('2027-05-14T10:05:20');

  testServer.clock.setCurrentTime(parseSeoulTime(seoulTime));

  expect(await testServer.alertService.listDueCampsiteIds()).toHaveLength(expectedCount);
});

test('two workers share a cycle, with one source call per campsite', async () => {
  for (let index = 0; index < 5; index += 1) setFreeCounts(await createVacancyAlert(), [1]);
  const getAvailability = vi.spyOn(testServer.bookingSource, 'getAvailability');
  await startTestWorker(createAlertJobs(testServer));
  await startTestWorker(createAlertJobs(await startTestServer()));

  await addJob('enqueue_vacancy_checks');

  await expect.poll(listSentPushes, WAIT_OPTIONS).toHaveLength(5);
  expect(getAvailability).toHaveBeenCalledTimes(5);
});

test('checks a campsite while another host hangs for more campsites than job slots', async () => {
  const hangingResponses = [];
  const hangingUrl = await startLocalHttpServer((_request, response) => {
    hangingResponses.push(response);
  });
  const workingUrl = await startLocalHttpServer((_request, response) => {
    response.end(JSON.stringify({ availability: [{ date: CHECK_IN, zone: 'A', freeCount: 1 }] }));
  });
  for (const url of [...Array(JOB_CONCURRENCY + 5).fill(hangingUrl), workingUrl]) {
    const campsite = await createCampsiteWithFeeds([{ kind: 'json', url }]);
    await createVacancyAlert({ campsite });
    await addJob('check_campsite_vacancy', { campsiteId: campsite.id });
  }
  const bookingSource = createTestFeedSource({ requestTimeoutMs: 30_000 });
  const server = await startTestServer({ bookingSource, sourceTimeoutMs: 30_000 });

  await startTestWorker(createAlertJobs(server));

  await expect.poll(listSentPushes, WAIT_OPTIONS).toHaveLength(1);
  for (const response of hangingResponses) response.end();
}, 60_000);

test('the worker resumes after a job ends during a database outage', async () => {
  const { databaseUrl, startOutage, endOutage } = await startDatabaseProxy();
  const interruptDatabase = vi.fn(() => {
    startOutage();
    setTimeout(endOutage, 1500);
  });
  const runLaterJob = vi.fn();
  const jobs = [
    { name: 'interrupt_database', runJob: interruptDatabase },
    { name: 'later_job', runJob: runLaterJob },
  ];
  await startTestWorker(jobs, { databaseUrl });
  await addJob('interrupt_database');
  await vi.waitFor(() => expect(interruptDatabase).toHaveBeenCalled(), WAIT_OPTIONS);

  await addJob('later_job');

  await vi.waitFor(() => expect(runLaterJob).toHaveBeenCalled(), WAIT_OPTIONS);
});

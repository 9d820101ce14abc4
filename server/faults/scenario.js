import assert from 'node:assert/strict';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { difference, map, times } from 'lodash-es';
import { retryUntilSuccess } from './apiClient.js';

const VACANCIES_PER_FAULT = 8;
/** Longer than the timeout of every upstream request. */
const FAULT_DURATION_MS = 15_000;
/** One poll cycle and the push retries. */
const RECOVERY_TIMEOUT_MS = 8 * 60_000;

/** Each fault ends by itself. The first two strike while a poll is waiting for a feed. */
function createFaults({ upstream, cluster, servers, startServer, requestForecast }) {
  return {
    async 'kill a server process'() {
      await upstream.hangService('feed');
      const { childProcess, url } = servers.shift();
      childProcess.kill('SIGKILL');
      await once(childProcess, 'exit');
      upstream.resumeServices();
      await delay(FAULT_DURATION_MS);
      await startServer({ PORT: new URL(url).port });
    },

    async 'crash and restart PostgreSQL'() {
      await upstream.hangService('feed');
      await cluster.crashCluster();
      upstream.resumeServices();
      await delay(FAULT_DURATION_MS);
      await cluster.startCluster();
    },

    async 'hang Windy and the booking feeds'() {
      const hungRequests = [upstream.hangService('windy'), upstream.hangService('feed')];
      const forecast = requestForecast();
      await Promise.all(hungRequests);
      await delay(FAULT_DURATION_MS);
      upstream.resumeServices();
      assert.equal((await forecast).hourlyForecasts.length, 72);
    },

    async 'hang the push gateway'() {
      await upstream.hangService('gateway');
      await delay(FAULT_DURATION_MS);
      upstream.resumeServices();
    },
  };
}

async function listAllIds(client, url) {
  const ids = [];
  let cursor;
  do {
    const page = await client.sendRequest({ url, params: { cursor, limit: 100 } });
    ids.push(...map(page.items, 'id'));
    cursor = page.nextCursor;
  } while (cursor);
  return ids.toSorted();
}

/** Injects each fault under load, and throws unless everything acknowledged has survived. */
export async function runScenario(environment) {
  const { workload, upstream, servers } = environment;
  const client = await workload.createClient();
  const { id: campsiteId } = await workload.createCampsite();
  const requestForecast = () =>
    retryUntilSuccess(
      () => client.sendRequest({ url: `/campsites/${campsiteId}/weather` }),
      RECOVERY_TIMEOUT_MS,
    );
  const writerController = new AbortController();
  const writers = workload.runWriters(campsiteId, writerController.signal);

  try {
    for (const [description, injectFault] of Object.entries(
      createFaults({ ...environment, requestForecast }),
    )) {
      console.log(`Fault: ${description}`);
      await Promise.all(times(VACANCIES_PER_FAULT, workload.openWatchedVacancy));
      await injectFault();
    }
  } finally {
    writerController.abort();
    await writers;
  }

  console.log('Waiting for the next poll cycle');
  const { messageIds, postIds, alerts } = workload.acknowledged;
  await retryUntilSuccess(
    () =>
      assert.deepEqual(
        difference(map(alerts, 'pushToken'), upstream.pushedTokens),
        [],
        'Every vacancy must be pushed',
      ),
    RECOVERY_TIMEOUT_MS,
  );
  assert.deepEqual(
    await listAllIds(client, `/campsites/${campsiteId}/messages`),
    messageIds.toSorted(),
  );
  assert.deepEqual(await listAllIds(client, '/posts'), postIds.toSorted());
  for (const alert of alerts)
    assert.deepEqual(await listAllIds(alert.client, '/alerts'), [alert.id]);
  for (const { url } of servers) assert.equal((await fetch(`${url}/health`)).status, 200);

  console.log(
    `${messageIds.length} messages, ${postIds.length} posts and ${alerts.length} alerts were acknowledged and each is stored once. ` +
      `${alerts.length} vacancies gave ${upstream.pushedTokens.length} pushes.`,
  );
}

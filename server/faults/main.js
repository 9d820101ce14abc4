import { map } from 'lodash-es';
import { createFakeAdapters } from '../dev/fakes/fakeAdapters.js';
import { systemClock as clock } from '../src/adapters/systemClock.js';
import { readConfig } from '../src/config.js';
import { createServices } from '../src/createServices.js';
import { withDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { addDuration, getSeoulDate } from '../src/utils/seoulTime.js';
import { startProductionProcess } from '../test/support/productionProcess.js';
import { runScenario } from './scenario.js';
import { startTemporaryCluster } from './temporaryCluster.js';
import { startUpstreamServer } from './upstreamServer.js';
import { createWorkload } from './workload.js';

const checkIn = getSeoulDate(addDuration(clock.getCurrentTime(), { days: 7 }));
const cluster = await startTemporaryCluster();
const upstream = await startUpstreamServer({ checkIn });
const servers = [];

const environment = {
  DATABASE_URL: cluster.databaseUrl,
  WINDY_API_URL: `${upstream.url}/windy`,
  WINDY_API_KEY: 'test-key',
  PUSH_GATEWAY_URL: `${upstream.url}/gateway`,
  BOOKING_FEED_ALLOWED_ADDRESSES: '127.0.0.1',
};

async function startServer(overrides) {
  servers.push(await startProductionProcess({ ...environment, ...overrides }));
}

try {
  await migrateDatabase(cluster.databaseUrl);
  await Promise.all([startServer(), startServer()]);
  await withDatabase(cluster.databaseUrl, (database) => {
    // These services only create members, campsites and feeds; the load goes through the API.
    const services = createServices({
      config: readConfig(environment),
      logger: createLogger('silent'),
      database,
      clock,
      ...createFakeAdapters({ database, clock }),
    });
    const workload = createWorkload({
      services,
      upstream,
      checkIn,
      serverUrls: map(servers, 'url'),
    });
    return runScenario({ workload, upstream, cluster, servers, startServer });
  });
} finally {
  for (const { childProcess } of servers) childProcess.kill('SIGKILL');
  upstream.stopServer();
  await cluster.removeCluster();
}

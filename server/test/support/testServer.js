import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdministration.js';
import { createFakeAdapters } from '../../dev/fakes/fakeAdapters.js';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { readConfig } from '../../src/config.js';
import { connectDatabase } from '../../src/database/connection.js';
import { createLogger } from '../../src/logger.js';
import { createContractValidation } from '../../src/middleware/contractValidation.js';
import { startServer } from '../../src/startServer.js';
import { createFakeIdentityProvider } from './fakeIdentityProvider.js';

/** Each test starts with the clock frozen on this Friday morning. */
export const TEST_START_TIME = '2027-05-14T10:00:00+09:00';

const contractValidation = createContractValidation({ validateResponses: true });
const runningServers = [];
let dependencies;

/** The current test's server: its `url`, services, fakes, `database`, `clock` and `config`. */
export const testServer = {};

/** Starts a server on the current test's database, clock and fakes. It stops after the test. */
export async function startTestServer(overrides = {}) {
  const { services, url, stopServer } = await startServer({ ...dependencies, ...overrides });
  runningServers.push({ stopServer });
  return { ...services, url };
}

/** Returns a Supertest agent that sends `member`'s token, or no token for a guest. */
export function requestAs(member, server = testServer) {
  const agent = supertest.agent(server.url);
  return member ? agent.auth(member.token, { type: 'bearer' }) : agent;
}

export function requestAsGuest(server = testServer) {
  return requestAs(null, server);
}

/** One statement, so that foreign keys are checked last. TRUNCATE would rewrite every table's files. */
async function deleteAllRows(database) {
  const tableNames = await database('pgTables')
    .where({ schemaname: 'public' })
    .whereNot('tablename', 'like', 'knex%')
    .pluck('tablename');
  const deletions = tableNames.map((_name, index) => `deletion_${index} as (delete from ??)`);
  await database.raw(`with ${deletions.join(', ')} select 1`, tableNames);
}

/** Gives each test in the file a new server with new fakes, on an empty database. */
export function setUpTestServer() {
  let databaseUrl;
  let database;

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
    database = await connectDatabase(databaseUrl);
  });

  beforeEach(async () => {
    const clock = createFakeClock(() => Date.parse(TEST_START_TIME));
    const config = readConfig({
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'pitchlight-photos-')),
    });
    dependencies = {
      config: { ...config, port: 0 },
      logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
      database,
      clock,
      contractValidation,
      identityProvider: createFakeIdentityProvider(),
      ...createFakeAdapters({ database, clock }),
    };
    Object.assign(testServer, await startTestServer());
  });

  afterEach(async () => {
    await Promise.all(runningServers.splice(0).map((server) => server.stopServer()));
    await rm(dependencies.config.photoDirectory, { recursive: true });
    await deleteAllRows(database);
  });

  afterAll(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
}

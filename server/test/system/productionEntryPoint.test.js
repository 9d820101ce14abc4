import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import {
  ENTRY_POINT_PATH,
  findFreePort,
  startProductionProcess,
} from '../support/productionProcess.js';
import { requestAsGuest, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function startEntryPoint(processCount = 1) {
  const server = await startProductionProcess({
    DATABASE_URL: testServer.config.databaseUrl,
    PROCESS_COUNT: processCount,
  });
  onTestFinished(() => server.childProcess.kill('SIGKILL'));
  return server;
}

test('has no dev controls and no test login', async () => {
  const agent = requestAsGuest(await startEntryPoint());

  const responses = await Promise.all([
    agent.get('/dev'),
    agent.post('/dev/sessions').send({ nickname: 'pinecone' }),
    agent.get('/dev/oidc/.well-known/openid-configuration'),
  ]);

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
});

test('seeds no campsite', async () => {
  const response = await requestAsGuest(await startEntryPoint()).get('/campsites');

  expect(response.body.totalCount).toBe(0);
});

test.each([1, 2])('exits with code 0 on SIGTERM when PROCESS_COUNT is %d', async (processCount) => {
  const { childProcess } = await startEntryPoint(processCount);

  childProcess.kill('SIGTERM');

  const [exitCode] = await once(childProcess, 'exit');
  expect(exitCode).toBe(0);
});

test('exits with code 0 when all its processes receive SIGTERM', async () => {
  const { childProcess, serverProcessIds } = await startEntryPoint(2);

  for (const processId of [...serverProcessIds, childProcess.pid])
    process.kill(processId, 'SIGTERM');

  const [exitCode] = await once(childProcess, 'exit');
  expect(exitCode).toBe(0);
});

test('exits with code 1 when one of its processes is killed', async () => {
  const { childProcess, serverProcessIds } = await startEntryPoint(2);

  process.kill(serverProcessIds[0], 'SIGKILL');

  const [exitCode] = await once(childProcess, 'exit');
  expect(exitCode).toBe(1);
});

test('prints one line that names DATABASE_URL when the database is unreachable', async () => {
  const env = { DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/pitchlight` };

  const { stderr } = spawnSync(process.execPath, [ENTRY_POINT_PATH], { env, encoding: 'utf8' });

  expect(stderr).toMatch(/^Cannot connect to PostgreSQL .* DATABASE_URL .*\n$/);
});

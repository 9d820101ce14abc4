import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { requestAs, setUpTestServer, testServer } from '../support/testServer.js';
import { createTestMember, createTestModerator } from '../support/userFactories.js';

setUpTestServer();

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/setModeratorRole.js', import.meta.url));

function runModeratorCommand(...commandArguments) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: testServer.config.databaseUrl },
    encoding: 'utf8',
  });
}

test('grant opens the queues to an existing session', async () => {
  const member = await createTestMember({ nickname: '솔방울' });

  runModeratorCommand('grant', '솔방울');

  const response = await requestAs(member).get('/moderation/report-cases');
  expect(response.status).toBe(200);
});

test('revoke closes the queues to an existing session', async () => {
  const moderator = await createTestModerator();

  runModeratorCommand('revoke', moderator.nickname);

  const response = await requestAs(moderator).get('/moderation/report-cases');
  expect(response.status).toBe(403);
});

test('fails with a message for an unknown nickname', () => {
  expect(runModeratorCommand('grant', 'nobody')).toMatchObject({
    status: 1,
    stderr: 'No user has the nickname "nobody".\n',
  });
});

test('prints the usage for an unknown command', () => {
  expect(runModeratorCommand('promote', 'pinecone').stderr).toContain('grant|revoke NICKNAME');
});

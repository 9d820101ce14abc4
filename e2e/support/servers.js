import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import sirv from 'sirv';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dist/preview');

function waitUntilListening(serverProcess, url) {
  return new Promise((resolve, reject) => {
    serverProcess.once('exit', (code) => reject(new Error(`The dev server exited with ${code}`)));
    serverProcess.stdout.on('data', (output) => {
      if (output.includes(url)) resolve();
    });
  });
}

/** Starts the dev server on a temporary database. CAMPSITE_FILE names a catalogue to import too. */
export async function startDevServer() {
  const { createTemporaryDatabase, dropDatabase } =
    await import('../../server/dev/databaseAdministration.js');
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    LAN_ADDRESS: undefined,
    PORT: port,
    DATABASE_URL: await createTemporaryDatabase(),
    PHOTO_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'pitchlight-photos-')),
  };
  const processOptions = { cwd: SERVER_DIRECTORY, env, stdio: ['ignore', 'pipe', 'inherit'] };
  const serverProcess = spawn(process.execPath, ['dev/main.js'], processOptions);
  const serverExit = once(serverProcess, 'exit');

  await waitUntilListening(serverProcess, url);
  if (process.env.CAMPSITE_FILE) {
    execFileSync(
      process.execPath,
      ['scripts/importCampsites.js', path.resolve(process.env.CAMPSITE_FILE)],
      processOptions,
    );
  }

  async function stopServer() {
    serverProcess.kill('SIGKILL');
    await serverExit;
    await dropDatabase(env.DATABASE_URL);
    await rm(env.PHOTO_DIRECTORY, { recursive: true });
  }

  return { url, stopServer };
}

export async function startPreviewServer() {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stopServer: () => server.close() };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ENTRY_POINT_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the production entry point on loopback with only `environment`, and waits until it serves. */
export async function startProductionProcess(environment) {
  const env = { HOST: '127.0.0.1', PORT: await findFreePort(), PROCESS_COUNT: 1, ...environment };
  const serverProcessIds = [];
  const childProcess = spawn(process.execPath, [ENTRY_POINT_PATH], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise((resolve, reject) => {
    childProcess.once('exit', (exitCode) =>
      reject(new Error(`The server exited with ${exitCode}`)),
    );
    createInterface(childProcess.stdout).on('line', (line) => {
      if (!line.includes('"server started"')) return;
      const logEntry = JSON.parse(line);
      serverProcessIds.push(logEntry.pid);
      if (serverProcessIds.length === env.PROCESS_COUNT) resolve(logEntry.url);
    });
  });
  return { url, childProcess, serverProcessIds };
}

import cluster from 'node:cluster';

/** Only the primary acts on these, because a terminal or systemd sends them to every process. */
export const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];
export const CHILD_STOP_SIGNAL = 'SIGQUIT';

/**
 * Runs the entry point again in `processCount` child processes, which share its port. When one
 * exits, the others are stopped too, so that the service manager restarts the whole server.
 */
export function forkProcesses(processCount) {
  let isStopping = false;

  function stopProcesses() {
    if (isStopping) return;
    isStopping = true;
    for (const child of Object.values(cluster.workers)) child.process.kill(CHILD_STOP_SIGNAL);
  }

  for (let index = 0; index < processCount; index += 1) cluster.fork();
  for (const signal of STOP_SIGNALS) process.on(signal, stopProcesses);
  cluster.on('exit', (_child, exitCode) => {
    // exitCode is null after a kill.
    process.exitCode ||= exitCode ?? 1;
    stopProcesses();
  });
}

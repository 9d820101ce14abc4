import { setTimeout as delay } from 'node:timers/promises';

export const MAX_TASKS_PER_HOST = 4;
const STALL_TIMEOUT_MS = 1000;
const RETRY_INTERVAL_MS = 20;

/** The host is at its concurrency limit and stalled. Nothing was requested from it. */
export class HostBusyError extends Error {
  name = 'HostBusyError';
}

/**
 * Returns `runOnHost(host, runTask)`, which runs at most MAX_TASKS_PER_HOST tasks per host at once.
 * A further task waits only while the host keeps completing tasks. An unbounded queue would let
 * one hanging host occupy every job slot of the worker.
 */
export function createHostLimiter() {
  const statesByHost = new Map();

  return async function runOnHost(host, runTask) {
    if (!statesByHost.has(host)) statesByHost.set(host, { activeCount: 0, lastStartTimeMs: 0 });
    const state = statesByHost.get(host);

    while (state.activeCount >= MAX_TASKS_PER_HOST) {
      if (performance.now() - state.lastStartTimeMs > STALL_TIMEOUT_MS) {
        throw new HostBusyError(`The host completed no task in ${STALL_TIMEOUT_MS} ms`);
      }
      await delay(RETRY_INTERVAL_MS);
    }

    state.activeCount += 1;
    state.lastStartTimeMs = performance.now();
    try {
      return await runTask();
    } finally {
      state.activeCount -= 1;
    }
  };
}

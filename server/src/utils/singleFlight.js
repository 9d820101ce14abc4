/**
 * Returns `shareCall(key, runTask)`. Concurrent calls with an equal `key` share the result of one
 * `runTask()`. Nothing is kept after it settles.
 */
export function createSingleFlight() {
  const pendingTasksByKey = new Map();

  return function shareCall(key, runTask) {
    if (!pendingTasksByKey.has(key)) {
      const task = runTask().finally(() => pendingTasksByKey.delete(key));
      pendingTasksByKey.set(key, task);
    }
    return pendingTasksByKey.get(key);
  };
}

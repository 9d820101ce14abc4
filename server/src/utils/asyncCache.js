import { LRUCache } from 'lru-cache';

/** An in-process LRU cache. Concurrent misses for a key share one load, and a failure is not kept. */
export function createAsyncCache(lruOptions) {
  const cache = new LRUCache({
    ...lruOptions,
    // A load that is evicted while in progress still resolves for its callers.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleValue, { context }) => context.loadValue(),
  });

  return {
    findValue: (key) => cache.get(key),
    getValue: (key, loadValue) => cache.fetch(key, { context: { loadValue } }),
  };
}

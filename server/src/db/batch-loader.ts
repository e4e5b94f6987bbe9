import DataLoader from 'dataloader';

/**
 * Passes to one `loadBatch` call the keys that all requests ask for in one turn of the event loop,
 * which saves round trips under load. Nothing is cached, so no result is older than its request.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
): DataLoader<Key, Value> {
  return new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
}

import type { Dependencies } from '../dependencies.ts';

/**
 * Passes `operation` a copy of `dependencies` bound to one transaction, so the services that it
 * calls commit together, with their jobs. Real-time events wait for the commit.
 * A nested call uses a savepoint.
 */
export async function runInTransaction<Result>(
  dependencies: Dependencies,
  operation: (transaction: Dependencies) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const result = await dependencies.db.transaction((db) =>
    operation({ ...dependencies, db, afterCommit: (callback) => callbacks.push(callback) }),
  );
  for (const callback of callbacks) dependencies.afterCommit(callback);
  return result;
}

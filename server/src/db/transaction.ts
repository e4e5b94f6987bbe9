import type pg from 'pg';
import type { Dependencies } from '../dependencies.ts';
import { createDatabase, type Database } from './database.ts';

// One Database per connection, so that `prepareOnce` also saves work inside transactions.
const databasesByClient = new WeakMap<pg.PoolClient, Database>();

function getClientDatabase(client: pg.PoolClient): Database {
  const db = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, db);
  return db;
}

/**
 * Passes `operation` a copy of `dependencies` bound to one transaction, so the services that it
 * calls commit together, with their jobs. Real-time events wait for the commit.
 * A nested call joins the enclosing transaction.
 */
export async function runInTransaction<Result>(
  dependencies: Dependencies,
  operation: (transaction: Dependencies) => Promise<Result>,
): Promise<Result> {
  if (dependencies.isInTransaction) return operation(dependencies);

  const client = await dependencies.pool.connect();
  const callbacks: (() => void)[] = [];
  const transaction: Dependencies = {
    ...dependencies,
    db: getClientDatabase(client),
    isInTransaction: true,
    afterCommit: (callback) => callbacks.push(callback),
  };
  const result = await transaction.db
    .transaction(() => operation(transaction))
    .finally(() => client.release());
  for (const callback of callbacks) callback();
  return result;
}

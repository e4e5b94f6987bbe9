import type { Database } from './database.ts';

/**
 * Builds a prepared query once per `Database`. Drizzle spends more time building a query than
 * PostgreSQL spends on an indexed read, so use this on the most frequent reads.
 */
export function prepareOnce<Query>(prepare: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}

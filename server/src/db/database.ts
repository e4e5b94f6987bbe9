import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * The socket.io adapter never releases a client whose connection was lost, so each outage would
 * shrink the pool.
 */
function reclaimLostClients(pool: pg.Pool): void {
  const checkedOutClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (!checkedOutClients.has(client)) return;
      client.release(true);
      // The holder may still release it, and a second release throws.
      client.release = () => undefined;
    }),
  );
}

export function createPool(databaseUrl: string, maxSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxSize,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logError = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  reclaimLostClients(pool);
  return pool;
}

export function createDatabase(client: pg.Pool | pg.Client | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Opens one connection. A failure names the address and the setting, without the password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${message || code}). Check DATABASE_URL.`,
      { cause: error },
    );
  }
}

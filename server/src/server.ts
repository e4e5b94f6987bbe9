import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.ts';
import { MINUTE_MS } from './clock.ts';
import { createDatabase, createPool } from './db/database.ts';
import type { Adapters, Dependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';
import { authenticateSockets } from './realtime/authenticate-sockets.ts';
import { createRealtime } from './realtime/realtime.ts';
import type { Settings } from './settings.ts';
import { tasks } from './tasks.ts';

export interface ServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  settings: Settings;
  adapters: Adapters;
  logger: Logger;
  isCronEnabled: boolean;
  /** Defaults to `createApp`. */
  createRequestListener?: (dependencies: Dependencies) => RequestListener;
}

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Lets running requests and jobs finish, then closes every connection. */
  stop(): Promise<void>;
}

// Long enough for 500 MB of lesson media at about 2.5 Mbit/s.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
const REQUEST_DRAIN_TIMEOUT_MS = 10_000;

/** Serves HTTP and sockets and runs jobs, on a database that is already migrated. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger, createRequestListener = createApp } = options;
  const pool = createPool(options.databaseUrl, settings.databasePoolSize, logger);
  const realtime = createRealtime(pool, logger);
  const dependencies: Dependencies = {
    ...options.adapters,
    settings,
    logger,
    pool,
    db: createDatabase(pool),
    realtime,
    afterCommit: (callback) => callback(),
  };

  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    createRequestListener(dependencies),
  );
  authenticateSockets(dependencies);
  realtime.attach(httpServer);
  const worker = await startWorker(dependencies, tasks, options.isCronEnabled);
  httpServer.listen(options.port, options.host);
  await once(httpServer, 'listening');

  async function stop(): Promise<void> {
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
    // A keep-alive connection that goes idle after close() would otherwise stay open.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
    await worker.stop();
    await realtime.close();
    clearTimeout(drainTimer);
    clearInterval(idleTimer);
    await pool.end();
  }

  return { port: (httpServer.address() as AddressInfo).port, dependencies, stop };
}

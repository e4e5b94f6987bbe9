import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import type { Logger } from 'pino';
import { createApp } from './app.ts';
import { createDatabase, createPool } from './db/database.ts';
import type { Adapters, Dependencies } from './dependencies.ts';
import { createHttpServer } from './http/http-server.ts';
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
  createExpressApp?: (dependencies: Dependencies) => Express;
}

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Lets running requests and jobs finish, then closes every connection. */
  stop(): Promise<void>;
}

const REQUEST_DRAIN_TIMEOUT_MS = 10_000;

/** Serves HTTP and sockets and runs jobs, on a database that is already migrated. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger, createExpressApp = createApp } = options;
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

  const httpServer = createHttpServer(createExpressApp(dependencies));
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

import { afterAll, beforeAll, inject } from 'vitest';
import { createLengthScorer, createLoggingNotifier } from '../../dev/fakes.ts';
import {
  startTemporaryServer,
  type TemporaryServer,
  type TemporaryServerOptions,
} from '../../dev/temporary-server.ts';

import { createLogger } from '../../src/logger.ts';

export const TEST_SETTINGS = {
  retryDelaysMs: [0, 0, 0],
  jobPollIntervalMs: 200,
  jobConcurrency: 3,
  databasePoolSize: 12,
};

/** The server of the current test file, once `useTestServer` has started it. */
export const server = {} as TemporaryServer & {
  notifier: ReturnType<typeof createLoggingNotifier>;
};

/** Gives the test file its own server, database and storage directory. */
export function useTestServer(options: TemporaryServerOptions = {}) {
  beforeAll(async () => {
    const notifier = createLoggingNotifier();
    const started = await startTemporaryServer({
      logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
      ...options,
      templateUrl: inject('templateUrl'),
      settings: { ...TEST_SETTINGS, ...options.settings },
      adapters: { notifier, scorer: createLengthScorer(), ...options.adapters },
    });
    Object.assign(server, started, { notifier });
  });
  afterAll(() => server.stop());
}

import type { Logger } from 'pino';

/**
 * graphile-worker does not await the query that completes a job, so a lost connection rejects with
 * no handler. The process can go on: the job is unlocked later, and runs again.
 */
export function logUnhandledRejections(logger: Logger): void {
  process.on('unhandledRejection', (err) => logger.error({ err }, 'unhandled rejection'));
}

/** Runs `start`, and the function that it returns on SIGINT or SIGTERM. */
export async function runUntilSignal(start: () => Promise<() => Promise<void>>): Promise<void> {
  try {
    const stop = await start();
    await new Promise((resolve) => {
      process.on('SIGINT', resolve);
      process.on('SIGTERM', resolve);
    });
    await stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

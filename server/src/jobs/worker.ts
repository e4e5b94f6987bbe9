import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import { SECOND_MS } from '../clock.ts';
import { failedJobs } from '../db/tables.ts';
import { runInTransaction } from '../db/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { RateLimitError } from '../http/errors.ts';
import { serializeError } from '../logger.ts';
import { publishChange } from '../realtime/changes.ts';
import { enqueueJob, type JobEnvelope, type Task } from './job.ts';

async function rejectAfterTimeout(operation: Promise<void>, timeoutMs: number): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`job exceeded timeoutMs ${timeoutMs}`)), timeoutMs);
  });
  await Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}

async function handleFailure(
  dependencies: Dependencies,
  task: Task,
  { payload, attempt }: JobEnvelope,
  error: unknown,
): Promise<void> {
  if (error instanceof RateLimitError) {
    // A rate limit postpones the job and spends no retry.
    const options = { delayMs: error.retryAfterSec * SECOND_MS, attempt };
    await enqueueJob<unknown>(dependencies, task, payload, options);
    return;
  }
  const delayMs = dependencies.settings.retryDelaysMs[attempt - 1];
  if (delayMs !== undefined) {
    await enqueueJob<unknown>(dependencies, task, payload, { delayMs, attempt: attempt + 1 });
    return;
  }
  await runInTransaction(dependencies, async (transaction) => {
    await task.onRetriesExhausted?.(transaction, payload);
    await transaction.db.insert(failedJobs).values({
      name: task.name,
      payload,
      error: serializeError(error).message.replaceAll('\0', ''),
    });
    publishChange(transaction, { role: 'operator' }, 'operations');
  });
}

/**
 * Retries follow `settings.retryDelaysMs`. graphile-worker's own backoff applies only when the
 * failure cannot be recorded, as during a database outage.
 */
async function runTask(dependencies: Dependencies, task: Task, job: JobEnvelope): Promise<void> {
  try {
    const operation = task.run(dependencies, job.payload, job.attempt);
    await rejectAfterTimeout(operation, dependencies.settings.jobTimeoutMs);
  } catch (err) {
    const fields = { job: task.name, attempt: job.attempt };
    if (err instanceof RateLimitError) dependencies.logger.info(fields, 'job is rate-limited');
    else dependencies.logger.warn({ err, ...fields }, 'job failed');
    await handleFailure(dependencies, task, job, err).catch((recordError: unknown) => {
      // graphile-worker stores and logs the message, so it must hold no query parameter.
      throw new Error(serializeError(recordError).message);
    });
  }
}

export function startWorker(
  dependencies: Dependencies,
  tasks: Task[],
  isCronEnabled: boolean,
): Promise<Runner> {
  const { pool, logger, settings } = dependencies;
  const cronItems = tasks.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, payload: { payload: {}, attempt: 1 } }] : [],
  );
  return run({
    pgPool: pool,
    concurrency: settings.jobConcurrency,
    pollInterval: settings.jobPollIntervalMs,
    noHandleSignals: true,
    parsedCronItems: parseCronItems(isCronEnabled ? cronItems : []),
    taskList: Object.fromEntries(
      tasks.map((task) => [
        task.name,
        (job: unknown) => runTask(dependencies, task, job as JobEnvelope),
      ]),
    ),
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error' || level === 'warning') logger.warn(message);
    }),
  });
}

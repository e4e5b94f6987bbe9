import { sql } from 'drizzle-orm';
import { prepareOnce } from '../db/prepare.ts';
import type { Dependencies } from '../dependencies.ts';

/** A job's name, tied to its payload type. A payload holds ids, never personal data. */
export interface Job<Payload> {
  name: string;
  /** Lower runs first. */
  priority: number;
  payloadType?: Payload;
}

/** What the queue stores. `attempt` starts at 1. */
export interface JobEnvelope {
  payload: unknown;
  attempt: number;
}

interface JobHandler<Payload> {
  /** Must be idempotent: it runs again after a crash. */
  run(dependencies: Dependencies, payload: Payload, attempt: number): Promise<void>;
  /** Called when the last retry has failed. */
  onRetriesExhausted?(dependencies: Dependencies, payload: Payload): Promise<void>;
}

export interface Task extends JobHandler<unknown> {
  name: string;
  priority: number;
  /** Crontab expression, in UTC, for a scheduled task. */
  schedule?: string;
}

export function defineJob<Payload>(name: string, priority = 0): Job<Payload> {
  return { name, priority };
}

export function createJobTask<Payload>(job: Job<Payload>, handler: JobHandler<Payload>): Task {
  return { name: job.name, priority: job.priority, ...handler };
}

export function createCronTask(
  name: string,
  schedule: string,
  run: (dependencies: Dependencies) => Promise<void>,
): Task {
  return { name, priority: 0, schedule, run };
}

const getAddJobQuery = prepareOnce((db) =>
  db
    .select({ id: sql`id` })
    .from(
      sql`graphile_worker.add_job(
        ${sql.placeholder('name')},
        ${sql.placeholder('envelope')}::json,
        run_at => now() + ${sql.placeholder('delayMs')} * interval '1 millisecond',
        priority => ${sql.placeholder('priority')}
      )`,
    )
    .prepare('add_job'),
);

/** Inside `runInTransaction`, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  { db }: Dependencies,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { delayMs = 0, attempt = 1 } = {},
): Promise<void> {
  const envelope: JobEnvelope = { payload, attempt };
  const { name, priority } = job;
  await getAddJobQuery(db).execute({ name, priority, delayMs, envelope: JSON.stringify(envelope) });
}

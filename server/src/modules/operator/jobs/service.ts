import { eq } from 'drizzle-orm';
import { failedJobs } from '../../../db/tables.ts';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../../http/pagination.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import { tasks } from '../../../tasks.ts';
import { recordAuditEntry } from '../audit/service.ts';

type FailedJobRow = typeof failedJobs.$inferSelect;

export async function listFailedJobs(
  { db }: Dependencies,
  { cursor, limit }: PageQuery,
): Promise<Page<FailedJobRow>> {
  const page = buildNewestFirstClauses(failedJobs.createdAt, failedJobs.id, cursor);
  const rows = await db
    .select()
    .from(failedJobs)
    .where(page.condition)
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

async function removeFailedJob(
  transaction: Dependencies,
  operatorId: string,
  jobId: string,
  action: 'job_retried' | 'job_discarded',
): Promise<FailedJobRow> {
  const rows = await transaction.db.delete(failedJobs).where(eq(failedJobs.id, jobId)).returning();
  const job = getRowOrNotFound(rows, 'failed job');
  await recordAuditEntry(transaction, operatorId, { action, subjectId: jobId, subject: job.name });
  return job;
}

/** The job gets a full set of retries, and returns to the list if they all fail. */
export function retryFailedJob(
  dependencies: Dependencies,
  operatorId: string,
  jobId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { name, payload } = await removeFailedJob(transaction, operatorId, jobId, 'job_retried');
    const task = tasks.find((candidate) => candidate.name === name);
    if (!task) throw new ConflictError('unknown_job', `no task has the name ${name}`);
    await enqueueJob<unknown>(transaction, task, payload);
  });
}

export async function discardFailedJob(
  dependencies: Dependencies,
  operatorId: string,
  jobId: string,
): Promise<void> {
  await runInTransaction(dependencies, (transaction) =>
    removeFailedJob(transaction, operatorId, jobId, 'job_discarded'),
  );
}

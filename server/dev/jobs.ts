import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Dependencies } from '../src/dependencies.ts';
import { tasks } from '../src/tasks.ts';

export async function waitUntil(
  description: string,
  isSatisfied: () => Promise<boolean> | boolean,
  timeoutMs = 30_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`timeout after ${timeoutMs} ms: ${description}`);
    await sleep(10);
  }
}

/** Also waits for jobs that are scheduled for a retry. */
export function waitForJobs({ db }: Dependencies): Promise<void> {
  return waitUntil('the job queue is empty', async () => {
    const { rowCount } = await db.execute(sql`select from graphile_worker.jobs limit 1`);
    return rowCount === 0;
  });
}

export async function runCronTask(dependencies: Dependencies, name: string): Promise<void> {
  const task = tasks.find((candidate) => candidate.name === name && candidate.schedule);
  if (!task) throw new Error(`no cron task has the name ${name}`);
  await task.run(dependencies, {}, 1);
}

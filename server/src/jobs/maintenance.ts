import { lt, sql } from 'drizzle-orm';
import { rateLimits } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { createCronTask, type Task } from './job.ts';

/**
 * graphile-worker keeps a killed process's jobs locked for 4 hours. A live job ends within
 * `jobTimeoutMs`, so a lock older than that, plus a margin, has no owner.
 */
async function unlockAbandonedJobs({ db, settings }: Dependencies): Promise<void> {
  const maxLockAgeMs = Math.round(settings.jobTimeoutMs * 1.25);
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - ${maxLockAgeMs} * interval '1 millisecond'
    ))`);
}

async function deleteExpiredRateLimits({ db }: Dependencies): Promise<void> {
  // rate-limiter-flexible writes `expire` from the system time, not from the injected clock.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

export const maintenanceTasks: Task[] = [
  createCronTask('unlock_abandoned_jobs', '* * * * *', unlockAbandonedJobs),
  createCronTask('delete_expired_rate_limits', '17 * * * *', deleteExpiredRateLimits),
];

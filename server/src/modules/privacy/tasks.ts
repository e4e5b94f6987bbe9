import { createJobTask, type Task } from '../../jobs/job.ts';
import { PURGE_ACCOUNT, purgeAccount } from '../../workflows/delete-account.ts';

export const privacyTasks: Task[] = [createJobTask(PURGE_ACCOUNT, { run: purgeAccount })];

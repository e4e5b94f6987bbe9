import type { Task } from '../../jobs/job.ts';

export const poolTasks: Task[] = [];

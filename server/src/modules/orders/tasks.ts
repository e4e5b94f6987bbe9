import type { Task } from '../../jobs/job.ts';

export const orderTasks: Task[] = [];

import type { Task } from '../../jobs/job.ts';

export const invitationTasks: Task[] = [];

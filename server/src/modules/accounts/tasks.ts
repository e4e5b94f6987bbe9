import { createCronTask, type Task } from '../../jobs/job.ts';
import { deleteIdleSessions } from './sessions.ts';
import { deleteExpiredCodes } from './sign-in-codes.ts';

export const accountTasks: Task[] = [
  createCronTask('delete_expired_codes', '*/10 * * * *', deleteExpiredCodes),
  createCronTask('delete_idle_sessions', '23 19 * * *', deleteIdleSessions),
];

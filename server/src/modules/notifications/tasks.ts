import { createJobTask, type Task } from '../../jobs/job.ts';
import { FORWARD_NOTIFICATION, forwardNotification } from './service.ts';

export const notificationTasks: Task[] = [
  createJobTask(FORWARD_NOTIFICATION, { run: forwardNotification }),
];

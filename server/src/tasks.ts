import type { Task } from './jobs/job.ts';
import { maintenanceTasks } from './jobs/maintenance.ts';
import { accountTasks } from './modules/accounts/tasks.ts';
import { catalogTasks } from './modules/catalog/tasks.ts';
import { fileTasks } from './modules/files/tasks.ts';
import { integrationTasks } from './modules/integration/tasks.ts';
import { interviewTasks } from './modules/interviews/tasks.ts';
import { invitationTasks } from './modules/invitations/tasks.ts';
import { notificationTasks } from './modules/notifications/tasks.ts';
import { orderTasks } from './modules/orders/tasks.ts';
import { poolTasks } from './modules/pool/tasks.ts';
import { privacyTasks } from './modules/privacy/tasks.ts';
import { teamTasks } from './modules/team/tasks.ts';

export const tasks: Task[] = [
  ...maintenanceTasks,
  ...accountTasks,
  ...catalogTasks,
  ...teamTasks,
  ...notificationTasks,
  ...fileTasks,
  ...invitationTasks,
  ...interviewTasks,
  ...poolTasks,
  ...orderTasks,
  ...integrationTasks,
  ...privacyTasks,
];

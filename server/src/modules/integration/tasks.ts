import { createCronTask, createJobTask, type Task } from '../../jobs/job.ts';
import { deleteOldDeliveries, deliverWebhook, failDelivery } from './deliveries.ts';
import { DELIVER_WEBHOOK } from './webhook-events.ts';

export const integrationTasks: Task[] = [
  createJobTask(DELIVER_WEBHOOK, { run: deliverWebhook, onRetriesExhausted: failDelivery }),
  createCronTask('delete_old_deliveries', '41 19 * * *', deleteOldDeliveries),
];

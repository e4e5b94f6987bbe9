import { createCronTask, type Task } from '../../jobs/job.ts';
import { cancelExpiredOrders } from './state.ts';

export const orderTasks: Task[] = [
  createCronTask('cancel_expired_orders', '* * * * *', (dependencies) =>
    cancelExpiredOrders(dependencies),
  ),
];

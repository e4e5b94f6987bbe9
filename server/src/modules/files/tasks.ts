import { createJobTask, type Task } from '../../jobs/job.ts';
import { REMOVE_ASSETS } from './service.ts';

export const fileTasks: Task[] = [
  createJobTask(REMOVE_ASSETS, {
    async run({ videoStore }, { assetIds }) {
      for (const assetId of assetIds) await videoStore.remove(assetId);
    },
  }),
];

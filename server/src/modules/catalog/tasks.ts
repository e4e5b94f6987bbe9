import { createCronTask, type Task } from '../../jobs/job.ts';
import { createQuestionSearchIndex } from './question-search.ts';

export const catalogTasks: Task[] = [
  createCronTask('create_question_search_index', '*/10 * * * *', createQuestionSearchIndex),
];

import { createCronTask, createJobTask, type Task } from '../../jobs/job.ts';
import { assessAnswer, recordScoringFailure } from '../../workflows/assess-answer.ts';
import { ASSESS_ANSWER, expireInterviews } from './state.ts';

export const interviewTasks: Task[] = [
  createJobTask(ASSESS_ANSWER, { run: assessAnswer, onRetriesExhausted: recordScoringFailure }),
  createCronTask('expire_interviews', '* * * * *', expireInterviews),
];

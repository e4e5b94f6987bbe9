import { createJobTask, type Task } from '../../jobs/job.ts';
import { SEND_SEAT_OFFER, sendSeatOffer } from './seats.ts';

export const teamTasks: Task[] = [createJobTask(SEND_SEAT_OFFER, { run: sendSeatOffer })];

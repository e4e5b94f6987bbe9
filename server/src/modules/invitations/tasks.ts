import { createJobTask, type Task } from '../../jobs/job.ts';
import {
  SEND_INVITATION,
  SEND_INVITATION_BATCH,
  sendInvitation,
  sendInvitationBatch,
} from './messages.ts';

export const invitationTasks: Task[] = [
  createJobTask(SEND_INVITATION_BATCH, { run: sendInvitationBatch }),
  createJobTask(SEND_INVITATION, { run: sendInvitation }),
];

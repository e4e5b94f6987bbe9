import { z } from 'zod';
import { Thread, ThreadMember } from '../chat/schemas.ts';

export const QueueItem = Thread.pick({
  id: true,
  type: true,
  subject: true,
  isPriority: true,
  owner: true,
  companyName: true,
  createdAt: true,
})
  .extend({ isHandedOver: z.boolean() })
  .meta({ id: 'ExpertQueueItem' });
export type QueueItem = z.infer<typeof QueueItem>;

export const Colleague = ThreadMember.extend({ openThreadCount: z.int() }).meta({
  id: 'ExpertColleague',
});
export type Colleague = z.infer<typeof Colleague>;

export const Handover = z
  .object({
    /** Null returns the thread to the queue. */
    expertId: z.uuid().nullable(),
  })
  .meta({ id: 'ThreadHandover' });

import { z } from 'zod';
import { LocalizedText } from '../../domain/language.ts';

/** What a tap on the notification opens. `id` is the invite code for an invite. */
export const NotificationTarget = z
  .object({
    type: z.enum([
      'report',
      'interview',
      'invite',
      'application',
      'my_applications',
      'team',
      'company',
      'order',
      'consent_request',
      'thread',
      'redemptions',
      'pool',
    ]),
    id: z.string().optional(),
  })
  .meta({ id: 'NotificationTarget' });
export type NotificationTarget = z.infer<typeof NotificationTarget>;

export const Notification = z
  .object({
    id: z.uuid(),
    title: LocalizedText,
    body: LocalizedText,
    target: NotificationTarget,
    readAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof Notification>;

import { and, count, eq, isNull } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { LocalizedText } from '../../domain/language.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { publishChange } from '../../realtime/changes.ts';
import { isAudienceConnected } from '../../realtime/connections.ts';
import type { NotificationCategory } from '../accounts/schemas.ts';
import { users } from '../accounts/tables.ts';
import type { Notification, NotificationTarget } from './schemas.ts';
import { notifications } from './tables.ts';

/** The badge shows "99+", so counting further would only slow the request. */
const MAX_UNREAD_COUNT = 100;

export const FORWARD_NOTIFICATION = defineJob<{ notificationId: string }>('forward_notification', 5);

interface NewNotification {
  category: NotificationCategory;
  /** Without final punctuation. */
  title: LocalizedText;
  body: LocalizedText;
  target: NotificationTarget;
  /** Also send it through the Notifier if the user has no open connection. */
  isForwarded?: boolean;
}

export async function notifyUser(
  dependencies: Dependencies,
  userId: string,
  { isForwarded = false, ...notification }: NewNotification,
): Promise<void> {
  const rows = await dependencies.db
    .insert(notifications)
    .values({ ...notification, userId, createdAt: dependencies.clock.now() })
    .returning({ id: notifications.id });
  const notificationId = getOnlyRow(rows).id;
  if (isForwarded) await enqueueJob(dependencies, FORWARD_NOTIFICATION, { notificationId });
  publishChange(dependencies, { userId }, 'notifications', notificationId);
}

export async function forwardNotification(
  dependencies: Dependencies,
  { notificationId }: { notificationId: string },
): Promise<void> {
  const [row] = await dependencies.db
    .select({ notification: notifications, user: users })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(eq(notifications.id, notificationId), isNull(notifications.readAt)));
  if (!row) return;

  const { notification, user } = row;
  if (user.phone === null || user.mutedSmsCategories.includes(notification.category)) return;
  if (await isAudienceConnected(dependencies, { userId: user.id })) return;
  await dependencies.notifier.notify({
    phone: user.phone,
    language: user.language,
    title: notification.title[user.language],
    body: notification.body[user.language],
  });
}

export async function listNotifications(
  { db }: Dependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const page = buildNewestFirstClauses(notifications.createdAt, notifications.id, cursor);
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function countUnreadNotifications(
  { db }: Dependencies,
  userId: string,
): Promise<{ unreadCount: number }> {
  const unreadNotifications = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(eq(notifications.userId, userId), isNull(notifications.readAt)))
    .limit(MAX_UNREAD_COUNT)
    .as('unread');
  return getOnlyRow(await db.select({ unreadCount: count() }).from(unreadNotifications));
}

/** Without `notificationId`, marks all of the user's notifications. */
export async function markNotificationsRead(
  dependencies: Dependencies,
  userId: string,
  notificationId?: string,
): Promise<void> {
  await dependencies.db
    .update(notifications)
    .set({ readAt: dependencies.clock.now() })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        notificationId === undefined ? undefined : eq(notifications.id, notificationId),
      ),
    );
  publishChange(dependencies, { userId }, 'notifications');
}

import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { prepareOnce } from '../../db/prepare.ts';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { LocalizedText } from '../../domain/language.ts';
import {
  buildPage,
  getPageParams,
  prepareNewestFirstClauses,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { publishChange } from '../../realtime/changes.ts';
import { isAudienceConnected } from '../../realtime/connections.ts';
import { consumeInternationalSmsLimit } from '../accounts/international-sms.ts';
import type { NotificationCategory } from '../accounts/schemas.ts';
import { users } from '../accounts/tables.ts';
import type { Notification, NotificationTarget } from './schemas.ts';
import { notifications } from './tables.ts';

/** The badge shows "99+", so counting further would only slow the request. */
const MAX_UNREAD_COUNT = 100;

export const FORWARD_NOTIFICATION = defineJob<{ notificationId: string }>(
  'forward_notification',
  5,
);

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
  await consumeInternationalSmsLimit(dependencies, user.phone, 'message');
  await dependencies.notifier.notify({
    phone: user.phone,
    language: user.language,
    title: notification.title[user.language],
    body: notification.body[user.language],
  });
}

const isOwnNotification = eq(notifications.userId, sql.placeholder('userId'));

const getPageQuery = prepareOnce((db) => {
  const page = prepareNewestFirstClauses(notifications.createdAt, notifications.id);
  return db
    .select()
    .from(notifications)
    .where(and(isOwnNotification, page.condition))
    .orderBy(...page.order)
    .limit(page.limit)
    .prepare('list_notifications');
});

export async function listNotifications(
  { db }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Notification>> {
  const rows = await getPageQuery(db).execute({ userId, ...getPageParams(query) });
  return buildPage(rows, query.limit, (row) => [row.createdAt, row.id]);
}

const getUnreadCountQuery = prepareOnce((db) => {
  const unreadNotifications = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(isOwnNotification, isNull(notifications.readAt)))
    .limit(MAX_UNREAD_COUNT)
    .as('unread');
  return db
    .select({ unreadCount: count() })
    .from(unreadNotifications)
    .prepare('count_unread_notifications');
});

export async function countUnreadNotifications(
  { db }: Dependencies,
  userId: string,
): Promise<{ unreadCount: number }> {
  return getOnlyRow(await getUnreadCountQuery(db).execute({ userId }));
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

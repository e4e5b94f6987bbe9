import { and, eq, isNull, or } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import type { LocalizedText } from '../../domain/language.ts';
import { users } from '../accounts/tables.ts';
import type { NotificationTarget } from '../notifications/schemas.ts';
import { notifyUser } from '../notifications/service.ts';
import type { OrderDetails } from './schemas.ts';
import type { OrderRow } from './tables.ts';

/** Names no candidate, because threads and notifications outlive the candidate's account. */
export function describeOrder(details: OrderDetails): LocalizedText {
  if (details.type === 'quota') {
    return { en: `${details.downloadCount} downloads`, zh: `${details.downloadCount} 次下载额度` };
  }
  const { en, zh } = details.positionTitle;
  return details.type === 'background_check'
    ? { en: `Background check: ${en}`, zh: `背景调查：${zh}` }
    : { en: `Outsourced recruiting: ${en}`, zh: `招聘外包：${zh}` };
}

interface CompanyNotification {
  title: LocalizedText;
  body: LocalizedText;
  target: NotificationTarget;
  /** Defaults to true. If false, it goes only to the inbox. */
  isForwarded?: boolean;
}

/** Notifies the company's admins, and `memberId` if they still belong to it. */
export async function notifyAdmins(
  transaction: Dependencies,
  companyId: string,
  memberId: string | null,
  { isForwarded = true, ...notification }: CompanyNotification,
): Promise<void> {
  const isMember = memberId === null ? undefined : eq(users.id, memberId);
  const recipients = await transaction.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.companyId, companyId),
        isNull(users.deletedAt),
        or(eq(users.role, 'employer_admin'), isMember),
      ),
    );
  for (const { id } of recipients) {
    await notifyUser(transaction, id, { ...notification, category: 'orders', isForwarded });
  }
}

/** Notifies the admins and the member who placed the order. */
export function notifyBuyers(
  transaction: Dependencies,
  order: OrderRow,
  title: LocalizedText,
): Promise<void> {
  return notifyAdmins(transaction, order.companyId, order.placedBy, {
    title,
    body: describeOrder(order.details),
    target: { type: 'order', id: order.id },
  });
}

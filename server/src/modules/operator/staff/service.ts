import { and, eq, isNull, sql } from 'drizzle-orm';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../../http/pagination.ts';
import { publishChange } from '../../../realtime/changes.ts';
import { parsePhone } from '../../accounts/phone.ts';
import { revokeUserSessions } from '../../accounts/sessions.ts';
import { users } from '../../accounts/tables.ts';
import { releaseExpertThreads } from '../../chat/threads.ts';
import { insertAuditEntry, recordAuditEntry } from '../audit/service.ts';
import type { StaffInput, StaffMember } from './schemas.ts';

const IS_STAFF = and(eq(users.accountType, 'staff'), isNull(users.deletedAt));

export async function listStaff(
  { db }: Dependencies,
  { cursor, limit }: PageQuery,
): Promise<Page<StaffMember>> {
  const page = buildNewestFirstClauses(users.createdAt, users.id, cursor);
  const rows = await db
    .select()
    .from(users)
    .where(and(IS_STAFF, page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Needs a transaction. `operatorId` is null for the add-operator command. */
export async function insertStaffMember(
  transaction: Pick<Dependencies, 'db' | 'clock'>,
  operatorId: string | null,
  { phone, displayName, role }: StaffInput,
): Promise<StaffMember> {
  const [member] = await transaction.db
    .insert(users)
    .values({
      phone: parsePhone(phone),
      displayName,
      role,
      accountType: 'staff',
      language: 'zh',
      createdAt: transaction.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!member) throw new ConflictError('staff_exists', 'phone already has a staff account');
  await insertAuditEntry(transaction, operatorId, {
    action: 'staff_added',
    subjectId: member.id,
    subject: displayName,
    details: { role },
  });
  return member;
}

export function addStaffMember(
  dependencies: Dependencies,
  operatorId: string,
  input: StaffInput,
): Promise<StaffMember> {
  return runInTransaction(dependencies, (transaction) => {
    publishChange(transaction, { role: 'operator' }, 'operations');
    return insertStaffMember(transaction, operatorId, input);
  });
}

/** The lock lasts until the commit, so two operators cannot remove each other at the same time. */
export async function assertNotLastOperator({ db }: Dependencies, userId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('operators'))`);
  const operators = await db
    .select({ id: users.id })
    .from(users)
    .where(and(IS_STAFF, eq(users.role, 'operator')))
    .limit(2);
  if (operators.length === 1 && operators[0]?.id === userId) {
    throw new ConflictError('last_operator', `user ${userId} is the only operator`);
  }
}

/** The name stays, for the audit log and the member's past messages. */
export function removeStaffMember(
  dependencies: Dependencies,
  operatorId: string,
  userId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await assertNotLastOperator(transaction, userId);
    const rows = await transaction.db
      .update(users)
      .set({ phone: null, deletedAt: transaction.clock.now() })
      .where(and(eq(users.id, userId), IS_STAFF))
      .returning();
    const member = getRowOrNotFound(rows, 'staff member');
    await revokeUserSessions(transaction, userId);
    await releaseExpertThreads(transaction, userId);
    await recordAuditEntry(transaction, operatorId, {
      action: 'staff_removed',
      subjectId: userId,
      subject: member.displayName ?? '',
    });
  });
}

import { and, eq, getTableColumns } from 'drizzle-orm';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../../http/errors.ts';
import { buildNewestFirstClauses, buildPage, type Page } from '../../../http/pagination.ts';
import { publishChange } from '../../../realtime/changes.ts';
import { getCompany } from '../../accounts/companies.ts';
import { companies, companySummaryColumns, users } from '../../accounts/tables.ts';
import { notifyUser } from '../../notifications/service.ts';
import { creditCodeDisputes as disputes } from '../../team/tables.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { suspendCompany } from './companies.ts';
import type { DisputeOutcome, DisputeQuery, OperatorDispute } from './schemas.ts';

const OUTCOME_MESSAGES = {
  upheld: {
    title: { en: 'Your dispute was upheld', zh: '你的申诉已通过' },
    body: {
      en: 'You can now register your company with its credit code.',
      zh: '现在可以用该统一社会信用代码注册企业。',
    },
  },
  dismissed: {
    title: { en: 'Your dispute was not upheld', zh: '你的申诉未通过' },
    body: {
      en: 'The credit code stays with the company that registered it.',
      zh: '该统一社会信用代码仍归已注册的企业使用。',
    },
  },
};

export async function listDisputes(
  { db }: Dependencies,
  { status, cursor, limit }: DisputeQuery,
): Promise<Page<OperatorDispute>> {
  const page = buildNewestFirstClauses(disputes.createdAt, disputes.id, cursor);
  const rows = await db
    .select({
      ...getTableColumns(disputes),
      company: companySummaryColumns,
      claimant: { id: users.id, displayName: users.displayName, phone: users.phone },
    })
    .from(disputes)
    .innerJoin(companies, eq(companies.id, disputes.companyId))
    .innerJoin(users, eq(users.id, disputes.userId))
    .where(and(eq(disputes.status, status), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Upholding suspends the disputed company and releases its credit code. */
export function resolveDispute(
  dependencies: Dependencies,
  operatorId: string,
  disputeId: string,
  { outcome, reason }: { outcome: DisputeOutcome; reason: string },
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock } = transaction;
    const isDispute = eq(disputes.id, disputeId);
    const rows = await db.select().from(disputes).where(isDispute).for('update');
    const { status, companyId, userId } = getRowOrNotFound(rows, 'dispute');
    if (status === outcome) return;
    if (status !== 'open')
      throw new ConflictError('dispute_resolved', `dispute has status ${status}`);

    await db.update(disputes).set({ status: outcome, resolvedAt: clock.now() }).where(isDispute);
    if (outcome === 'upheld') {
      await suspendCompany(transaction, operatorId, companyId, {
        reason,
        isCreditCodeReleased: true,
      });
    }
    await recordAuditEntry(transaction, operatorId, {
      action: `dispute_${outcome}`,
      subjectId: disputeId,
      subject: (await getCompany(transaction, companyId)).name,
      details: { note: reason },
    });
    await notifyUser(transaction, userId, {
      ...OUTCOME_MESSAGES[outcome],
      category: 'hiring',
      target: { type: 'company' },
      isForwarded: true,
    });
    publishChange(transaction, { userId }, 'company');
  });
}

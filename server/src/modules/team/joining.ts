import { and, desc, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { publishChange } from '../../realtime/changes.ts';
import { getCompany, listAdminIds } from '../accounts/companies.ts';
import { parseCreditCode } from '../accounts/credit-code.ts';
import type { User } from '../accounts/schemas.ts';
import { companies, companySummaryColumns, users } from '../accounts/tables.ts';
import { notifyUser } from '../notifications/service.ts';
import { lockCompany } from './company-lock.ts';
import { addMember } from './members.ts';
import type { DisputeInput, JoinOptions, JoinRequestInput } from './schemas.ts';
import { creditCodeDisputes, joinRequests, seats } from './tables.ts';

// Each claim reaches a company's admins or an operator.
const CODE_CLAIMS: RateLimit = { name: 'credit_code_claims', maxCount: 5, windowSec: 86_400 };
const MAX_SEAT_OFFER_COUNT = 20;

export async function getJoinOptions({ db }: Dependencies, user: User): Promise<JoinOptions> {
  const offeredSeats = await db
    .select({ id: seats.id, role: seats.role, company: companySummaryColumns })
    .from(seats)
    .innerJoin(companies, eq(companies.id, seats.companyId))
    .where(and(eq(seats.phone, user.phone ?? ''), isNull(companies.suspendedAt)))
    .orderBy(desc(seats.createdAt))
    .limit(MAX_SEAT_OFFER_COUNT);
  const [joinRequest = null] = await db
    .select({ status: joinRequests.status, company: companySummaryColumns })
    .from(joinRequests)
    .innerJoin(companies, eq(companies.id, joinRequests.companyId))
    .where(eq(joinRequests.userId, user.id));
  const [dispute = null] = await db
    .select()
    .from(creditCodeDisputes)
    .where(eq(creditCodeDisputes.userId, user.id))
    .orderBy(desc(creditCodeDisputes.createdAt))
    .limit(1);
  return { seats: offeredSeats, joinRequest, dispute };
}

async function getClaimedCompany(dependencies: Dependencies, user: User, creditCode: string) {
  if (user.companyId !== null) {
    throw new ConflictError('already_in_company', `user ${user.id} already has a company`);
  }
  await consumeRateLimit(dependencies, CODE_CLAIMS, user.id);
  const rows = await dependencies.db
    .select()
    .from(companies)
    .where(eq(companies.creditCode, creditCode));
  return getRowOrNotFound(rows, 'company');
}

/** The text names nobody, because any user can send a request and it can go by SMS. */
async function notifyJoinRequested(transaction: Dependencies, companyId: string): Promise<void> {
  for (const adminId of await listAdminIds(transaction, companyId)) {
    await notifyUser(transaction, adminId, {
      category: 'hiring',
      title: { en: 'Request to join your team', zh: '有人申请加入团队' },
      body: { en: 'Open Team to approve or decline it.', zh: '请在“团队”页面同意或拒绝。' },
      target: { type: 'team' },
      isForwarded: true,
    });
  }
}

/** Replaces the user's earlier request. Repeating a pending one changes nothing. */
export async function requestToJoin(
  dependencies: Dependencies,
  user: User,
  { creditCode, name }: JoinRequestInput,
): Promise<void> {
  const { id: companyId, suspendedAt } = await getClaimedCompany(
    dependencies,
    user,
    parseCreditCode(creditCode),
  );
  if (suspendedAt)
    throw new ConflictError('company_not_joinable', `company ${companyId} is suspended`);
  await runInTransaction(dependencies, async (transaction) => {
    const request = {
      companyId,
      name,
      status: 'pending' as const,
      createdAt: transaction.clock.now(),
    };
    const changedRows = await transaction.db
      .insert(joinRequests)
      .values({ ...request, userId: user.id })
      .onConflictDoUpdate({
        target: joinRequests.userId,
        set: request,
        setWhere: or(ne(joinRequests.companyId, companyId), ne(joinRequests.status, 'pending')),
      })
      .returning({ id: joinRequests.id });
    if (changedRows.length === 0) return;
    await notifyJoinRequested(transaction, companyId);
    publishChange(transaction, { companyId }, 'company');
  });
}

export async function cancelJoinRequest(dependencies: Dependencies, userId: string): Promise<void> {
  const [request] = await dependencies.db
    .delete(joinRequests)
    .where(eq(joinRequests.userId, userId))
    .returning();
  if (request) publishChange(dependencies, { companyId: request.companyId }, 'company');
}

function buildPendingCondition(companyId: string, requestId: string): SQL | undefined {
  return and(
    eq(joinRequests.id, requestId),
    eq(joinRequests.companyId, companyId),
    eq(joinRequests.status, 'pending'),
  );
}

export function approveJoinRequest(
  dependencies: Dependencies,
  companyId: string,
  requestId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db } = transaction;
    await lockCompany(transaction, companyId);
    const rows = await db
      .select()
      .from(joinRequests)
      .where(buildPendingCondition(companyId, requestId));
    const { userId, name } = getRowOrNotFound(rows, 'join request');
    await addMember(transaction, companyId, userId, 'recruiter');
    await db
      .update(users)
      .set({ displayName: name })
      .where(and(eq(users.id, userId), isNull(users.displayName)));
    const company = await getCompany(transaction, companyId);
    await notifyUser(transaction, userId, {
      category: 'hiring',
      title: { en: 'Your request was approved', zh: '你的加入申请已通过' },
      body: {
        en: `You are now a recruiter at ${company.name}.`,
        zh: `你已成为${company.name}的招聘专员。`,
      },
      target: { type: 'company' },
      isForwarded: true,
    });
  });
}

export async function declineJoinRequest(
  dependencies: Dependencies,
  companyId: string,
  requestId: string,
): Promise<void> {
  const rows = await dependencies.db
    .update(joinRequests)
    .set({ status: 'declined' })
    .where(buildPendingCondition(companyId, requestId))
    .returning();
  const { userId } = getRowOrNotFound(rows, 'join request');
  publishChange(dependencies, { userId }, 'company');
  publishChange(dependencies, { companyId }, 'company');
}

/** The disputed company is not told. Repeating an open dispute replaces its reason. */
export async function fileDispute(
  dependencies: Dependencies,
  user: User,
  input: DisputeInput,
): Promise<void> {
  const creditCode = parseCreditCode(input.creditCode);
  const { id: companyId } = await getClaimedCompany(dependencies, user, creditCode);
  const { reason } = input;
  await dependencies.db
    .insert(creditCodeDisputes)
    .values({ companyId, userId: user.id, creditCode, reason, createdAt: dependencies.clock.now() })
    .onConflictDoUpdate({
      target: [creditCodeDisputes.userId, creditCodeDisputes.companyId],
      targetWhere: sql`${creditCodeDisputes.status} = 'open'`,
      set: { reason },
    });
  publishChange(dependencies, { role: 'operator' }, 'operations');
}

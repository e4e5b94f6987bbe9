import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CompanyPrincipal } from '../../http/access.ts';
import { ConflictError, getRowOrNotFound } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { subscribeToCompany } from '../../realtime/connections.ts';
import { getCompany, listAdminIds } from '../accounts/companies.ts';
import { lockUser } from '../accounts/service.ts';
import { revokeUserSessions } from '../accounts/sessions.ts';
import { users } from '../accounts/tables.ts';
import { revokeIntegrationAccess } from '../integration/revocation.ts';
import { notifications } from '../notifications/tables.ts';
import { lockCompany } from './company-lock.ts';
import type { Team, TeamRole } from './schemas.ts';
import { joinRequests, seats } from './tables.ts';

/** Members and waiting seats together. It keeps the Team response bounded. */
const MAX_TEAM_SIZE = 200;
const MAX_JOIN_REQUEST_COUNT = 100;

function listJoinRequests({ db }: Dependencies, companyId: string): Promise<Team['joinRequests']> {
  const { id, name, createdAt } = joinRequests;
  return db
    .select({ id, name, createdAt, phone: users.phone })
    .from(joinRequests)
    .innerJoin(users, eq(users.id, joinRequests.userId))
    .where(
      and(
        eq(joinRequests.companyId, companyId),
        eq(joinRequests.status, 'pending'),
        isNull(users.companyId),
      ),
    )
    .orderBy(desc(createdAt))
    .limit(MAX_JOIN_REQUEST_COUNT);
}

export async function getTeam(
  dependencies: Dependencies,
  { companyId, role }: CompanyPrincipal,
): Promise<Team> {
  const { db } = dependencies;
  return {
    members: await db
      .select()
      .from(users)
      .where(and(eq(users.companyId, companyId), isNull(users.deletedAt)))
      .orderBy(users.role, users.createdAt, users.id),
    seats: await db
      .select()
      .from(seats)
      .where(eq(seats.companyId, companyId))
      .orderBy(desc(seats.createdAt)),
    joinRequests: role === 'employer_admin' ? await listJoinRequests(dependencies, companyId) : [],
  };
}

/** Call it after adding a member or a seat, in a transaction that holds the company's lock. */
export async function assertWithinTeamSize({ db }: Dependencies, companyId: string): Promise<void> {
  const memberCount = await db.$count(
    users,
    and(eq(users.companyId, companyId), isNull(users.deletedAt)),
  );
  const seatCount = await db.$count(seats, eq(seats.companyId, companyId));
  if (memberCount + seatCount <= MAX_TEAM_SIZE) return;
  throw new ConflictError('team_full', `team size exceeds ${MAX_TEAM_SIZE}`, {
    maxTeamSize: MAX_TEAM_SIZE,
  });
}

/** The transaction must hold the company's lock. */
export async function addMember(
  transaction: Dependencies,
  companyId: string,
  userId: string,
  role: TeamRole,
): Promise<void> {
  const { db } = transaction;
  const user = await lockUser(transaction, userId);
  if (user.companyId !== null) {
    throw new ConflictError('already_in_company', `user ${userId} already has a company`);
  }
  await db.update(users).set({ companyId, role }).where(eq(users.id, userId));
  await db
    .delete(seats)
    .where(and(eq(seats.companyId, companyId), eq(seats.phone, user.phone ?? '')));
  await db.delete(joinRequests).where(eq(joinRequests.userId, userId));
  await assertWithinTeamSize(transaction, companyId);
  subscribeToCompany(transaction, userId, companyId);
  publishChange(transaction, { userId }, 'account');
  publishChange(transaction, { companyId }, 'company');
}

/** Refuses, unless the company is suspended: its admin then has no way to hand over the role. */
async function replaceLastAdmin(
  transaction: Dependencies,
  companyId: string,
  userId: string,
): Promise<void> {
  const { db } = transaction;
  const { suspendedAt } = await getCompany(transaction, companyId);
  if (!suspendedAt) throw new ConflictError('last_admin', `user ${userId} is the last admin`);
  const [successor] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.companyId, companyId), ne(users.id, userId)))
    .orderBy(users.createdAt)
    .limit(1);
  if (!successor) return;
  await db.update(users).set({ role: 'employer_admin' }).where(eq(users.id, successor.id));
  publishChange(transaction, { userId: successor.id }, 'account');
}

/** Takes the company's lock, and refuses a change that would leave the company without an admin. */
async function updateMember(
  transaction: Dependencies,
  companyId: string,
  userId: string,
  changes: { role: TeamRole; companyId?: null },
): Promise<void> {
  const { db } = transaction;
  await lockCompany(transaction, companyId);
  const member = getRowOrNotFound(
    await db
      .select()
      .from(users)
      .where(and(eq(users.id, userId), eq(users.companyId, companyId))),
    'member',
  );
  const losesAdminRole = member.role === 'employer_admin' && changes.role !== 'employer_admin';
  if (losesAdminRole && (await listAdminIds(transaction, companyId)).length === 1) {
    await replaceLastAdmin(transaction, companyId, userId);
  }
  await db.update(users).set(changes).where(eq(users.id, userId));
  if (losesAdminRole) await revokeIntegrationAccess(transaction, companyId, userId);
  publishChange(transaction, { companyId }, 'company');
}

export function setMemberRole(
  dependencies: Dependencies,
  companyId: string,
  userId: string,
  role: TeamRole,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await updateMember(transaction, companyId, userId, { role });
    publishChange(transaction, { userId }, 'account');
  });
}

/** Ends the member's sessions and sockets, and empties their inbox, which names candidates. */
export function removeMember(
  dependencies: Dependencies,
  companyId: string,
  userId: string,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await updateMember(transaction, companyId, userId, { role: 'recruiter', companyId: null });
    await revokeUserSessions(transaction, userId);
    await transaction.db.delete(notifications).where(eq(notifications.userId, userId));
  });
}

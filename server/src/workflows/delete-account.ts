import { and, eq, inArray, isNull } from 'drizzle-orm';
import { runInTransaction } from '../db/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { defineJob, enqueueJob } from '../jobs/job.ts';
import type { User } from '../modules/accounts/schemas.ts';
import { lockUser } from '../modules/accounts/service.ts';
import { revokeUserSessions } from '../modules/accounts/sessions.ts';
import { companies, signInCodes, users } from '../modules/accounts/tables.ts';
import { eraseApplicationsData } from '../modules/applications/personal-data.ts';
import { eraseChatData } from '../modules/chat/personal-data.ts';
import { messages } from '../modules/chat/tables.ts';
import { eraseCoursesData } from '../modules/courses/personal-data.ts';
import { deleteStoredFiles } from '../modules/files/service.ts';
import { storedFiles } from '../modules/files/tables.ts';
import { integrations } from '../modules/integration/tables.ts';
import { interviews } from '../modules/interviews/tables.ts';
import { notifications } from '../modules/notifications/tables.ts';
import { openings } from '../modules/openings/tables.ts';
import { assertNotLastOperator } from '../modules/operator/staff/service.ts';
import { erasePointsData } from '../modules/points/personal-data.ts';
import { erasePoolData } from '../modules/pool/personal-data.ts';
import { eraseResumeData } from '../modules/resumes/personal-data.ts';
import { eraseRewardsData } from '../modules/rewards/personal-data.ts';
import { eraseServicesData } from '../modules/services/personal-data.ts';
import { lockCompany } from '../modules/team/company-lock.ts';
import { removeMember } from '../modules/team/members.ts';
import { eraseTeamData } from '../modules/team/personal-data.ts';
import { seats } from '../modules/team/tables.ts';
import { deleteInterview } from './delete-interview.ts';

export const PURGE_ACCOUNT = defineJob<{ userId: string }>('purge_account', 10);

/** Locks them all first, because completing an interview locks it before the pool profile. */
async function eraseInterviews(transaction: Dependencies, userId: string): Promise<void> {
  const rows = await transaction.db
    .select({ id: interviews.id })
    .from(interviews)
    .where(and(eq(interviews.candidateId, userId), isNull(interviews.deletedAt)))
    .orderBy(interviews.id)
    .for('no key update');
  for (const { id } of rows) await deleteInterview(transaction, userId, id);
}

/** Lesson media and delivered reports belong to the platform and its customers, so they stay. */
async function eraseAttachments(transaction: Dependencies, userId: string): Promise<void> {
  const { db } = transaction;
  const attachedIds = db
    .select({ id: messages.fileId })
    .from(messages)
    .where(eq(messages.senderId, userId));
  await deleteStoredFiles(transaction, inArray(storedFiles.id, attachedIds));
}

async function eraseNotifications({ db }: Dependencies, userId: string): Promise<void> {
  await db.delete(notifications).where(eq(notifications.userId, userId));
}

// Points and notifications come last, because cancelling a gift adds to both.
const ERASERS = [
  eraseInterviews,
  erasePoolData,
  eraseServicesData,
  eraseApplicationsData,
  eraseResumeData,
  eraseAttachments,
  eraseChatData,
  eraseTeamData,
  eraseCoursesData,
  eraseRewardsData,
  erasePointsData,
  eraseNotifications,
];

/** Idempotent. The job runs it again, for anything that a request in flight added meanwhile. */
export function purgeAccount(
  dependencies: Dependencies,
  { userId }: { userId: string },
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    for (const erase of ERASERS) await erase(transaction, userId);
  });
}

/** Nobody is left to answer candidates, and the credit code is free to be registered again. */
async function closeCompany({ db, clock }: Dependencies, companyId: string): Promise<void> {
  await db
    .update(companies)
    .set({ suspendedAt: clock.now(), creditCode: null })
    .where(eq(companies.id, companyId));
  await db.update(openings).set({ status: 'closed' }).where(eq(openings.companyId, companyId));
  await db.delete(seats).where(eq(seats.companyId, companyId));
  await db.delete(integrations).where(eq(integrations.companyId, companyId));
}

/** Refuses the last admin of a company that has other members. */
async function leaveCompany(
  transaction: Dependencies,
  companyId: string,
  userId: string,
): Promise<void> {
  await lockCompany(transaction, companyId);
  const memberCount = await transaction.db.$count(users, eq(users.companyId, companyId));
  if (memberCount === 1) await closeCompany(transaction, companyId);
  else await removeMember(transaction, companyId, userId);
}

/** The users row stays, empty, because orders, decisions and company notes refer to it. */
export function deleteAccount(
  dependencies: Dependencies,
  { id: userId, role, companyId, phone }: User,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const { db, clock, settings } = transaction;
    if (companyId !== null) await leaveCompany(transaction, companyId, userId);
    if (role === 'operator') await assertNotLastOperator(transaction, userId);
    await lockUser(transaction, userId);
    await revokeUserSessions(transaction, userId);
    await purgeAccount(transaction, { userId });

    await db.delete(signInCodes).where(eq(signInCodes.phone, phone ?? ''));
    await db
      .update(users)
      .set({ phone: null, displayName: null, companyId: null, deletedAt: clock.now() })
      .where(eq(users.id, userId));
    await enqueueJob(
      transaction,
      PURGE_ACCOUNT,
      { userId },
      { delayMs: settings.retryDelaysMs.at(-1) },
    );
  });
}

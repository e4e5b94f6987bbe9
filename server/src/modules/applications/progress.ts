import { and, eq, isNull, or } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import type { User } from '../accounts/schemas.ts';
import { users } from '../accounts/tables.ts';
import { enqueueWebhookEvent } from '../integration/webhook-events.ts';
import type { OpeningRow } from '../openings/tables.ts';
import { getCompleteScore } from '../reports/aggregation.ts';
import type { ReportRow } from '../reports/tables.ts';
import {
  applicationNotes,
  applicationRatings,
  applications,
  type ApplicationRow,
} from './tables.ts';

type ApplicationChanges = Partial<typeof applications.$inferInsert>;

async function getCandidateIdentity(
  { db }: Dependencies,
  candidateId: string,
): Promise<ApplicationChanges> {
  return getOnlyRow(
    await db
      .select({ candidateName: users.displayName, candidatePhone: users.phone })
      .from(users)
      .where(eq(users.id, candidateId)),
  );
}

/**
 * Every change to an application goes through here, which tells the clients and the webhook.
 * Setting `candidateId` also reveals that candidate's name and phone number to the company.
 */
export async function updateApplication(
  transaction: Dependencies,
  applicationId: string,
  changes: ApplicationChanges,
): Promise<ApplicationRow> {
  const identity = changes.candidateId
    ? await getCandidateIdentity(transaction, changes.candidateId)
    : {};
  const application = getOnlyRow(
    await transaction.db
      .update(applications)
      .set({ ...changes, ...identity, updatedAt: transaction.clock.now() })
      .where(eq(applications.id, applicationId))
      .returning(),
  );
  const { companyId, candidateId, openingId, externalId, progress, decision } = application;
  publishChange(transaction, { companyId }, 'applications', applicationId);
  if (candidateId)
    publishChange(transaction, { userId: candidateId }, 'applications', applicationId);
  await enqueueWebhookEvent(transaction, companyId, 'application.updated', {
    applicationId,
    openingId,
    externalId,
    progress,
    decision,
  });
  return application;
}

/** Finds the candidate's application, or the invitation that waits for their phone number. */
export async function findCandidateApplication(
  { db }: Dependencies,
  openingId: string,
  candidate: Pick<User, 'id' | 'phone'>,
): Promise<ApplicationRow | undefined> {
  const isInvitation = and(
    eq(applications.invitedPhone, candidate.phone ?? ''),
    isNull(applications.candidateId),
  );
  const rows = await db
    .select()
    .from(applications)
    .where(
      and(
        eq(applications.openingId, openingId),
        or(eq(applications.candidateId, candidate.id), isInvitation),
      ),
    );
  return rows.find(({ candidateId }) => candidateId !== null) ?? rows[0];
}

/** Joining by code or link counts as an invitation. */
export async function createApplication(
  { db, clock }: Dependencies,
  { id: openingId, companyId }: OpeningRow,
  candidateId: string,
): Promise<ApplicationRow> {
  const now = clock.now();
  return getOnlyRow(
    await db
      .insert(applications)
      .values({
        openingId,
        companyId,
        candidateId,
        progress: 'invited',
        createdAt: now,
        updatedAt: now,
      })
      .returning(),
  );
}

async function getInterviewApplication(
  { db }: Dependencies,
  interviewId: string,
): Promise<ApplicationRow> {
  return getOnlyRow(
    await db.select().from(applications).where(eq(applications.interviewId, interviewId)),
  );
}

export async function completeApplication(
  transaction: Dependencies,
  report: ReportRow,
): Promise<void> {
  const { id, companyId, openingId, externalId } = await getInterviewApplication(
    transaction,
    report.interviewId,
  );
  await updateApplication(transaction, id, {
    progress: 'completed',
    completedAt: report.createdAt,
    reportId: report.id,
    score: report.overall,
    isScorePartial: getCompleteScore(report) === null,
  });
  await enqueueWebhookEvent(transaction, companyId, 'report.ready', {
    applicationId: id,
    openingId,
    externalId,
    reportId: report.id,
  });
}

/** Leaves an anonymous row that keeps only the stages it reached. */
export async function anonymizeApplication(
  transaction: Dependencies,
  applicationId: string,
): Promise<void> {
  await updateApplication(transaction, applicationId, {
    progress: 'withdrawn',
    invitedName: null,
    invitedPhone: null,
    candidateName: null,
    candidatePhone: null,
    reportId: null,
    score: null,
    isScorePartial: false,
    humanRating: null,
    reviewRequestedAt: null,
    reviewReason: null,
    reviewedAt: null,
  });
  const { db } = transaction;
  await db.delete(applicationNotes).where(eq(applicationNotes.applicationId, applicationId));
  await db.delete(applicationRatings).where(eq(applicationRatings.applicationId, applicationId));
}

export async function withdrawApplication(
  transaction: Dependencies,
  interviewId: string,
): Promise<void> {
  const { id } = await getInterviewApplication(transaction, interviewId);
  await anonymizeApplication(transaction, id);
}

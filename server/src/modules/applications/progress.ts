import { and, eq, isNull, or } from 'drizzle-orm';
import { getOnlyRow } from '../../db/rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/changes.ts';
import type { User } from '../accounts/schemas.ts';
import { enqueueWebhookEvent } from '../integration/webhook-events.ts';
import type { OpeningRow } from '../openings/tables.ts';
import type { ReportRow } from '../reports/tables.ts';
import { applications, type ApplicationRow } from './tables.ts';

/** Every change to an application goes through here, which tells the clients and the webhook. */
export async function updateApplication(
  transaction: Dependencies,
  applicationId: string,
  changes: Partial<ApplicationRow>,
): Promise<ApplicationRow> {
  const application = getOnlyRow(
    await transaction.db
      .update(applications)
      .set({ ...changes, updatedAt: transaction.clock.now() })
      .where(eq(applications.id, applicationId))
      .returning(),
  );
  const { companyId, candidateId, openingId, externalId, progress, decision } = application;
  publishChange(transaction, { companyId }, 'applications', applicationId);
  if (candidateId) publishChange(transaction, { userId: candidateId }, 'applications', applicationId);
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
  const [application] = await db
    .select()
    .from(applications)
    .where(
      and(
        eq(applications.openingId, openingId),
        or(eq(applications.candidateId, candidate.id), isInvitation),
      ),
    )
    .orderBy(applications.candidateId);
  return application;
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
      .values({ openingId, companyId, candidateId, progress: 'invited', createdAt: now, updatedAt: now })
      .returning(),
  );
}

async function getInterviewApplication(
  { db }: Dependencies,
  interviewId: string,
): Promise<ApplicationRow> {
  return getOnlyRow(await db.select().from(applications).where(eq(applications.interviewId, interviewId)));
}

export async function completeApplication(transaction: Dependencies, report: ReportRow): Promise<void> {
  const { id, companyId, openingId, externalId } = await getInterviewApplication(
    transaction,
    report.interviewId,
  );
  await updateApplication(transaction, id, {
    progress: 'completed',
    completedAt: report.createdAt,
    reportId: report.id,
  });
  await enqueueWebhookEvent(transaction, companyId, 'report.ready', {
    applicationId: id,
    openingId,
    externalId,
    reportId: report.id,
  });
}

export async function withdrawApplication(transaction: Dependencies, interviewId: string): Promise<void> {
  const { id } = await getInterviewApplication(transaction, interviewId);
  await updateApplication(transaction, id, { progress: 'withdrawn', reportId: null });
}

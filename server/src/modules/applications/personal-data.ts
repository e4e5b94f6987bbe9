import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { companies, users } from '../accounts/tables.ts';
import { openings } from '../openings/tables.ts';
import { listAllOwnApplications } from './own-applications.ts';
import { anonymizeApplication } from './progress.ts';
import { applicationNotes, applicationRatings, applications } from './tables.ts';

/** The invitations that wait for a candidate's number. An employer account has none. */
function listWaitingInvitations({ db }: Dependencies, userId: string): Promise<object[]> {
  return db
    .select({
      companyName: companies.name,
      openingTitle: openings.title,
      invitedName: applications.invitedName,
      invitedAt: applications.createdAt,
    })
    .from(applications)
    .innerJoin(users, eq(users.phone, applications.invitedPhone))
    .innerJoin(openings, eq(openings.id, applications.openingId))
    .innerJoin(companies, eq(companies.id, applications.companyId))
    .where(
      and(
        eq(users.id, userId),
        eq(users.accountType, 'candidate'),
        isNull(applications.candidateId),
      ),
    )
    .orderBy(applications.createdAt);
}

/** Notes and ratings go to their author, without the candidate's name, and never to the candidate. */
export async function exportApplicationsData(
  dependencies: Dependencies,
  userId: string,
): Promise<object> {
  const { db } = dependencies;
  return {
    applications: await listAllOwnApplications(dependencies, userId),
    invitations: await listWaitingInvitations(dependencies, userId),
    notes: await db
      .select({
        applicationId: applicationNotes.applicationId,
        text: applicationNotes.text,
        createdAt: applicationNotes.createdAt,
      })
      .from(applicationNotes)
      .where(eq(applicationNotes.authorId, userId))
      .orderBy(applicationNotes.createdAt),
    ratings: await db
      .select({
        applicationId: applicationRatings.applicationId,
        rating: applicationRatings.rating,
      })
      .from(applicationRatings)
      .where(eq(applicationRatings.reviewerId, userId)),
  };
}

/** Withdraws the candidate's applications, and the invitations that wait for their number. */
export async function eraseApplicationsData(
  transaction: Dependencies,
  userId: string,
): Promise<void> {
  const { db } = transaction;
  const [candidate] = await db
    .select({ phone: users.phone })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.accountType, 'candidate')));
  if (!candidate) return;

  const isInvitation = and(
    eq(applications.invitedPhone, candidate.phone ?? ''),
    isNull(applications.candidateId),
  );
  const rows = await db
    .select({ id: applications.id })
    .from(applications)
    .where(
      and(
        or(eq(applications.candidateId, userId), isInvitation),
        ne(applications.progress, 'withdrawn'),
      ),
    )
    .orderBy(applications.id);
  for (const { id } of rows) await anonymizeApplication(transaction, id);
}

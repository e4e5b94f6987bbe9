import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { users } from '../accounts/tables.ts';
import { listAllOwnApplications } from './own-applications.ts';
import { anonymizeApplication } from './progress.ts';
import { applications } from './tables.ts';

/** Team notes and ratings are the company's records, so they are not exported. */
export async function exportApplicationsData(
  dependencies: Dependencies,
  userId: string,
): Promise<object> {
  return { applications: await listAllOwnApplications(dependencies, userId) };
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

import { and, eq, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError, getRowOrNotFound } from '../../http/errors.ts';
import { applications, type ApplicationRow } from './tables.ts';

/** A member of the company that owns the application. */
export interface Reviewer {
  id: string;
  companyId: string;
}

export function isCompanyApplication(companyId: string, applicationId: string): SQL | undefined {
  return and(eq(applications.id, applicationId), eq(applications.companyId, companyId));
}

export async function getCompanyApplication(
  { db }: Dependencies,
  companyId: string,
  applicationId: string,
): Promise<ApplicationRow> {
  const rows = await db
    .select()
    .from(applications)
    .where(isCompanyApplication(companyId, applicationId));
  return getRowOrNotFound(rows, 'application');
}

export function assertCompleted({ id, progress }: ApplicationRow): void {
  if (progress === 'completed') return;
  throw new ConflictError(
    'application_not_reviewable',
    `application ${id} has progress ${progress}, expected completed`,
  );
}

/** The lock keeps a withdrawal from running between the check and the caller's write. */
export async function lockCompletedApplication(
  { db }: Dependencies,
  condition: SQL | undefined,
): Promise<ApplicationRow> {
  const rows = await db.select().from(applications).where(condition).for('no key update');
  const application = getRowOrNotFound(rows, 'application');
  assertCompleted(application);
  return application;
}

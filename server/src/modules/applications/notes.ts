import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ForbiddenError } from '../../http/errors.ts';
import {
  buildNewestFirstClauses,
  buildPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { publishChange } from '../../realtime/changes.ts';
import { users } from '../accounts/tables.ts';
import {
  getCompanyApplication,
  isCompanyApplication,
  lockCompletedApplication,
  type Reviewer,
} from './access.ts';
import type { Note, NoteRequest } from './schemas.ts';
import { applicationNotes } from './tables.ts';

export async function listNotes(
  dependencies: Dependencies,
  viewer: Reviewer,
  applicationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Note>> {
  await getCompanyApplication(dependencies, viewer.companyId, applicationId);
  const page = buildNewestFirstClauses(applicationNotes.createdAt, applicationNotes.id, cursor);
  const rows = await dependencies.db
    .select({
      id: applicationNotes.id,
      author: { id: users.id, displayName: users.displayName },
      text: applicationNotes.text,
      createdAt: applicationNotes.createdAt,
    })
    .from(applicationNotes)
    .innerJoin(users, eq(users.id, applicationNotes.authorId))
    .where(and(eq(applicationNotes.applicationId, applicationId), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  const notes = rows.map((row) => ({ ...row, isOwn: row.author.id === viewer.id }));
  return buildPage(notes, limit, (note) => [note.createdAt, note.id]);
}

export function addNote(
  dependencies: Dependencies,
  { id: authorId, companyId }: Reviewer,
  applicationId: string,
  note: NoteRequest,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockCompletedApplication(transaction, isCompanyApplication(companyId, applicationId));
    await transaction.db
      .insert(applicationNotes)
      .values({ ...note, applicationId, authorId, createdAt: transaction.clock.now() })
      .onConflictDoNothing();
    publishChange(transaction, { companyId }, 'applications', applicationId);
  });
}

export async function deleteNote(
  dependencies: Dependencies,
  { id: userId, companyId }: Reviewer,
  { applicationId, noteId }: { applicationId: string; noteId: string },
): Promise<void> {
  const { db } = dependencies;
  await getCompanyApplication(dependencies, companyId, applicationId);
  const isNote = and(
    eq(applicationNotes.id, noteId),
    eq(applicationNotes.applicationId, applicationId),
  );
  const [note] = await db.select().from(applicationNotes).where(isNote);
  if (!note) return;
  if (note.authorId !== userId) {
    throw new ForbiddenError('forbidden', `user ${userId} is not the author of note ${noteId}`);
  }
  await db.delete(applicationNotes).where(isNote);
  publishChange(dependencies, { companyId }, 'applications', applicationId);
}

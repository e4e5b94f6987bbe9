import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies.ts';
import type { LocalizedText } from '../../../domain/language.ts';
import { buildNewestFirstClauses, buildPage, type Page } from '../../../http/pagination.ts';
import { publishChange } from '../../../realtime/changes.ts';
import { users } from '../../accounts/tables.ts';
import { auditEntries } from '../tables.ts';
import type { AuditAction, AuditDetails, AuditEntry, AuditQuery } from './schemas.ts';

export interface NewAuditEntry {
  action: AuditAction;
  subjectId?: string;
  /** A string stands for both languages. */
  subject: LocalizedText | string;
  details?: AuditDetails;
}

/** For a server command, which has no sockets to notify. Routes call `recordAuditEntry`. */
export async function insertAuditEntry(
  { db, clock }: Pick<Dependencies, 'db' | 'clock'>,
  operatorId: string | null,
  { subject, details = {}, ...entry }: NewAuditEntry,
): Promise<void> {
  await db.insert(auditEntries).values({
    ...entry,
    operatorId,
    subject: typeof subject === 'string' ? { en: subject, zh: subject } : subject,
    details,
    createdAt: clock.now(),
  });
}

/** Call it in the transaction of every operator write. It also refreshes open operator pages. */
export async function recordAuditEntry(
  transaction: Dependencies,
  operatorId: string,
  entry: NewAuditEntry,
): Promise<void> {
  await insertAuditEntry(transaction, operatorId, entry);
  publishChange(transaction, { role: 'operator' }, 'operations');
}

export async function listAuditEntries(
  { db }: Dependencies,
  { action, cursor, limit }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const page = buildNewestFirstClauses(auditEntries.createdAt, auditEntries.id, cursor);
  const rows = await db
    .select({
      ...getTableColumns(auditEntries),
      operator: { id: users.id, displayName: users.displayName },
    })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.operatorId))
    .where(and(action && eq(auditEntries.action, action), page.condition))
    .orderBy(...page.order)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

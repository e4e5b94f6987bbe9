import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import type { LocalizedText } from '../../domain/language.ts';
import { users } from '../accounts/tables.ts';
import type { AuditAction, AuditDetails } from './audit/schemas.ts';

/** Append-only: nothing updates or deletes an entry. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: idColumn(),
    /** Null for a server command. */
    operatorId: uuid().references(() => users.id),
    action: text().$type<AuditAction>().notNull(),
    subjectId: text(),
    /** The subject's name at the time of the action. */
    subject: jsonb().$type<LocalizedText>().notNull(),
    details: jsonb().$type<AuditDetails>().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.action, table.createdAt, table.id),
  ],
);

import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { companies, users } from '../accounts/tables.ts';
import { interviews } from '../interviews/tables.ts';
import { openings } from '../openings/tables.ts';
import { reports } from '../reports/tables.ts';

export const applications = pgTable(
  'applications',
  {
    id: idColumn(),
    openingId: uuid()
      .notNull()
      .references(() => openings.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Null until the candidate joins: an invitation reveals nothing about a number's owner. */
    candidateId: uuid().references(() => users.id),
    /** What the employer entered in the invitation. */
    invitedPhone: text(),
    invitedName: text(),
    externalId: text(),
    interviewId: uuid().references(() => interviews.id),
    reportId: uuid().references(() => reports.id, { onDelete: 'set null' }),

    progress: text().$type<'invited' | 'started' | 'completed' | 'withdrawn'>().notNull(),
    decision: text().$type<'shortlisted' | 'rejected'>(),
    decidedBy: uuid().references(() => users.id),
    decidedAt: timestampColumn(),
    /** Increases with each decision, so that a stale one is refused. */
    decisionVersion: integer().notNull().default(0),

    createdAt: createdAtColumn(),
    startedAt: timestampColumn(),
    completedAt: timestampColumn(),
    remindedAt: timestampColumn(),
    reviewRequestedAt: timestampColumn(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [
    unique('applications_candidate_unique').on(table.candidateId, table.openingId),
    unique('applications_phone_unique').on(table.invitedPhone, table.openingId),
    index().on(table.interviewId),
    index().on(table.reportId),
    index().on(table.openingId, table.createdAt, table.id),
  ],
);

export type ApplicationRow = typeof applications.$inferSelect;

import { boolean, index, jsonb, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import { companies, users } from '../accounts/tables.ts';
import { reports } from '../reports/tables.ts';

export const poolProfiles = pgTable(
  'pool_profiles',
  {
    candidateId: uuid()
      .primaryKey()
      .references(() => users.id),
    optedIn: boolean().notNull().default(false),
    pinnedReportId: uuid().references(() => reports.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.pinnedReportId)],
);

export const downloads = pgTable(
  'downloads',
  {
    id: idColumn(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    candidateId: uuid()
      .notNull()
      .references(() => users.id),
    reportId: uuid().references(() => reports.id, { onDelete: 'set null' }),
    snapshot: jsonb().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('downloads_company_candidate_unique').on(table.companyId, table.candidateId),
    index().on(table.reportId),
  ],
);

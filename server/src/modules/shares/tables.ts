import { index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import { companies } from '../accounts/tables.ts';
import { reports } from '../reports/tables.ts';

export const reportShares = pgTable(
  'report_shares',
  {
    id: idColumn(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('report_shares_report_company_unique').on(table.reportId, table.companyId),
    index().on(table.companyId, table.createdAt, table.id),
  ],
);

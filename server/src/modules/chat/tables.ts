import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import { users } from '../accounts/tables.ts';
import { reports } from '../reports/tables.ts';

export const threads = pgTable('threads', {
  id: idColumn(),
  type: text().$type<'expert' | 'coaching' | 'order'>().notNull(),
  /** The expert who has claimed the thread. */
  expertId: uuid().references(() => users.id),
  createdAt: createdAtColumn(),
});

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    reportId: uuid().references(() => reports.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.reportId)],
);

import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import { users } from '../accounts/tables.ts';

/** Attachments, delivered reports and lesson media. `id` is the asset id in the VideoStore. */
export const storedFiles = pgTable(
  'stored_files',
  {
    id: idColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.ownerId)],
);

export type StoredFile = typeof storedFiles.$inferSelect;

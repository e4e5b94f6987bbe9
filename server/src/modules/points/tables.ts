import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { users } from '../accounts/tables.ts';
import type { PointsReason } from './schemas.ts';

export const pointsBalances = pgTable(
  'points_balances',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    balance: integer().notNull(),
    lastCheckInAt: timestampColumn(),
  },
  (table) => [check('balance_not_negative', sql`${table.balance} >= 0`)],
);

export const pointsEntries = pgTable(
  'points_entries',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    delta: integer().notNull(),
    reason: text().$type<PointsReason>().notNull(),
    /** What the entry is for: an interview, course or redemption id, or a day. */
    sourceKey: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('points_entries_source_unique').on(table.userId, table.reason, table.sourceKey),
    index().on(table.userId, table.createdAt, table.id),
  ],
);

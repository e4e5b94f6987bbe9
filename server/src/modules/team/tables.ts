import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import { companies, users } from '../accounts/tables.ts';
import type { DisputeStatus, JoinRequestStatus, TeamRole } from './schemas.ts';

const companyIdColumn = () =>
  uuid()
    .notNull()
    .references(() => companies.id);
const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** A seat that waits for its phone number. Accepting it deletes the row. */
export const seats = pgTable(
  'seats',
  {
    id: idColumn(),
    companyId: companyIdColumn(),
    phone: text().notNull(),
    role: text().$type<TeamRole>().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique('seats_phone_unique').on(table.phone, table.companyId),
    index().on(table.companyId),
  ],
);

/** A user has at most one. Joining a company deletes it. */
export const joinRequests = pgTable(
  'join_requests',
  {
    id: idColumn(),
    companyId: companyIdColumn(),
    userId: userIdColumn().unique('join_requests_user_unique'),
    /** Company Setup comes before Profile, so the user has no display name yet. */
    name: text().notNull(),
    status: text().$type<JoinRequestStatus>().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.companyId, table.status, table.createdAt)],
);

/** A claim by `userId` that `companyId` registered a credit code which is not its own. */
export const creditCodeDisputes = pgTable(
  'credit_code_disputes',
  {
    id: idColumn(),
    companyId: companyIdColumn(),
    userId: userIdColumn(),
    /** A copy, because releasing the code clears it on the company. */
    creditCode: text().notNull(),
    reason: text().notNull(),
    status: text().$type<DisputeStatus>().notNull().default('open'),
    createdAt: createdAtColumn(),
    resolvedAt: timestampColumn(),
  },
  (table) => [
    uniqueIndex('credit_code_disputes_open_unique')
      .on(table.userId, table.companyId)
      .where(sql`${table.status} = 'open'`),
    index().on(table.userId, table.createdAt),
    index().on(table.status, table.createdAt, table.id),
  ],
);

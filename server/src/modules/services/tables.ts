import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, timestampColumn } from '../../db/columns.ts';
import { companies, users } from '../accounts/tables.ts';
import { positions } from '../catalog/tables.ts';
import type { CheckType } from '../orders/schemas.ts';
import type { ConsentAnswer } from './schemas.ts';

/** Every change to a request's consents, or to which orders use them, locks this row first. */
export const consentRequests = pgTable(
  'consent_requests',
  {
    /** Chosen by the client, so that a repeated request asks the candidate once. */
    id: uuid().primaryKey(),
    /** Reserved for the order, which does not exist yet. */
    orderId: uuid().notNull().defaultRandom().unique('consent_requests_order_id_unique'),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    requestedBy: uuid()
      .notNull()
      .references(() => users.id),
    candidateId: uuid()
      .notNull()
      .references(() => users.id),
    /** The name that the company knows. Null once the account is deleted. */
    candidateName: text(),
    positionId: uuid()
      .notNull()
      .references(() => positions.id),
    checkTypes: text().array().$type<CheckType[]>().notNull(),
    answer: text().$type<ConsentAnswer>(),
    answeredAt: timestampColumn(),
    expiresAt: timestampColumn().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.candidateId, table.createdAt, table.id),
  ],
);

export type ConsentRequestRow = typeof consentRequests.$inferSelect;

/** One row per order. Its request holds the candidate, the company and the check types. */
export const consents = pgTable(
  'background_check_consents',
  {
    orderId: uuid().primaryKey(),
    requestId: uuid()
      .notNull()
      .references(() => consentRequests.id),
    grantedAt: timestampColumn().notNull(),
    revokedAt: timestampColumn(),
  },
  (table) => [index().on(table.requestId)],
);

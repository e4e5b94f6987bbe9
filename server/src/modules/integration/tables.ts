import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import { companies, users } from '../accounts/tables.ts';
import type { WebhookAttempt, WebhookDelivery, WebhookEventType } from './schemas.ts';

export const integrations = pgTable('integrations', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  clientId: text().unique('integrations_client_id_unique'),
  /** Null until the credential is created, and after its secret is revoked. */
  secretHash: text(),
  webhookUrl: text(),
  /** Encrypted, not hashed, because each delivery is signed with it. */
  encryptedWebhookSecret: text(),
  // The admin who last set each value. Null for a value from a release that did not record it.
  secretAuthorId: uuid().references(() => users.id),
  webhookUrlAuthorId: uuid().references(() => users.id),
  webhookSecretAuthorId: uuid().references(() => users.id),
});

export const webhookDeliveries = pgTable(
  'webhook_deliveries',
  {
    id: idColumn(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    type: text().$type<WebhookEventType>().notNull(),
    data: jsonb().$type<Record<string, unknown>>().notNull(),
    status: text().$type<WebhookDelivery['status']>().notNull().default('pending'),
    attempts: jsonb().$type<WebhookAttempt[]>().notNull().default([]),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.companyId, table.createdAt, table.id), index().on(table.createdAt)],
);

import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import { companies } from '../accounts/tables.ts';
import type { WebhookAttempt, WebhookDelivery, WebhookEventType } from './schemas.ts';

export const integrations = pgTable('integrations', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  clientId: text().unique('integrations_client_id_unique'),
  secretHash: text(),
  webhookUrl: text(),
  /** Encrypted, not hashed, because each delivery is signed with it. */
  encryptedWebhookSecret: text(),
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

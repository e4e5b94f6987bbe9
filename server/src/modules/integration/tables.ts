import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import { companies } from '../accounts/tables.ts';

export type WebhookEventType = 'report.ready' | 'application.updated' | 'order.updated' | 'test';

export const integrations = pgTable('integrations', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  clientId: text().notNull().unique('integrations_client_id_unique'),
  secretHash: text().notNull(),
  webhookUrl: text(),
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
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.companyId, table.createdAt, table.id)],
);

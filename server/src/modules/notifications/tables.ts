import { isNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn, timestampColumn } from '../../db/columns.ts';
import type { LocalizedText } from '../../domain/language.ts';
import type { NotificationCategory } from '../accounts/schemas.ts';
import { users } from '../accounts/tables.ts';
import type { NotificationTarget } from './schemas.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    category: text().$type<NotificationCategory>().notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    readAt: timestampColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index').on(table.userId).where(isNull(table.readAt)),
  ],
);

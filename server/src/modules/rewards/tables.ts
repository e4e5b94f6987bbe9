import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from '../../db/columns.ts';
import type { LocalizedText } from '../../domain/language.ts';
import { users } from '../accounts/tables.ts';
import { threads } from '../chat/tables.ts';
import type {
  DeliveryAddress,
  RedemptionStatus,
  RewardAudience,
  RewardIcon,
  RewardKind,
} from './schemas.ts';

export const rewards = pgTable(
  'rewards',
  {
    id: idColumn(),
    kind: text().$type<RewardKind>().notNull(),
    audience: text().$type<RewardAudience>().notNull(),
    icon: text().$type<RewardIcon>().notNull(),
    name: jsonb().$type<LocalizedText>().notNull(),
    description: jsonb().$type<LocalizedText>().notNull(),
    cost: integer().notNull(),
    stock: integer().notNull(),
    isListed: boolean().notNull().default(true),
  },
  (table) => [
    check('stock_not_negative', sql`${table.stock} >= 0`),
    check('cost_positive', sql`${table.cost} > 0`),
    index().on(table.cost, table.id),
  ],
);

export const redemptions = pgTable(
  'redemptions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    rewardId: uuid()
      .notNull()
      .references(() => rewards.id),
    cost: integer().notNull(),
    status: text().$type<RedemptionStatus>().notNull(),
    threadId: uuid().references(() => threads.id, { onDelete: 'set null' }),
    deliveryAddress: jsonb().$type<DeliveryAddress>(),
    note: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.threadId),
  ],
);

import {
  bigint,
  bigserial,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  varchar,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, idColumn } from './columns.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Jobs that failed on every retry. An operator can run one again. */
export const failedJobs = pgTable(
  'failed_jobs',
  {
    id: idColumn(),
    name: text().notNull(),
    payload: jsonb().notNull(),
    error: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.createdAt, table.id)],
);

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** @socket.io/postgres-adapter defines this table. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});

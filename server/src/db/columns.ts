import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  timestamp,
  uuid,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

type TimestampColumn = PgTimestampBuilderInitial<''>;

export function idColumn(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision, so that a value survives a round trip through a Date or a cursor. */
export function timestampColumn(): TimestampColumn {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function createdAtColumn(): HasDefault<NotNull<TimestampColumn>> {
  return timestampColumn().notNull().defaultNow();
}

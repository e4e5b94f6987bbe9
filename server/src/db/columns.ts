import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a value survives a round trip through a Date or a cursor. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const createdAtColumn = () => timestampColumn().notNull().defaultNow();

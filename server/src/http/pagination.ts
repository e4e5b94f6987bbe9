import { desc, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { BadRequestError } from './errors.ts';
import { parseInput } from './validation.ts';

export const PageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string,
): z.output<Schema> {
  let sortKey: unknown;
  try {
    sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw new BadRequestError('invalid_request', 'query.cursor is malformed');
  }
  return parseInput(schema, sortKey, 'query.cursor');
}

/** `rows` comes from a query with LIMIT `limit` + 1; the extra row shows that a next page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null };
}

export const CursorTime = z.iso.datetime().refine((time) => new Date(time).getTime() >= 0);
export const TimeCursor = z.tuple([CursorTime, z.uuid()]);

/** The WHERE and ORDER BY parts of a newest-first page. Its sort key is `[time, id]`. */
export function buildNewestFirstClauses(
  timeColumn: PgColumn,
  idColumn: PgColumn,
  cursor: string | undefined,
): { condition: SQL | undefined; order: SQL[] } {
  const order = [desc(timeColumn), desc(idColumn)];
  if (cursor === undefined) return { condition: undefined, order };
  const [time, id] = decodeCursor(TimeCursor, cursor);
  return { condition: sql`(${timeColumn}, ${idColumn}) < (${time}, ${id})`, order };
}

/** The clauses of a newest-first page in a prepared query. `getPageParams` gives their values. */
export function prepareNewestFirstClauses(
  timeColumn: PgColumn,
  idColumn: PgColumn,
): { condition: SQL; order: SQL[]; limit: Placeholder } {
  const [time, id] = [sql.placeholder('cursorTime'), sql.placeholder('cursorId')];
  return {
    condition: sql`(${timeColumn}, ${idColumn}) < (${time}, ${id})`,
    order: [desc(timeColumn), desc(idColumn)],
    limit: sql.placeholder('rowLimit'),
  };
}

/** A sort key that is newer than every row's. */
const FIRST_PAGE_SORT_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'];

export function getPageParams({ cursor, limit }: PageQuery): Record<string, unknown> {
  const [cursorTime, cursorId] =
    cursor === undefined ? FIRST_PAGE_SORT_KEY : decodeCursor(TimeCursor, cursor);
  return { cursorTime, cursorId, rowLimit: limit + 1 };
}

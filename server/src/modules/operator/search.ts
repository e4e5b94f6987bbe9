import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { PageQuery } from '../../http/pagination.ts';

export const SearchQuery = PageQuery.extend({ search: z.string().trim().max(100).default('') });

/** Selects both languages of a `LocalizedText` column. */
export function joinLanguages(column: PgColumn): SQL {
  return sql`concat_ws(' ', ${column} ->> 'en', ${column} ->> 'zh')`;
}

/** Each word of `search` must occur in one of `sources`, in any case. */
export function buildWordCondition(
  search: string,
  ...sources: (SQL | PgColumn)[]
): SQL | undefined {
  const text = sql`lower(concat_ws(' ', ${sql.join(sources, sql`, `)}))`;
  const words = search.match(/\S+/g) ?? [];
  return and(...words.map((word) => sql`strpos(${text}, lower(${word})) > 0`));
}

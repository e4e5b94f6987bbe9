import { and, ilike, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * Every pair of adjacent characters in `text`, in lower case. A GIN index on this expression serves
 * `buildSubstringCondition`. A trigram index would not serve Chinese words of two characters.
 */
export function buildCharacterPairs(text: SQLWrapper): SQL {
  const splitFrom = (start: SQL): SQL =>
    sql`string_to_array(regexp_replace(substr(lower(${text}), ${start}), '..', '\\&' || chr(1), 'g'), chr(1))`;
  return sql`(${splitFrom(sql`1`)} || ${splitFrom(sql`2`)})`;
}

/** Matches if `text` contains `search`, in any letter case. */
export function buildSubstringCondition(text: SQLWrapper, search: string): SQL | undefined {
  const pairs = search.match(/../gsu)?.join('\u0001');
  return and(
    ilike(sql`${text}`, `%${search.replace(/[\\%_]/g, '\\$&')}%`),
    pairs
      ? sql`${buildCharacterPairs(text)} @> string_to_array(lower(${pairs}), chr(1))`
      : undefined,
  );
}

import { sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { questions } from './tables.ts';

/**
 * `list_search_keys` gives the first three characters of each English word or number, and each
 * character outside ASCII. An index of every substring would double the time of an import.
 */
const QUESTION_KEYS = sql`(
  list_search_keys((${questions.text} ->> 'en') || ' ' || (${questions.text} ->> 'zh')) collate "C"
)`;

/** Matches the questions that have every key of `search`. The caller checks the whole words. */
export function buildSearchKeysCondition(search: string): SQL {
  return sql`${QUESTION_KEYS} @> list_search_keys(${search})`;
}

/**
 * In a migration, this index would nearly double the time of the first start, which loads the
 * catalog. Until it exists, a search gives the same results by scanning.
 */
export async function createQuestionSearchIndex({ db }: Dependencies): Promise<void> {
  // CREATE INDEX IF NOT EXISTS would first wait for a table lock, behind any running import.
  const isIndex = sql`indexname = 'questions_search_index'`;
  if ((await db.$count(sql`pg_indexes`, isIndex)) > 0) return;

  await db.transaction(async (transaction) => {
    await transaction.execute(
      sql`create index questions_search_index on ${questions} using gin (${QUESTION_KEYS})`,
    );
    await transaction.execute(sql`analyze ${questions}`);
  });
}

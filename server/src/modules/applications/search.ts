import { sql, type SQL } from 'drizzle-orm';
import { applications } from './tables.ts';

const PHONE_PATTERN = /^[\d\s()+-]+$/;

/** Splits `search` the way that the `searchTerms` column splits names and phone numbers. */
export function parseSearchTerms(search: string): string[] {
  const text = search.normalize('NFKC').toLowerCase();
  const words = PHONE_PATTERN.test(text)
    ? [text.replace(/\D/g, '')]
    : text.replace(/[\u3400-\u9fff]/g, ' $& ').split(/[\s·.,-]+/);
  return words.filter((word) => word !== '');
}

/** Each term must begin a word of the name, or a form of the phone number. */
export function buildSearchCondition(search: string): SQL | undefined {
  const terms = parseSearchTerms(search);
  if (terms.length === 0) return undefined;
  const query = terms.map((term) => `'${term.replace(/['\\]/g, '\\$&')}':*`).join(' & ');
  return sql`${applications.searchTerms} @@ ${query}::tsquery`;
}

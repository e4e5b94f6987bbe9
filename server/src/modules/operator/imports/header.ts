import type { LocalizedText } from '../../../domain/language.ts';
import { BadRequestError } from '../../../http/errors.ts';
import type { TableRow } from '../../../imports/table-row.ts';
import { normalizeName } from './names.ts';

/** The header can follow this many title and note rows. */
export const MAX_LEADING_ROW_COUNT = 20;

export interface Column {
  header: LocalizedText;
  /** Another header that names the column. Templates do not use it. */
  alias?: string;
  /** The file must have the column. */
  isRequired?: boolean;
}

export interface Header<Key extends string> {
  cells: string[];
  /** The column of each cell, if the format has it. */
  keys: (Key | undefined)[];
}

function isHeaderOf({ header, alias }: Column, cell: string): boolean {
  return [header.en, header.zh, alias].some(
    (name) => name !== undefined && normalizeName(name) === normalizeName(cell),
  );
}

function matchColumns<Key extends string>(
  columns: Record<Key, Column>,
  { cells }: TableRow,
): Header<Key> {
  const findKey = (cell: string): Key | undefined =>
    (Object.keys(columns) as Key[]).find((key) => isHeaderOf(columns[key], cell));
  const headerCells = cells.slice(0, cells.findLastIndex((cell) => cell !== '') + 1);
  return { cells: headerCells, keys: headerCells.map(findKey) };
}

function createColumnError(code: string, { header }: Column): BadRequestError {
  return new BadRequestError(code, `${code}: ${header.en}`, { column: header });
}

/** Consumes `rows` up to the first row that names two columns, and returns that row. */
export async function readHeader<Key extends string>(
  columns: Record<Key, Column>,
  rows: AsyncIterator<TableRow>,
): Promise<Header<Key>> {
  for (let index = 0; index <= MAX_LEADING_ROW_COUNT; index += 1) {
    const row = await rows.next();
    if (row.done) break;
    const header = matchColumns(columns, row.value);
    if (new Set(header.keys.filter((key) => key !== undefined)).size < 2) continue;

    for (const key of Object.keys(columns) as Key[]) {
      const matchCount = header.keys.filter((matchedKey) => matchedKey === key).length;
      if (matchCount > 1) throw createColumnError('repeated_column', columns[key]);
      if (matchCount === 0 && columns[key].isRequired) {
        throw createColumnError('missing_column', columns[key]);
      }
    }
    return header;
  }
  throw new BadRequestError(
    'header_not_found',
    `no header in the first ${MAX_LEADING_ROW_COUNT} rows`,
  );
}

/** False for a rule of punctuation, and for the header that joined or paged exports repeat. */
export function isDataRow({ cells: headerCells }: Header<string>, { cells }: TableRow): boolean {
  const hasText = cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
  return hasText && headerCells.some((cell, index) => cell !== cells[index]);
}

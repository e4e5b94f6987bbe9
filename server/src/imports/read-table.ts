import { setImmediate } from 'node:timers/promises';
import { detect } from 'jschardet';
import { BadRequestError, TooLargeError } from '../http/errors.ts';
import { readDelimitedRows } from './read-delimited.ts';
import { readWorkbookRows } from './read-workbook.ts';
import type { TableRow } from './table-row.ts';

export const MAX_IMPORT_BYTES = 50 * 2 ** 20;
export const MAX_IMPORT_ROW_COUNT = 200_000;

const ROWS_PER_TURN = 200;
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'gb18030', 'windows-1252'];

interface TableLimits {
  maxBytes: number;
  /** Counts every row that is not blank, including title and header rows. */
  maxRowCount: number;
}

export function createRowLimitError(maxRowCount: number): BadRequestError {
  return new BadRequestError('too_many_rows', `row count exceeds maxRowCount ${maxRowCount}`, {
    maxRowCount,
  });
}

function readRows(bytes: Buffer): AsyncIterable<TableRow> {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (encoding === null) return readWorkbookRows(bytes);
  // iconv-lite has no "-sig" name; its UTF-8 codec drops the byte order mark.
  return readDelimitedRows(bytes, encoding.replace(/-sig$/i, ''));
}

/**
 * Yields the rows of a CSV file, or of the first sheet of an xlsx file, without the blank ones.
 * It returns to the event loop every `ROWS_PER_TURN` rows, which also spreads the caller's work.
 */
export async function* readTable(bytes: Buffer, limits: TableLimits): AsyncGenerator<TableRow> {
  if (bytes.length > limits.maxBytes) throw new TooLargeError(limits.maxBytes);
  let rowCount = 0;
  for await (const row of readRows(bytes)) {
    if (row.rowNumber % ROWS_PER_TURN === 0) await setImmediate();
    const cells = row.cells.map((cell) => cell.replaceAll('\0', '').toWellFormed().trim());
    if (cells.every((cell) => cell === '')) continue;
    rowCount += 1;
    if (rowCount > limits.maxRowCount) throw createRowLimitError(limits.maxRowCount);
    yield { rowNumber: row.rowNumber, cells };
  }
}

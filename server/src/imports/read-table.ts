import { setImmediate } from 'node:timers/promises';
import { chardet } from 'jschardet';
import { BadRequestError, TooLargeError } from '../http/errors.ts';
import { readDelimitedRows } from './read-delimited.ts';
import { readWorkbookRows } from './read-workbook.ts';
import type { TableRow } from './table-row.ts';

export const MAX_IMPORT_BYTES = 50 * 2 ** 20;
export const MAX_IMPORT_ROW_COUNT = 200_000;

const ROWS_PER_TURN = 200;

// Windows-1252 accepts almost any bytes and, as a candidate, outscores GBK with little Chinese text.
// It is therefore only the result when nothing matches, under the name "ascii".
const DETECTION_OPTIONS = {
  includeEncodings: ['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'gb18030'],
  noMatchEncoding: 'ascii',
  maxBytes: 4 * 2 ** 20,
};
// iconv-lite has no "-sig" name; its UTF-8 codec drops the byte order mark.
const CODEC_NAMES: Record<string, string> = { ascii: 'windows-1252', 'UTF-8-SIG': 'utf-8' };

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
  const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
  if (encoding === null) return readWorkbookRows(bytes);
  return readDelimitedRows(bytes, CODEC_NAMES[encoding] ?? encoding);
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

import { Readable } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { BadRequestError } from '../http/errors.ts';
import type { TableRow } from './table-row.ts';

const DELIMITERS = ['\t', ';', ','];
const CHUNK_BYTES = 16 * 1024;
const MAX_RECORD_BYTES = 2 ** 20;

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_RECORD_BYTES,
};

function countSplitRecords(sample: string, delimiter: string): number {
  const records = parseSync(sample, {
    ...PARSER_OPTIONS,
    delimiter,
    skip_records_with_error: true,
  });
  return records.filter((cells) => cells.length > 1).length;
}

/** csv-parse's `delimiter_auto` fails on text outside ASCII. A tie goes to the earlier delimiter. */
function selectDelimiter(sample: string): string {
  const counts = DELIMITERS.map((delimiter) => countSplitRecords(sample, delimiter));
  const maxCount = Math.max(...counts);
  return DELIMITERS.find((_delimiter, index) => maxCount > 0 && counts[index] === maxCount) ?? ',';
}

function* splitIntoChunks(bytes: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

export async function* readDelimitedRows(
  bytes: Buffer,
  encoding: string,
): AsyncGenerator<TableRow> {
  const sample = iconv.decode(bytes.subarray(0, CHUNK_BYTES), encoding);
  const parser = parse({ ...PARSER_OPTIONS, delimiter: selectDelimiter(sample) });
  const records: AsyncIterable<string[]> = Readable.from(splitIntoChunks(bytes))
    .pipe(iconv.decodeStream(encoding))
    .pipe(parser);
  let rowNumber = 0;
  try {
    for await (const cells of records) {
      rowNumber += 1;
      yield { rowNumber, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const failedRowNumber = parser.info.records + 1;
    throw new BadRequestError('malformed_csv', `${error.code} in row ${failedRowNumber}`, {
      rowNumber: failedRowNumber,
    });
  }
}

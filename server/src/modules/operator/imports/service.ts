import { stringify } from 'csv-stringify/sync';
import { sql } from 'drizzle-orm';
import { runInTransaction } from '../../../db/transaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Language } from '../../../domain/language.ts';
import { BadRequestError } from '../../../http/errors.ts';
import {
  createRowLimitError,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  readTable,
} from '../../../imports/read-table.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { COURSE_FORMAT } from './course-format.ts';
import { buildTemplateRows, type ImportFormat, type ImportPlan } from './format.ts';
import { isDataRow, readHeader } from './header.ts';
import { QUESTION_FORMAT } from './question-format.ts';
import { RowReader, shortenCell } from './row-reader.ts';
import type { ImportKind, ImportSummary, RowError } from './schemas.ts';

const MAX_LISTED_ERROR_COUNT = 100;
const SAMPLE_ROW_COUNT = 5;

const FORMATS: Record<ImportKind, ImportFormat<string>> = {
  questions: QUESTION_FORMAT,
  courses: COURSE_FORMAT,
};

async function readImport<Key extends string>(
  dependencies: Dependencies,
  format: ImportFormat<Key>,
  bytes: Buffer,
): Promise<{ plan: ImportPlan<Key>; summary: ImportSummary }> {
  const { columns, sampleKeys } = format;
  // The row limit is applied below, where the header and the rows above it do not count.
  const rows = readTable(bytes, { maxBytes: MAX_IMPORT_BYTES, maxRowCount: Infinity });
  const header = await readHeader(columns, rows);
  const plan = format.createPlan(dependencies);
  const errors: RowError[] = [];
  const sampleRows: ImportSummary['sample']['rows'] = [];
  let rowCount = 0;
  let errorCount = 0;

  for await (const row of rows) {
    if (!isDataRow(header, row)) continue;
    rowCount += 1;
    if (rowCount > MAX_IMPORT_ROW_COUNT) throw createRowLimitError(MAX_IMPORT_ROW_COUNT);

    const reader = new RowReader(columns, header, row);
    reader.checkWidth();
    if (reader.errors.length === 0) await plan.addRow(reader);
    errorCount += reader.errors.length;
    errors.push(...reader.errors.slice(0, MAX_LISTED_ERROR_COUNT - errors.length));
    if (rowCount <= SAMPLE_ROW_COUNT) {
      const cells = sampleKeys.map((key) => shortenCell(reader.getCell(key)));
      sampleRows.push({ rowNumber: row.rowNumber, cells });
    }
  }
  if (rowCount === 0) throw new BadRequestError('no_data_rows', 'no row follows the header');

  const summary = {
    rowCount,
    errorCount,
    errors,
    totals: await plan.listTotals(),
    ignoredHeaders: header.cells
      .filter((cell, index) => cell && !header.keys[index])
      .map(shortenCell),
    sample: { columns: sampleKeys.map((key) => columns[key].header), rows: sampleRows },
  };
  return { plan, summary };
}

export async function previewImport(
  dependencies: Dependencies,
  kind: ImportKind,
  bytes: Buffer,
): Promise<ImportSummary> {
  const { summary } = await readImport(dependencies, FORMATS[kind], bytes);
  return summary;
}

/** Stores every row of the file, or none. */
export function runImport(
  dependencies: Dependencies,
  operatorId: string,
  kind: ImportKind,
  file: { name: string; bytes: Buffer },
): Promise<ImportSummary> {
  return runInTransaction(dependencies, async (transaction) => {
    // One import of a kind runs at a time, so a file that is sent twice adds its rows once.
    await transaction.db.execute(sql`select pg_advisory_xact_lock(hashtext(${`import ${kind}`}))`);
    const { plan, summary } = await readImport(transaction, FORMATS[kind], file.bytes);
    const { errors, errorCount, rowCount } = summary;
    if (errors[0]) {
      const { rowNumber, code } = errors[0];
      throw new BadRequestError(
        'invalid_rows',
        `${code} in row ${rowNumber}; errorCount ${errorCount}`,
        { rowNumber, errorCount, errors },
      );
    }

    await plan.store();
    await recordAuditEntry(transaction, operatorId, {
      action: FORMATS[kind].auditAction,
      subject: file.name,
      details: { rowCount },
    });
    return summary;
  });
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function buildTemplate(kind: ImportKind, language: Language): string {
  return stringify(buildTemplateRows(FORMATS[kind], language), { bom: true });
}

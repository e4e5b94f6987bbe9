import type { Dependencies } from '../../../dependencies.ts';
import type { Language, LocalizedText } from '../../../domain/language.ts';
import type { AuditAction } from '../audit/schemas.ts';
import type { Column } from './header.ts';
import type { RowReader } from './row-reader.ts';
import type { ImportTotal } from './schemas.ts';

/** Collects the rows of one file. It writes nothing before `store`. */
export interface ImportPlan<Key extends string> {
  addRow(row: RowReader<Key>): Promise<void> | void;
  listTotals(): Promise<ImportTotal[]> | ImportTotal[];
  /** Called only if no row has an error. */
  store(): Promise<void>;
}

export interface ImportFormat<Key extends string> {
  auditAction: AuditAction;
  columns: Record<Key, Column>;
  /** The columns that the preview shows. */
  sampleKeys: Key[];
  /** A `LocalizedText` cell is written in the template's language. */
  templateRows: Partial<Record<Key, string | LocalizedText>>[];
  createPlan(dependencies: Dependencies): ImportPlan<Key>;
}

export function buildTemplateRows<Key extends string>(
  { columns, templateRows }: ImportFormat<Key>,
  language: Language,
): string[][] {
  const keys = Object.keys(columns) as Key[];
  const formatCell = (cell: string | LocalizedText = ''): string =>
    typeof cell === 'string' ? cell : cell[language];
  return [
    keys.map((key) => columns[key].header[language]),
    ...templateRows.map((row) => keys.map((key) => formatCell(row[key]))),
  ];
}

import type { TableRow } from '../../../imports/table-row.ts';
import { CODE_PATTERN, MAX_CODE_LENGTH } from '../catalog/schemas.ts';
import type { Column, Header } from './header.ts';
import { normalizeName } from './names.ts';
import type { RowError } from './schemas.ts';

const MAX_VALUE_LENGTH = 120;

export function shortenCell(cell: string): string {
  if (cell.length <= MAX_VALUE_LENGTH) return cell;
  return `${cell.slice(0, MAX_VALUE_LENGTH).toWellFormed()}…`;
}

/** Reads one row's cells. A `read` method adds an error and returns undefined for a bad cell. */
export class RowReader<Key extends string> {
  readonly errors: RowError[] = [];

  constructor(
    private readonly columns: Record<Key, Column>,
    private readonly header: Header<Key>,
    private readonly row: TableRow,
  ) {}

  getCell(key: Key): string {
    return this.row.cells[this.header.keys.indexOf(key)] ?? '';
  }

  addError(key: Key, code: RowError['code'], limit?: number): undefined {
    const value = shortenCell(this.getCell(key));
    const column = this.columns[key].header;
    this.errors.push({ rowNumber: this.row.rowNumber, column, code, value, limit });
  }

  /** An unquoted comma shifts the rest of a CSV row past the last header. */
  checkWidth(): void {
    const extraCell = this.row.cells.slice(this.header.cells.length).find((cell) => cell !== '');
    if (extraCell === undefined) return;
    const value = shortenCell(extraCell);
    this.errors.push({ rowNumber: this.row.rowNumber, column: null, code: 'extra_cells', value });
  }

  /** The later rows of a position or course leave `keys` empty, or repeat its first row. */
  checkSameAs(firstRow: RowReader<Key>, keys: Key[]): void {
    for (const key of keys) {
      const [cell, firstCell] = [this.getCell(key), firstRow.getCell(key)];
      if (cell === '' || cell === firstCell || normalizeName(cell) === normalizeName(firstCell))
        continue;
      this.addError(key, 'differs_from_first_row', firstRow.row.rowNumber);
    }
  }

  readText(key: Key, maxLength: number): string | undefined {
    const cell = this.getCell(key);
    if (cell === '') return this.addError(key, 'required');
    return cell.length > maxLength ? this.addError(key, 'too_long', maxLength) : cell;
  }

  readCode(key: Key): string | undefined {
    const code = this.readText(key, MAX_CODE_LENGTH)?.normalize('NFKC').toLowerCase();
    return code === undefined || CODE_PATTERN.test(code)
      ? code
      : this.addError(key, 'invalid_code');
  }

  /** `valuesByName` comes from `indexNames`. */
  readChoice<Value>(key: Key, valuesByName: Map<string, Value>): Value | undefined {
    const cell = this.getCell(key);
    if (cell === '') return this.addError(key, 'required');
    return valuesByName.get(normalizeName(cell)) ?? this.addError(key, 'unknown_value');
  }

  /** Accepts the 20.00 that a spreadsheet writes, but not 1.000, which can mean 1 or 1000. */
  readInteger(key: Key, max: number): number | undefined {
    const digits = /^\+?(\d+)([.,]00?)?$/.exec(this.getCell(key).normalize('NFKC'))?.[1];
    const value = Number(digits);
    return value <= max ? value : this.addError(key, 'invalid_number', max);
  }
}

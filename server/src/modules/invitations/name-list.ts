import { setImmediate } from 'node:timers/promises';
import { createRowLimitError, MAX_IMPORT_BYTES, readTable } from '../../imports/read-table.ts';
import type { TableRow } from '../../imports/table-row.ts';
import { findNameListColumns, type NameListColumns } from './name-list-columns.ts';
import { readPhoneCell, type PhoneReading } from './phone-cell.ts';
import {
  MAX_INVITEE_COUNT,
  MAX_NAME_LENGTH,
  type ListedInvitee,
  type NameListProblem,
} from './schemas.ts';

export interface NameList {
  invitees: ListedInvitee[];
  problems: NameListProblem[];
}

/** A number or an unreadable value, with the name that belongs to it. */
type Entry = PhoneReading & { name: string };

const MAX_TITLE_ROW_COUNT = 20;
const MAX_VALUE_LENGTH = 60;
// Room for the longest list on one line. Searching a row for numbers blocks the event loop.
const MAX_ROW_LENGTH = 100_000;
// Leaves the zero-width joiners, which some scripts and emoji need.
const INVISIBLE_MARKS = /(?!\p{Join_Control})\p{Cf}/gu;
const LIST_SEPARATOR = /[\t,;，；、]/;

function cleanName(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
}

/** Drops what surrounds a name in free text, such as the "1." and ":" of "1. Lin Yue: ". */
function extractName(text: string): string {
  return cleanName(/\p{L}(?:.*[\p{L}\p{M}])?/su.exec(text)?.[0] ?? '');
}

function readColumnRow({ cells }: TableRow, { phoneIndex, nameIndexes }: NameListColumns): Entry[] {
  const name = cleanName(nameIndexes.map((index) => cells[index] ?? '').join(' '));
  const phoneCell = cells[phoneIndex] ?? '';
  const { readings } = readPhoneCell(phoneCell);
  // A second number in the cell is the same person's.
  const reading = readings.find((candidate) => 'phone' in candidate) ?? readings[0];
  if (reading) return [{ ...reading, name }];
  if (phoneCell !== '') return [{ cause: 'invalid_phone', value: phoneCell, name }];
  return [{ cause: 'missing_phone', value: name || cleanName(cells.join(' ')), name }];
}

/** Without a header, a row can hold several people. Names go to numbers in order, if all have one. */
function readFreeRow({ cells }: TableRow): Entry[] {
  const phoneCells = cells.map(readPhoneCell);
  const readings = phoneCells.flatMap((cell) => cell.readings);
  const names = phoneCells
    .flatMap((cell) => cell.remainder.split('\t'))
    .map(extractName)
    .filter((name) => name !== '');
  if (readings.length === 0) {
    return [{ cause: 'missing_phone', value: cleanName(cells.join(' ')), name: '' }];
  }
  const hasNames = readings.length === 1 || names.length === readings.length;
  return readings.map((reading, index) => ({
    ...reading,
    name: hasNames ? (names[index] ?? '') : '',
  }));
}

function addEntry({ invitees, problems }: NameList, rowNumber: number, entry: Entry): void {
  const addProblem = (cause: NameListProblem['cause'], value: string) =>
    problems.push({ rowNumber, cause, value: value.slice(0, MAX_VALUE_LENGTH).toWellFormed() });

  if ('cause' in entry) addProblem(entry.cause, entry.value);
  else if (entry.name.length > MAX_NAME_LENGTH) addProblem('name_too_long', entry.name);
  else invitees.push({ rowNumber, phone: entry.phone, name: entry.name || null });
}

async function readNameList(rows: TableRow[]): Promise<NameList> {
  if (rows.some(({ cells }) => cells.join().length > MAX_ROW_LENGTH)) {
    throw createRowLimitError(MAX_INVITEE_COUNT);
  }
  const columns = findNameListColumns(rows);
  const dataRows = rows.filter(({ rowNumber }) => rowNumber > (columns?.headerRowNumber ?? 0));
  const nameList: NameList = { invitees: [], problems: [] };
  for (const row of dataRows) {
    await setImmediate();
    const entries =
      columns?.isSingleCell === false ? readColumnRow(row, columns) : readFreeRow(row);
    for (const entry of entries) addEntry(nameList, row.rowNumber, entry);
    if (nameList.invitees.length + nameList.problems.length > MAX_INVITEE_COUNT) {
      throw createRowLimitError(MAX_INVITEE_COUNT);
    }
  }
  return nameList;
}

export async function readNameListFile(bytes: Buffer): Promise<NameList> {
  const rows: TableRow[] = [];
  for await (const row of readTable(bytes, { maxBytes: MAX_IMPORT_BYTES, maxRowCount: Infinity })) {
    rows.push(row);
    if (rows.length > MAX_INVITEE_COUNT + MAX_TITLE_ROW_COUNT)
      throw createRowLimitError(MAX_INVITEE_COUNT);
  }
  return readNameList(rows);
}

export function readPastedNameList(text: string): Promise<NameList> {
  const rows = text
    .split(/\r\n|\n|\r/)
    .map((line, index) => ({
      rowNumber: index + 1,
      cells: line.split(LIST_SEPARATOR).map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  return readNameList(rows);
}

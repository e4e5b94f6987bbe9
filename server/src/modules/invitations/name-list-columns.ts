import type { TableRow } from '../../imports/table-row.ts';
import { readPhoneCell } from './phone-cell.ts';

export interface NameListColumns {
  headerRowNumber: number;
  /** A header of one cell may be a heading over free text, so it does not fix the columns. */
  isSingleCell: boolean;
  phoneIndex: number;
  /** Two indexes for a first and a last name. None if the list has no names. */
  nameIndexes: number[];
}

const MAX_HEADER_ROW_COUNT = 20;

// In each list, an earlier pattern wins: "Mobile" over "Emergency phone".
const PHONE_HEADERS = [
  /^(candidate|候选人)?(mobile|cell|手机|移动电话)(phone)?(number|no|号|号码)?$/,
  /^(candidate|contact|联系)?(phone|telephone|tel|电话|方式|号码)(number|no|号码)?$/,
  /mobile|手机/,
  /phone|电话/,
];
const NAME_HEADERS = [
  /^(candidate|applicant|full|候选人|应聘者|求职者)?(name|姓名|名字)$/,
  /^(candidate|applicant|候选人|应聘者|求职者)$/,
  /^name|^姓名/,
];
const FIRST_NAME_HEADERS = [/^(first|given)name$/];
const LAST_NAME_HEADERS = [/^(lastname|familyname|surname)$/];

function findColumnIndexes(headers: string[], patterns: RegExp[]): number[] {
  return patterns
    .map((pattern) => headers.findIndex((header) => pattern.test(header)))
    .filter((index) => index !== -1)
    .slice(0, 1);
}

function readHeaderRow(row: TableRow): NameListColumns | undefined {
  const { rowNumber, cells } = row;
  const headers = cells.map((cell) => cell.normalize('NFKC').toLowerCase().replace(/\P{L}/gu, ''));
  const [phoneIndex] = findColumnIndexes(headers, PHONE_HEADERS);
  if (phoneIndex === undefined || /\d{5}/.test(cells[phoneIndex] ?? '')) return undefined;
  const fullNameIndexes = findColumnIndexes(headers, NAME_HEADERS).filter(
    (index) => index !== phoneIndex,
  );
  const namePartIndexes = [
    ...findColumnIndexes(headers, FIRST_NAME_HEADERS),
    ...findColumnIndexes(headers, LAST_NAME_HEADERS),
  ];
  const nameIndexes = fullNameIndexes.length > 0 ? fullNameIndexes : namePartIndexes;
  return {
    headerRowNumber: rowNumber,
    isSingleCell: countFilledCells(row) === 1,
    phoneIndex,
    nameIndexes,
  };
}

function hasValidPhone(cell: string): boolean {
  return readPhoneCell(cell).readings.some((reading) => 'phone' in reading);
}

function countFilledCells({ cells }: TableRow): number {
  return cells.filter((cell) => cell !== '').length;
}

/**
 * A title above the header can mention phones too, so the widest matching row wins, and then the
 * last. The header lies above the first phone number.
 */
export function findNameListColumns(rows: TableRow[]): NameListColumns | undefined {
  const leadingRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const firstDataIndex = leadingRows.findIndex(({ cells }) => cells.some(hasValidPhone));
  return leadingRows
    .slice(0, firstDataIndex === -1 ? undefined : firstDataIndex)
    .toSorted((left, right) => countFilledCells(left) - countFilledCells(right))
    .map(readHeaderRow)
    .findLast((columns) => columns !== undefined);
}

import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readTable } from '../../src/imports/read-table.ts';

async function listRows(content, limits = {}) {
  const rows = [];
  for await (const row of readTable(Buffer.from(content), {
    maxBytes: 2 ** 24,
    maxRowCount: 20_000,
    ...limits,
  })) {
    rows.push(row);
  }
  return rows;
}

test('numbers CSV rows as a spreadsheet does', async () => {
  expect(await listRows('a,"two\nlines"\n\n,\nb,c')).toEqual([
    { rowNumber: 1, cells: ['a', 'two\nlines'] },
    { rowNumber: 4, cells: ['b', 'c'] },
  ]);
});

test('numbers xlsx rows as a spreadsheet does', async () => {
  const workbook = await writeExcelFile([[null], ['a'], [null], [13800138000]]).toBuffer();

  expect(await listRows(workbook)).toEqual([
    { rowNumber: 2, cells: ['a'] },
    { rowNumber: 4, cells: ['13800138000'] },
  ]);
});

test('keeps a comma inside a cell of a semicolon file', async () => {
  expect((await listRows('name;city\nLin, Yue;Wuhan'))[1].cells).toEqual(['Lin, Yue', 'Wuhan']);
});

test.each([
  ['gbk', '王芳', 1],
  ['gbk', '李娜', 500],
  ['gbk', '张喆', 500],
  ['utf-8', '李娜', 10_000],
  ['windows-1252', 'José', 1],
  ['windows-1252', 'Renée O’Brien', 500],
])('reads %s whose only text outside ASCII is %s, after %i rows', async (encoding, name, count) => {
  const text = `${'Alice Smith,13900139000\r\n'.repeat(count)}${name},13800138000\r\n`;

  const rows = await listRows(iconv.encode(text, encoding));

  expect(rows.at(-1).cells).toEqual([name, '13800138000']);
});

test('reads back any table that was written as CSV', async () => {
  const cell = fc.stringMatching(/^[a-z题]([a-z ,;"\n题]*[a-z题])?$/);
  const table = fc.array(fc.tuple(cell, cell), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(table, fc.constantFrom(',', ';', '\t'), async (body, delimiter) => {
      const rows = [['code', 'text'], ...body];
      expect((await listRows(stringify(rows, { delimiter }))).map(({ cells }) => cells)).toEqual(
        rows,
      );
    }),
  );
});

test('names the row of a quote that is never closed', async () => {
  await expect(listRows('a,b\nc,"d\ne,f')).rejects.toMatchObject({
    code: 'malformed_csv',
    details: { rowNumber: 2 },
  });
});

test('refuses a truncated xlsx file', async () => {
  const workbook = await writeExcelFile([['a']]).toBuffer();

  await expect(listRows(workbook.subarray(0, 300))).rejects.toMatchObject({
    code: 'unreadable_file',
  });
});

test('refuses a PDF file', async () => {
  await expect(listRows('%PDF-1.4\n')).rejects.toMatchObject({ code: 'unreadable_file' });
});

test('refuses more rows than maxRowCount', async () => {
  await expect(listRows('a\nb\nc', { maxRowCount: 2 })).rejects.toMatchObject({
    code: 'too_many_rows',
  });
});

test('refuses more bytes than maxBytes', async () => {
  await expect(listRows('abc', { maxBytes: 2 })).rejects.toMatchObject({ code: 'too_large' });
});

test('lets the event loop run while it reads', async () => {
  let turnCount = 0;
  let immediate = setImmediate(function countTurn() {
    turnCount += 1;
    immediate = setImmediate(countTurn);
  });

  await listRows('a,b\n'.repeat(10_000));
  clearImmediate(immediate);

  expect(turnCount).toBeGreaterThanOrEqual(50);
});

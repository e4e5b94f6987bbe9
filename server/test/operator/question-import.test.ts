import { randomUUID } from 'node:crypto';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { COMPETENCIES } from '../../src/domain/competency.ts';
import { selectCompetencies } from '../../src/modules/operator/imports/question-storage.ts';
import { getBody, request } from '../support/client.ts';
import { listItems, operator, sendImport, useOperator } from '../support/operator.ts';
import { useTestServer } from '../support/server.ts';

useTestServer();
useOperator();

const HEADER = [
  'Position code',
  'Position (English)',
  'Position (Chinese)',
  'Industry',
  'Competency',
  'Question (English)',
  'Question (Chinese)',
];

function buildRows(count, code = randomUUID()) {
  return Array.from({ length: count }, (_row, index) => [
    code,
    'Tea Host',
    '茶艺师',
    'Hospitality',
    'Teamwork',
    `How do you serve table ${index}?`,
    `你如何招待第 ${index} 桌的客人？`,
  ]);
}

const findPosition = async ([[code]]) => (await listItems('positions', { search: code }))[0];
const previewFile = (file) => getBody(sendImport('questions/preview', file));

test('imports questions with their new position', async () => {
  const rows = buildRows(250);

  await getBody(sendImport('questions', [HEADER, ...rows]));

  expect(await findPosition(rows)).toMatchObject({
    title: { en: 'Tea Host', zh: '茶艺师' },
    industry: 'hospitality',
    questionCount: 250,
  });
});

test('a preview stores nothing', async () => {
  const rows = buildRows(2);

  await previewFile([HEADER, ...rows]);

  expect(await findPosition(rows)).toBeUndefined();
});

test('an import with one bad row names that row and rolls back', async () => {
  const rows = buildRows(300);
  rows[248][4] = 'Charm';

  const { body } = await sendImport('questions', [HEADER, ...rows]);

  expect(body.details.errors).toEqual([
    {
      rowNumber: 250,
      column: { en: 'Competency', zh: '胜任力' },
      code: 'unknown_value',
      value: 'Charm',
    },
  ]);
  expect(await findPosition(rows)).toBeUndefined();
});

test('the same file sent twice at once adds its questions once', async () => {
  const rows = buildRows(3);

  await Promise.all([1, 2].map(() => getBody(sendImport('questions', [HEADER, ...rows]))));

  expect((await findPosition(rows)).questionCount).toBe(3);
});

test('a row for an existing position needs no title or industry', async () => {
  const [{ code }] = await listItems('positions', { industry: 'healthcare' });

  const { totals } = await previewFile([
    HEADER,
    [code, '', '', '', 'teamwork', 'Why tea?', '为何？'],
  ]);

  expect(totals).toEqual([
    { name: 'new_questions', count: 1 },
    { name: 'new_positions', count: 0 },
    { name: 'duplicate_questions', count: 0 },
  ]);
});

test('reads a GBK file with Chinese headers and values under a title row', async () => {
  const text = stringify([
    ['茶馆题库'],
    [
      '胜任力',
      '题目(中文)',
      '题目（英文）',
      '职位编码',
      '职位名称（英文）',
      '职位名称（中文）',
      '行业',
    ],
    [
      '团队协作',
      '客人很多时，你如何与同事配合？',
      'How do you share a rush?',
      'gbk-host',
      'Host',
      '接待',
      '零售',
    ],
  ]);

  await getBody(sendImport('questions', iconv.encode(text, 'gbk')));

  expect(await listItems('questions', { search: '客人很多时' })).toMatchObject([
    { competency: 'teamwork', position: { title: { zh: '接待' } } },
  ]);
});

test.each([
  ['a repeated header', HEADER],
  ['a row of punctuation', ['-----']],
])('skips %s', async (_name, row) => {
  const preview = await previewFile([HEADER, ...buildRows(2).toSpliced(1, 0, row)]);

  expect(preview).toMatchObject({ rowCount: 2, errorCount: 0 });
});

test('reads an xlsx file', async () => {
  const bytes = await writeXlsxFile([HEADER, ...buildRows(2)]).toBuffer();

  expect(await previewFile(bytes)).toMatchObject({ rowCount: 2, errorCount: 0 });
});

test.each([
  ['required', 5, ''],
  ['too_long', 5, 'x'.repeat(501)],
  ['invalid_code', 0, 'tea host'],
  ['wrong_language', 6, '????'],
  ['differs_from_first_row', 1, 'Barista'],
  ['extra_cells', 7, 'rest of a question'],
])('reports %s', async (code, columnIndex, cell) => {
  const rows = buildRows(2);
  rows[1][columnIndex] = cell;

  expect((await previewFile([HEADER, ...rows])).errors).toMatchObject([{ rowNumber: 3, code }]);
});

test('reports a code that names no position and has no title', async () => {
  const { errors } = await previewFile([
    HEADER,
    ['typo', '', '', '', 'teamwork', 'Why?', '为何？'],
  ]);

  expect(errors).toMatchObject([{ code: 'unknown_position', value: 'typo' }]);
});

test('counts every error and lists the first 100', async () => {
  const { errorCount, errors } = await previewFile([
    HEADER,
    ...buildRows(130).map((row) => row.with(4, '')),
  ]);

  expect([errorCount, errors.length]).toEqual([130, 100]);
});

test('names a missing column', async () => {
  const { body } = await sendImport('questions/preview', [HEADER.slice(0, -1)]);

  expect(body).toMatchObject({
    code: 'missing_column',
    details: { column: { en: 'Question (Chinese)' } },
  });
});

test.each([
  ['questions', 'en'],
  ['questions', 'zh'],
  ['courses', 'en'],
  ['courses', 'zh'],
])('the %s template in %s has no error', async (kind, language) => {
  const { text } = await request(operator)
    .get(`/operator/imports/${kind}/template`)
    .query({ language });

  const preview = await getBody(sendImport(`${kind}/preview`, Buffer.from(text)));

  expect(preview).toMatchObject({ rowCount: 2, errorCount: 0, ignoredHeaders: [] });
});

test('a new position always gets five or six different competencies', () => {
  const questions = fc.array(fc.record({ competency: fc.constantFrom(...COMPETENCIES) }));

  fc.assert(
    fc.property(questions, (bank) => {
      const competencies = selectCompetencies(bank);
      expect([competencies.length, new Set(competencies).size]).toBeOneOf([
        [5, 5],
        [6, 6],
      ]);
    }),
  );
});

test('a preview returns any question text unchanged', async () => {
  const questionText = fc.string({ maxLength: 60 }).map((text) => `A${text}?`);

  await fc.assert(
    fc.asyncProperty(questionText, async (text) => {
      const { sample } = await previewFile([HEADER, buildRows(1)[0].with(5, text)]);
      expect(sample.rows[0].cells[2]).toBe(text);
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['岗位', 'catalog-term-host'],
  ['职位', 'opening-term-host'],
])('reads Chinese headers that call a position %s', async (term, code) => {
  const text = stringify([
    [
      `${term}编码`,
      `${term}名称（英文）`,
      `${term}名称（中文）`,
      '行业',
      '胜任力',
      '题目（英文）',
      '题目（中文）',
    ],
    [code, 'Host', '接待', '零售', '团队协作', 'How do you share a rush?', '你如何与同事配合？'],
  ]);

  const { totals } = await getBody(sendImport('questions', Buffer.from(text)));

  expect(totals).toContainEqual({ name: 'new_positions', count: 1 });
});

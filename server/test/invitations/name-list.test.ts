import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readNameListFile, readPastedNameList } from '../../src/modules/invitations/name-list.ts';
import { createAdmin } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { createOpening, listSmsTexts, postInvitations } from '../support/openings.ts';
import { useTestServer } from '../support/server.ts';

const CSV = '姓名,手机号\n张三,13800138000\n李娜,13900139000\n';
const EXPECTED = ['张三 +8613800138000', '李娜 +8613900139000'];

const formatInvitees = ({ invitees }) => invitees.map(({ name, phone }) => `${name} ${phone}`);
const readCsv = (text) => readNameListFile(Buffer.from(text));

describe('a file', () => {
  test.each([
    ['UTF-8', CSV],
    ['UTF-8 with a BOM', `\ufeff${CSV}`],
    ['GBK', iconv.encode(CSV, 'gbk')],
    ['UTF-16 with tabs', iconv.encode(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le')],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['a title row', `2027 校招手机号名单,\n${CSV}`],
    ['blank rows', CSV.replaceAll('\n', '\r\n,\r\n\r\n')],
    ['English headers', 'Mobile Number,Full name\n13800138000,张三\n13900139000,李娜'],
    ['no header', '张三,138 0013 8000\n李娜,+86-139-0013-9000'],
    [
      'other columns',
      '序号,紧急联系人电话,姓名,手机\n1,13700137000,张三,13800138000\n2,13600136000,李娜,13900139000',
    ],
    ['exponents that keep every digit', 'name,phone\n张三,1.3800138000E+10\n李娜,1.3900139000e10'],
    ['number formats', 'name,phone\n张三,13800138000.0\n李娜,"13,900,139,000"'],
  ])('with %s gives the same invitees', async (_name, content) => {
    expect(formatInvitees(await readCsv(content))).toEqual(EXPECTED);
  });

  test('in xlsx, with a title, a blank row and numeric cells, gives the same invitees', async () => {
    const rows = [
      ['Phone list'],
      [null],
      ['Name', 'Phone'],
      ['张三', 13800138000],
      ['李娜', 13900139000],
    ];

    expect(formatInvitees(await readNameListFile(await writeExcelFile(rows).toBuffer()))).toEqual(
      EXPECTED,
    );
  });

  test('keeps a zero-width joiner in a name', async () => {
    const { invitees } = await readCsv('name,phone\nLin 👩\u200d🔧,13800138000');

    expect(invitees[0].name).toBe('Lin 👩\u200d🔧');
  });

  test('joins a first and a last name', async () => {
    expect(
      formatInvitees(await readCsv('Last name,First name,Phone\nLin,Yue,13800138000')),
    ).toEqual(['Yue Lin +8613800138000']);
  });

  test.each([
    ['Lin,1.38E+10', 'damaged_number', '1.38E+10'],
    ['Lin,1380013', 'invalid_phone', '1380013'],
    ['Lin,n/a', 'invalid_phone', 'n/a'],
    ['Lin,', 'missing_phone', 'Lin'],
    ['Lin,010-65529988', 'not_mobile', '010-65529988'],
    [`${'n'.repeat(51)},13800138000`, 'name_too_long', 'n'.repeat(51)],
  ])('reports the row "%s" as %s', async (row, cause, value) => {
    const { problems } = await readCsv(`name,phone\n\n${row}`);

    expect(problems).toEqual([{ rowNumber: 3, cause, value }]);
  });

  test('with 5,001 people is refused, with the limit', async () => {
    await expect(readCsv(`phone\n${'13800138000\n'.repeat(5001)}`)).rejects.toMatchObject({
      code: 'too_many_rows',
      details: { maxRowCount: 5000 },
    });
  });
});

describe('pasted text', () => {
  test.each([
    '张三 13800138000\n李娜 139 0013 9000',
    '1. 张三：13800138000\n2. 李娜：１３９００１３９０００',
    '张三13800138000，李娜13900139000',
    '请邀请以下手机号：\n张三 13800138000，李娜 13900139000',
    '13800138000\t张三\n\u202a+86 139 0013 9000\u202c\t李娜',
  ])('%j gives the same invitees', async (text) => {
    expect(formatInvitees(await readPastedNameList(text))).toEqual(EXPECTED);
  });

  test('does not take a bad first line for a header', async () => {
    const { problems } = await readPastedNameList('张三,手机 1380013\n李娜,手机 13900139000');

    expect(problems).toEqual([{ rowNumber: 1, cause: 'invalid_phone', value: '1380013' }]);
  });

  test('reports a bad number beside a good one', async () => {
    const { problems } = await readPastedNameList('13800138000 1390013');

    expect(problems).toEqual([{ rowNumber: 1, cause: 'invalid_phone', value: '1390013' }]);
  });

  test('gives back every number, whatever separates them', async () => {
    const numbers = fc.array(fc.integer({ min: 13_800_000_000, max: 13_999_999_999 }), {
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(
        numbers,
        fc.constantFrom(' ', ',', '，', '、', '; ', '\n', '\t', '/'),
        async (phones, separator) => {
          const { invitees } = await readPastedNameList(phones.join(separator));
          expect(invitees.map(({ phone }) => phone)).toEqual(phones.map((phone) => `+86${phone}`));
        },
      ),
    );
  });
});

describe('the preview', () => {
  useTestServer();

  async function createPreviewer() {
    const admin = await createAdmin();
    const opening = await createOpening(admin);
    const path = `/openings/${opening.id}/invitations/file-preview`;
    const previewFile = (content) =>
      request(admin).post(path).type('application/octet-stream').send(Buffer.from(content));
    return { admin, opening, previewFile };
  }

  test('tells a repeated row from a number that is already invited', async () => {
    const { admin, opening, previewFile } = await createPreviewer();
    await getBody(postInvitations(admin, opening, ['13900139000']));

    const { duplicates } = await getBody(previewFile(`${CSV}张三,+86 138 0013 8000`));

    expect(duplicates).toMatchObject([
      { rowNumber: 3, firstRowNumber: null },
      { rowNumber: 4, firstRowNumber: 2 },
    ]);
  });

  test('sends nothing', async () => {
    const { previewFile } = await createPreviewer();

    await getBody(previewFile('13700137000'));

    expect(await listSmsTexts('+8613700137000')).toEqual([]);
  });

  test('answers any bytes without a server error', async () => {
    const { previewFile } = await createPreviewer();

    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (bytes) => {
        expect([200, 400]).toContain((await previewFile(bytes)).status);
      }),
      { numRuns: 15 },
    );
  });
});

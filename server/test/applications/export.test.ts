import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { insertApplicants } from '../../dev/factories/applicants.ts';
import { createRecruiter } from '../support/accounts.ts';
import { addApplicant, createHiring } from '../support/applications.ts';
import { request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

async function downloadCsv({ admin, opening }, query = {}) {
  const path = `/openings/${opening.id}/applications/export`;
  return (await request(admin).get(path).query(query).responseType('blob').expect(200)).body;
}

async function exportRows(hiring, query?) {
  return parse(await downloadCsv(hiring, query), { bom: true, columns: true });
}

test.each([300, 2001])('%i applicants export as that many rows', async (applicantCount) => {
  const hiring = await createHiring();
  await insertApplicants(server.dependencies, hiring.opening, applicantCount);

  expect(await exportRows(hiring)).toHaveLength(applicantCount);
});

test('exports only the filtered rows', async () => {
  const hiring = await createHiring();
  await insertApplicants(server.dependencies, hiring.opening, 300);

  expect(await exportRows(hiring, { status: 'shortlisted' })).toHaveLength(30);
});

test('starts with a UTF-8 byte order mark', async () => {
  const bytes = await downloadCsv(await createHiring());

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('a name of %s stays text', async (displayName) => {
  const hiring = await createHiring();
  await addApplicant(hiring, { displayName });

  expect(await exportRows(hiring)).toMatchObject([{ Name: `'${displayName}` }]);
});

test.each(['王小明', 'Lee, "Sam"', 'Sam\nLee'])('keeps the name %j intact', async (displayName) => {
  const hiring = await createHiring();
  await addApplicant(hiring, { displayName });

  expect(await exportRows(hiring)).toMatchObject([{ Name: displayName }]);
});

test('writes a phone number that a spreadsheet cannot read as a number', async () => {
  const hiring = await createHiring();
  await addApplicant(hiring, { phone: '+8613800138000' });

  expect(await exportRows(hiring)).toMatchObject([{ Phone: '(+86) 13800138000' }]);
});

test('says that a score is partial and typed', async () => {
  const hiring = await createHiring();
  await addApplicant(hiring, { score: 70, isPartial: true, source: 'typed' });

  expect(await exportRows(hiring)).toMatchObject([
    { 'AI score': '70', 'Scored answers': '2', 'Total answers': '3', 'Typed answers': '2' },
  ]);
});

test("writes headers and statuses in the user's language", async () => {
  const hiring = await createHiring();
  await addApplicant(hiring);
  const admin = await createRecruiter(hiring.admin, { language: 'zh' });

  expect(await exportRows({ ...hiring, admin })).toMatchObject([{ 状态: '待处理' }]);
});

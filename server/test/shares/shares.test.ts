import { beforeEach, describe, expect, test } from 'vitest';
import { exportSharesData } from '../../src/modules/shares/personal-data.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { addApplicant, createHiring, withdrawApplication } from '../support/applications.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

let hiring, application, candidate, recipient, reportPath, sharePath;

beforeEach(async () => {
  hiring = await createHiring({
    customQuestions: [{ text: 'Why us?', competency: 'communication' }],
  });
  application = await addApplicant(hiring);
  candidate = application.candidate;
  recipient = await createAdmin({ name: 'Northwind' });
  reportPath = `/reports/${application.reportId}`;
  sharePath = `${reportPath}/shares/${recipient.companyId}`;
});

const shareReport = () => getBody(request(candidate).put(sharePath));
const listSharedReports = async (account) =>
  (await getBody(request(account).get('/shared-reports'))).items;

test('a report shared twice is listed once for the company', async () => {
  await Promise.all([shareReport(), shareReport()]);

  expect(await listSharedReports(recipient)).toMatchObject([
    { candidateName: 'Lin Yue', score: { overall: 50 } },
  ]);
});

test('a third company sees no share', async () => {
  await shareReport();

  expect(await listSharedReports(await createAdmin())).toEqual([]);
});

test('the candidate sees who has the report', async () => {
  await shareReport();

  expect(await getBody(request(candidate).get(`${reportPath}/shares`))).toMatchObject([
    { company: { name: 'Northwind', isVerified: false } },
  ]);
});

test("the recipient sees neither the first company's name nor its question", async () => {
  await shareReport();

  const { text } = await request(recipient).get(reportPath).expect(200);

  expect(text).not.toMatch(/Harbor Light|Why us/);
});

test('revoking ends access to the report and to a video link already issued', async () => {
  await shareReport();
  const { answers } = await getBody(request(recipient).get(reportPath));
  const { videoUrl } = answers.find(({ content }) => content).content;

  await getBody(request(candidate).delete(sharePath));

  await request(recipient).get(reportPath).expect(404);
  await request().get(videoUrl).expect(404);
});

test('deleting the report removes the share', async () => {
  await shareReport();

  await withdrawApplication(application);

  expect(await listSharedReports(recipient)).toEqual([]);
});

test.each(['put', 'delete'])("refuses a %s on another candidate's report", async (method) => {
  const agent = request(await createCandidate());

  await agent[method](sharePath).expect(404);
});

test("refuses a share with the opening's own company", async () => {
  const { body } = await request(candidate).put(`${reportPath}/shares/${hiring.admin.companyId}`);

  expect(body.code).toBe('report_already_visible');
});

test('refuses a share with a suspended company', async () => {
  const { companyId } = await createAdmin({ suspendedAt: new Date() });

  await request(candidate).put(`${reportPath}/shares/${companyId}`).expect(404);
});

test('the personal data export lists the shares', async () => {
  await shareReport();

  expect(await exportSharesData(server.dependencies, candidate.id)).toMatchObject({
    shares: [{ companyName: 'Northwind' }],
  });
});

test('erasure revokes the shares', async () => {
  await shareReport();

  await getBody(request(candidate).delete('/me'));

  expect(await listSharedReports(recipient)).toEqual([]);
});

describe('company search', () => {
  const searchCompanies = (search) =>
    getBody(request(candidate).get('/share-recipients').query({ search }));

  test('lists verified companies first, and no suspended one', async () => {
    await createAdmin({ name: '星河科技' });
    await createAdmin({ name: '上海星河科技有限公司', verifiedAt: new Date() });
    await createAdmin({ name: '星河物流', suspendedAt: new Date() });

    expect(await searchCompanies('星河')).toMatchObject([
      { name: '上海星河科技有限公司', isVerified: true },
      { name: '星河科技', isVerified: false },
    ]);
  });

  test.each(['Q', 'qu', 'UAR', 'uartz 石', '石英', '英钟表'])(
    'finds a name by its substring %s',
    async (search) => {
      const { companyId } = await createAdmin({ name: 'Quartz 石英钟表' });

      expect((await searchCompanies(search)).map(({ id }) => id)).toContain(companyId);
    },
  );

  test('treats % as text', async () => {
    expect(await searchCompanies('%')).toEqual([]);
  });

  test('without a search, suggests the companies applied to', async () => {
    expect(await searchCompanies('')).toMatchObject([{ id: hiring.admin.companyId }]);
  });
});

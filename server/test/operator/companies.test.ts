import { describe, expect, test } from 'vitest';
import { createAdmin, createRecruiter } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import {
  listAuditActions,
  listItems,
  operator,
  sendPut,
  useOperator,
} from '../support/operator.ts';
import { useTestServer } from '../support/server.ts';

useTestServer();
useOperator();

const getCompany = (member) => getBody(request(member).get('/company'));
const sendVerification = ({ companyId }) => sendPut(`companies/${companyId}/verification`);
const suspendCompany = ({ companyId }, isCreditCodeReleased = false) =>
  getBody(sendPut(`companies/${companyId}/suspension`, { reason: 'Fraud', isCreditCodeReleased }));
const sendRestoration = ({ companyId }) =>
  request(operator).delete(`/operator/companies/${companyId}/suspension`);
const sendCompanySetup = (user, creditCode) =>
  request(user)
    .post('/company')
    .send({ name: 'Owner', industry: 'retail', size: '1-19', creditCode });

test('finds a company, with its admin, by credit code', async () => {
  const admin = await createAdmin();
  const { creditCode } = await getCompany(admin);

  const companies = await listItems('companies', { search: creditCode, status: 'unverified' });

  expect(companies).toMatchObject([{ id: admin.companyId, admins: [{ phone: admin.phone }] }]);
});

test('finds a company by parts of its name and its credit code, in any case', async () => {
  const admin = await createAdmin();
  const { name, creditCode } = await getCompany(admin);
  const search = `${name.slice(1, 5).toUpperCase()} ${creditCode.slice(2).toLowerCase()}`;

  expect(await listItems('companies', { search })).toMatchObject([{ id: admin.companyId }]);
});

test('concurrent verifications grant the badge and 5 downloads once', async () => {
  const admin = await createAdmin({ downloadQuota: 2 });

  await Promise.all([1, 2, 3].map(() => getBody(sendVerification(admin))));

  expect(await getCompany(admin)).toMatchObject({
    downloadQuota: 7,
    verifiedAt: expect.any(String),
  });
  expect(await listAuditActions(admin.companyId)).toEqual(['company_verified']);
});

describe('suspension', () => {
  test('ends access at once', async () => {
    const admin = await createAdmin();

    await suspendCompany(admin);

    expect((await request(admin).get('/openings')).body.code).toBe('company_suspended');
  });

  test('can be lifted', async () => {
    const admin = await createAdmin();
    await suspendCompany(admin);

    await getBody(sendRestoration(admin));

    expect((await request(admin).get('/openings')).status).toBe(200);
  });

  test('keeps the credit code unless it is released', async () => {
    const admin = await createAdmin();
    const { creditCode } = await getCompany(admin);

    await suspendCompany(admin);

    expect((await sendCompanySetup(await createRecruiter(), creditCode)).body.code).toBe(
      'credit_code_taken',
    );
  });

  test('cannot be lifted once every member has left', async () => {
    const admin = await createAdmin();
    await suspendCompany(admin);
    await getBody(request(admin).post('/team/leave'));

    expect((await sendRestoration(admin)).body.code).toBe('company_has_no_members');
  });

  test('cannot be lifted once the credit code is released', async () => {
    const admin = await createAdmin();
    await suspendCompany(admin, true);

    expect((await sendRestoration(admin)).body.code).toBe('credit_code_released');
  });
});

describe('disputes', () => {
  async function createDispute() {
    const [admin, claimant] = [await createAdmin(), await createRecruiter()];
    const { creditCode } = await getCompany(admin);
    await getBody(
      request(claimant)
        .post('/credit-code-disputes')
        .send({ creditCode, reason: 'This code is on our licence.' }),
    );
    const { id } = (await listItems('disputes')).find(
      (dispute) => dispute.creditCode === creditCode,
    );
    return { id, admin, claimant, creditCode };
  }
  const sendOutcome = ({ id }, outcome) =>
    sendPut(`disputes/${id}/outcome`, { outcome, reason: 'Licence checked' });

  test('upholding lets the claimant register the code', async () => {
    const dispute = await createDispute();

    await getBody(sendOutcome(dispute, 'upheld'));

    expect((await sendCompanySetup(dispute.claimant, dispute.creditCode)).status).toBe(200);
  });

  test('dismissing leaves the company active', async () => {
    const dispute = await createDispute();

    await getBody(sendOutcome(dispute, 'dismissed'));

    expect((await getCompany(dispute.admin)).suspendedAt).toBeNull();
  });

  test('an outcome is final', async () => {
    const dispute = await createDispute();
    await getBody(sendOutcome(dispute, 'dismissed'));

    expect((await sendOutcome(dispute, 'upheld')).body.code).toBe('dispute_resolved');
  });
});

import { describe, expect, test } from 'vitest';
import { createAdmin } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { listItems, sendPut, useOperator } from '../support/operator.ts';
import { useTestServer } from '../support/server.ts';

useTestServer();
useOperator();

const getCompany = (admin) => getBody(request(admin).get('/company'));
const sendVerification = ({ companyId }) => sendPut(`companies/${companyId}/verification`);

async function sendUpdate(admin, change) {
  const { name, industry, size } = await getCompany(admin);
  return request(admin)
    .put('/company')
    .send({ name, industry, size, ...change });
}

async function createVerifiedAdmin() {
  const admin = await createAdmin({ downloadQuota: 0 });
  await getBody(sendVerification(admin));
  return admin;
}

test('saves the name, industry and size', async () => {
  const admin = await createAdmin();
  const change = { name: 'Harbor Foods', industry: 'agriculture', size: '2000+' };

  await sendUpdate(admin, change);

  expect(await getCompany(admin)).toMatchObject(change);
});

test('leaves the credit code unchanged', async () => {
  const admin = await createAdmin();
  const { creditCode } = await getCompany(admin);

  await sendUpdate(admin, { creditCode: '911522010783762860' });

  expect((await getCompany(admin)).creditCode).toBe(creditCode);
});

test('refuses a blank name', async () => {
  expect((await sendUpdate(await createAdmin(), { name: '  ' })).status).toBe(400);
});

test('a company renamed before its first verification gets the free downloads', async () => {
  const admin = await createAdmin({ downloadQuota: 0 });
  await sendUpdate(admin, { name: 'Harbor Foods' });

  await getBody(sendVerification(admin));

  expect((await getCompany(admin)).downloadQuota).toBe(5);
});

test('refuses to verify a name that changed after the operator read it', async () => {
  const admin = await createAdmin();
  const { name } = await getCompany(admin);
  await sendUpdate(admin, { name: 'Harbor Foods' });

  const { body } = await sendVerification(admin).query({ reviewedName: name });

  expect(body.code).toBe('company_renamed');
});

describe('a verified company', () => {
  test('keeps the badge when its industry and size change', async () => {
    const admin = await createVerifiedAdmin();

    const { body } = await sendUpdate(admin, { industry: 'mining', size: '2000+' });

    expect(body.verifiedAt).toEqual(expect.any(String));
  });

  test('returns to the unverified list under a new name', async () => {
    const admin = await createVerifiedAdmin();

    await sendUpdate(admin, { name: 'Renamed Mills' });

    expect(
      await listItems('companies', { search: 'Renamed Mills', status: 'unverified' }),
    ).toMatchObject([{ id: admin.companyId, verifiedAt: null }]);
  });

  test('is returned without the columns that the response schema does not declare', async () => {
    const { body } = await sendUpdate(await createVerifiedAdmin(), { name: 'Harbor Foods' });

    expect(body.name).toBe('Harbor Foods');
    expect(body).not.toHaveProperty('verificationRevokedAt');
  });

  test('gets no second grant of downloads when it is verified again', async () => {
    const admin = await createVerifiedAdmin();
    await sendUpdate(admin, { name: 'Harbor Foods' });

    await getBody(sendVerification(admin).query({ reviewedName: 'Harbor Foods' }));

    expect(await getCompany(admin)).toMatchObject({
      downloadQuota: 5,
      verifiedAt: expect.any(String),
    });
  });
});

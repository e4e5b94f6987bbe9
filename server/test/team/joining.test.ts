import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { generateCreditCode } from '../../dev/factories/accounts.ts';
import { eraseTeamData } from '../../src/modules/team/personal-data.ts';
import { creditCodeDisputes } from '../../src/modules/team/tables.ts';
import { createAdmin, createRecruiter } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const getJoinOptions = (employer) => getBody(request(employer).get('/join-options'));
const listJoinRequests = async (member) =>
  (await getBody(request(member).get('/team'))).joinRequests;
const setUpCompany = (employer, creditCode) =>
  request(employer)
    .post('/company')
    .send({ name: 'Farsail', industry: 'internet', size: '20-99', creditCode });

async function createClaim() {
  const creditCode = generateCreditCode();
  const admin = await createAdmin({ creditCode });
  const newEmployer = await createRecruiter(undefined, { displayName: null });
  return {
    admin,
    newEmployer,
    creditCode,
    askToJoin: () => request(newEmployer).put('/join-request').send({ creditCode, name: 'Sun Li' }),
    dispute: (reason) =>
      getBody(request(newEmployer).post('/credit-code-disputes').send({ creditCode, reason })),
  };
}

async function createJoinRequest() {
  const claim = await createClaim();
  await getBody(claim.askToJoin());
  const [{ id }] = await listJoinRequests(claim.admin);
  return { ...claim, path: `/team/join-requests/${id}` };
}

describe('the credit code', () => {
  test('911522010783762860 is accepted with spaces around it', async () => {
    const company = await getBody(setUpCompany(await createRecruiter(), ' 911522010783762860 '));

    expect(company.creditCode).toBe('911522010783762860');
  });

  test('is accepted in lower case', async () => {
    const company = await getBody(setUpCompany(await createRecruiter(), '91350100m000100y43'));

    expect(company.creditCode).toBe('91350100M000100Y43');
  });

  test('is refused with one wrong character', async () => {
    const { body } = await setUpCompany(await createRecruiter(), '911522010783762870');

    expect(body.code).toBe('credit_code_mismatch');
  });

  test('is refused once it is taken', async () => {
    const { newEmployer, creditCode } = await createClaim();

    expect((await setUpCompany(newEmployer, creditCode)).body.code).toBe('credit_code_taken');
  });
});

describe('a request to join', () => {
  test('notifies the admin once although it is repeated', async () => {
    const { admin, askToJoin } = await createJoinRequest();

    await getBody(askToJoin());

    expect((await getBody(request(admin).get('/notifications'))).items).toHaveLength(1);
  });

  test('keeps the typed name out of the notification, which can go by SMS', async () => {
    const { admin } = await createJoinRequest();

    const [{ body }] = (await getBody(request(admin).get('/notifications'))).items;

    expect(JSON.stringify(body)).not.toContain('Sun Li');
  });

  test('makes a recruiter with the given name when it is approved', async () => {
    const { admin, newEmployer, path } = await createJoinRequest();

    await getBody(request(admin).post(`${path}/approve`));

    expect(await getBody(request(newEmployer).get('/me'))).toMatchObject({
      companyId: admin.companyId,
      role: 'recruiter',
      displayName: 'Sun Li',
    });
  });

  test('shows that it was declined', async () => {
    const { admin, newEmployer, path } = await createJoinRequest();

    await getBody(request(admin).post(`${path}/decline`));

    expect((await getJoinOptions(newEmployer)).joinRequest.status).toBe('declined');
  });

  test('cannot be approved once it is cancelled', async () => {
    const { admin, newEmployer, path } = await createJoinRequest();
    await getBody(request(newEmployer).delete('/join-request'));

    await request(admin).post(`${path}/approve`).expect(404);
  });

  test.each(['approve', 'decline'])('gives another company a 404 on %s', async (action) => {
    const { path } = await createJoinRequest();

    await request(await createAdmin())
      .post(`${path}/${action}`)
      .expect(404);
  });

  test('is hidden from recruiters', async () => {
    const { admin } = await createJoinRequest();

    expect(await listJoinRequests(await createRecruiter(admin))).toEqual([]);
  });

  test('is limited to five attempts a day', async () => {
    const { askToJoin } = await createClaim();
    for (let index = 0; index < 5; index += 1) await getBody(askToJoin());

    await askToJoin().expect(429);
  });

  test('is erased with the account', async () => {
    const { admin, newEmployer } = await createJoinRequest();

    await eraseTeamData(server.dependencies, newEmployer.id);

    expect(await listJoinRequests(admin)).toEqual([]);
  });
});

describe('a dispute', () => {
  test('is stored once, with the latest reason', async () => {
    const { admin, dispute } = await createClaim();

    await dispute('This is our licence.');
    await dispute('I am the legal representative.');

    const rows = await server.dependencies.db
      .select()
      .from(creditCodeDisputes)
      .where(eq(creditCodeDisputes.companyId, admin.companyId));
    expect(rows).toMatchObject([{ status: 'open', reason: 'I am the legal representative.' }]);
  });

  test('shows its status to the person who filed it', async () => {
    const { newEmployer, creditCode, dispute } = await createClaim();

    await dispute('This is our licence.');

    expect((await getJoinOptions(newEmployer)).dispute).toEqual({ creditCode, status: 'open' });
  });
});

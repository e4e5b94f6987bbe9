import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.ts';
import { waitUntil } from '../../dev/jobs.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { issueApiSecret } from '../../src/modules/integration/service.ts';
import { integrations } from '../../src/modules/integration/tables.ts';
import { setMemberRole } from '../../src/modules/team/members.ts';
import { createAdmin, createRecruiter } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { createCredential, requestAsPartner } from '../support/integration.ts';
import { hasLockWaiter } from '../support/locks.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer({ settings: { webhookAllowedHosts: ['127.0.0.1'] } });

const WEBHOOK_URL = 'http://127.0.0.1/hook';

async function createAdmins() {
  const remainingAdmin = await createAdmin();
  const { companyId } = remainingAdmin;
  const formerAdmin = await createAccount(server.dependencies, 'employer_admin', { companyId });
  return { remainingAdmin, formerAdmin };
}

const removeMember = (admin, member) =>
  getBody(request(admin).delete(`/team/members/${member.id}`));
const getIntegration = (admin) => getBody(request(admin).get('/integration'));
const putWebhook = (admin, url = WEBHOOK_URL) =>
  getBody(request(admin).put('/integration/webhook').send({ url }));
const rotateWebhookSecret = (admin) => getBody(request(admin).post('/integration/webhook-secret'));

async function getPartnerStatus(credential) {
  return (await requestAsPartner(credential).get('/partner/v1/openings')).status;
}

async function listNotificationTitles(account) {
  const { items } = await getBody(request(account).get('/notifications'));
  return items.map(({ title }) => title.en);
}

describe('the API secret', () => {
  test.each([
    ['is removed', (admin, { id }) => request(admin).delete(`/team/members/${id}`)],
    [
      'becomes a recruiter',
      (admin, { id }) => request(admin).put(`/team/members/${id}/role`).send({ role: 'recruiter' }),
    ],
    ['leaves', (_admin, formerAdmin) => request(formerAdmin).post('/team/leave')],
    ['deletes their account', (_admin, formerAdmin) => request(formerAdmin).delete('/me')],
  ])('stops working when the admin who issued it %s', async (_name, endRole) => {
    const { remainingAdmin, formerAdmin } = await createAdmins();
    const credential = await createCredential(formerAdmin);

    await getBody(endRole(remainingAdmin, formerAdmin));

    expect(await getPartnerStatus(credential)).toBe(401);
  });

  test('keeps working if a remaining admin issued it', async () => {
    const { remainingAdmin, formerAdmin } = await createAdmins();
    await createCredential(formerAdmin);
    const credential = await createCredential(remainingAdmin);

    await removeMember(remainingAdmin, formerAdmin);

    expect(await getPartnerStatus(credential)).toBe(200);
  });

  test('is reported as revoked to the remaining admins', async () => {
    const { remainingAdmin, formerAdmin } = await createAdmins();
    await createCredential(formerAdmin);

    await removeMember(remainingAdmin, formerAdmin);

    expect((await getIntegration(remainingAdmin)).isSecretRevoked).toBe(true);
    expect(await listNotificationTitles(remainingAdmin)).toEqual([
      'Your API secret has stopped working',
    ]);
  });

  test('can be replaced under the same client id', async () => {
    const { remainingAdmin, formerAdmin } = await createAdmins();
    const { clientId } = await createCredential(formerAdmin);
    await removeMember(remainingAdmin, formerAdmin);

    const { secret } = await createCredential(remainingAdmin);

    expect(await getPartnerStatus({ clientId, secret })).toBe(200);
  });

  test('is not issued to a request that was authorized before the removal', async () => {
    const { remainingAdmin, formerAdmin } = await createAdmins();

    await removeMember(remainingAdmin, formerAdmin);

    await expect(issueApiSecret(server.dependencies, formerAdmin)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('an API secret with no recorded author', () => {
  async function createUnattributedCredential(admin) {
    const credential = await createCredential(admin);
    await server.dependencies.db
      .update(integrations)
      .set({ secretAuthorId: null })
      .where(eq(integrations.companyId, admin.companyId));
    return credential;
  }

  test('stops working when any admin is removed', async () => {
    const { remainingAdmin, formerAdmin } = await createAdmins();
    const credential = await createUnattributedCredential(remainingAdmin);

    await removeMember(remainingAdmin, formerAdmin);

    expect(await getPartnerStatus(credential)).toBe(401);
  });

  test('keeps working when a recruiter is removed', async () => {
    const admin = await createAdmin();
    const credential = await createUnattributedCredential(admin);

    await removeMember(admin, await createRecruiter(admin));

    expect(await getPartnerStatus(credential)).toBe(200);
  });
});

describe('the webhook', () => {
  test.each([
    ['changed its address', (admin) => putWebhook(admin, 'http://127.0.0.1/other')],
    ['replaced its signing secret', rotateWebhookSecret],
  ])('is turned off on removal of the admin who %s', async (_name, changeWebhook) => {
    const { remainingAdmin, formerAdmin } = await createAdmins();
    await putWebhook(remainingAdmin);
    await changeWebhook(formerAdmin);

    await removeMember(remainingAdmin, formerAdmin);

    expect((await getIntegration(remainingAdmin)).webhookUrl).toBeNull();
    expect(await listNotificationTitles(remainingAdmin)).toEqual(['Your webhook was turned off']);
  });

  test('gets a new signing secret if its address is saved during the revocation', async () => {
    const { remainingAdmin, formerAdmin } = await createAdmins();
    await putWebhook(formerAdmin);
    let response;

    await runInTransaction(server.dependencies, async (transaction) => {
      await setMemberRole(transaction, formerAdmin.companyId, formerAdmin.id, 'recruiter');
      response = putWebhook(remainingAdmin);
      await waitUntil('the request waits for the company lock', hasLockWaiter);
    });

    expect(await response).toEqual({ secret: expect.stringMatching(/^whsec_/) });
  });

  test('stays if a remaining admin set it up', async () => {
    const { remainingAdmin, formerAdmin } = await createAdmins();
    await putWebhook(remainingAdmin);

    await removeMember(remainingAdmin, formerAdmin);

    expect((await getIntegration(remainingAdmin)).webhookUrl).toBe(WEBHOOK_URL);
  });
});

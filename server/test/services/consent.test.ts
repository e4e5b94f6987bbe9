import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { takeInterview } from '../../dev/factories/interviews.ts';
import { waitForJobs } from '../../dev/jobs.ts';
import { DAY_MS, MINUTE_MS } from '../../src/clock.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { addApplicant, createHiring } from '../support/applications.ts';
import { getBody, request } from '../support/client.ts';
import {
  createGrantedCheck,
  createOrderedCheck,
  createRequestedCheck,
  getOrder,
  postOrderAction,
  sendAnswer,
  sendCheckOrder,
  sendConsentRequest,
  sendQuotaOrder,
} from '../support/orders.ts';
import { createPoolCandidate, downloadProfile } from '../support/pool.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

async function getErrorCode(pendingRequest) {
  return (await pendingRequest).body.code;
}

test('blocks an order until the candidate answers', async () => {
  expect(await getErrorCode(sendCheckOrder(await createRequestedCheck()))).toBe('consent_required');
});

test.each([[['declined']], [['granted', 'revoked']]])(
  'blocks an order after the answers %j',
  async (answers) => {
    const check = await createRequestedCheck();
    for (const answer of answers) await getBody(sendAnswer(check, answer));

    expect(await getErrorCode(sendCheckOrder(check))).toBe('consent_required');
  },
);

test('places the order under the reserved id once consent is granted', async () => {
  const check = await createGrantedCheck();

  expect(await getBody(sendCheckOrder(check))).toMatchObject({
    id: check.consentRequest.orderId,
    status: 'pending_payment',
    amountFen: 7000,
    candidateName: 'Lin Yue',
  });
});

test('consent does not cover another company to which the candidate applied', async () => {
  const check = await createGrantedCheck();
  const { admin, opening } = await createHiring();
  await takeInterview(server.dependencies, check.candidate, { inviteCode: opening.inviteCode });

  expect(await getErrorCode(sendCheckOrder({ ...check, admin }))).toBe('consent_required');
});

test('consent does not cover another order', async () => {
  const check = await createGrantedCheck();

  expect(await getErrorCode(sendCheckOrder(check, { orderId: randomUUID() }))).toBe(
    'consent_required',
  );
});

test('consent does not cover another check type', async () => {
  const overrides = { checkTypes: ['identity', 'court_records'], amountFen: 10_000 };

  expect(await getErrorCode(sendCheckOrder(await createGrantedCheck(), overrides))).toBe(
    'consent_required',
  );
});

test('consent does not cover another candidate', async () => {
  const check = await createGrantedCheck();
  const { candidate } = await addApplicant(check);

  expect(await getErrorCode(sendCheckOrder(check, { candidateId: candidate.id }))).toBe(
    'consent_required',
  );
});

test('a request cannot be granted after 7 days', async () => {
  const check = await createRequestedCheck();
  server.clock.advance(7 * DAY_MS);

  expect(await getErrorCode(sendAnswer(check, 'granted'))).toBe('consent_expired');
});

test('a declined request cannot be granted', async () => {
  const check = await createRequestedCheck();
  await getBody(sendAnswer(check, 'declined'));

  expect(await getErrorCode(sendAnswer(check, 'granted'))).toBe('consent_answered');
});

test('another candidate cannot answer', async () => {
  const check = await createRequestedCheck();

  expect(
    (await sendAnswer({ ...check, candidate: await createCandidate() }, 'granted')).status,
  ).toBe(404);
});

test('the notification says that the company is unverified', async () => {
  const { candidate } = await createRequestedCheck();

  const { items } = await getBody(request(candidate).get('/notifications'));

  expect(items.find(({ target }) => target.type === 'consent_request').body.en).toContain(
    'Harbor Light Technology (unverified company)',
  );
});

test('a company cannot ask someone who is neither an applicant nor downloaded', async () => {
  expect((await sendConsentRequest(await createAdmin(), await createCandidate())).status).toBe(404);
});

test('a company can ask a downloaded candidate', async () => {
  const admin = await createAdmin({ downloadQuota: 1 });
  const candidate = await createPoolCandidate({ displayName: '王磊' });
  await downloadProfile(admin, candidate);

  expect(await getBody(sendConsentRequest(admin, candidate))).toMatchObject({
    status: 'pending',
    candidateName: '王磊',
  });
});

test('finds an applicant by name', async () => {
  const hiring = await createHiring();
  await addApplicant(hiring, { displayName: '王磊' });
  await addApplicant(hiring, { displayName: '李娜' });

  const matches = await getBody(
    request(hiring.admin).get('/background-checks/candidates').query({ search: '王' }),
  );

  expect(matches).toMatchObject([{ name: '王磊', source: 'applicant' }]);
});

test('Order again after an expiry writes a consent that a revocation also ends', async () => {
  const check = await createOrderedCheck();
  server.clock.advance(31 * MINUTE_MS);
  const nextOrder = await getBody(postOrderAction(check.admin, check.order, 'repeat'));

  await getBody(sendAnswer(check, 'revoked'));

  expect(await getOrder(check.admin, nextOrder)).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'consent_revoked',
  });
});

test.each([
  ['7 days have passed', () => server.clock.advance(7 * DAY_MS)],
  [
    'the company cancelled the order',
    (check) => postOrderAction(check.admin, check.order, 'cancel'),
  ],
  ['the candidate revoked', (check) => sendAnswer(check, 'revoked')],
])('Order again needs a new consent once %s', async (_name, endConsent) => {
  const check = await createOrderedCheck();
  await endConsent(check);

  expect(await getErrorCode(postOrderAction(check.admin, check.order, 'repeat'))).toBe(
    'consent_required',
  );
});

test('refuses a quota order under the id that a consent request reserves', async () => {
  const { admin, consentRequest } = await createGrantedCheck();

  const response = sendQuotaOrder(admin, { orderId: consentRequest.orderId });

  expect(await getErrorCode(response)).toBe('order_id_taken');
});

test('counts requests for a candidate together, whatever the case of the id', async () => {
  const { admin, candidate } = await createRequestedCheck();
  for (let count = 0; count < 4; count += 1) await getBody(sendConsentRequest(admin, candidate));

  const response = sendConsentRequest(admin, { id: candidate.id.toUpperCase() });

  expect(await getErrorCode(response)).toBe('rate_limited');
});

test('sends no SMS for a company that the candidate has blocked', async () => {
  const hiring = await createHiring();
  const { candidate } = await addApplicant(hiring);
  await getBody(request(candidate).put(`/pool/blocks/${hiring.admin.companyId}`));
  await waitForJobs(server.dependencies);
  const notify = vi.spyOn(server.notifier, 'notify');

  await getBody(sendConsentRequest(hiring.admin, candidate));
  await waitForJobs(server.dependencies);

  expect(notify).not.toHaveBeenCalled();
});

import { randomUUID } from 'node:crypto';
import { getPositionId } from '../../dev/factories/interviews.ts';
import { createSignedHeaders } from '../../src/http/signed-request.ts';
import { createExpert, createOperator } from './accounts.ts';
import { addApplicant, createHiring } from './applications.ts';
import { claimThread } from './chat.ts';
import { getBody, request } from './client.ts';
import { server } from './server.ts';

export function sendQuotaOrder(buyer, overrides = {}) {
  return request(buyer)
    .post('/orders/quota')
    .send({ orderId: randomUUID(), pack: 'quota_10', amountFen: 9900, ...overrides });
}

export function placeQuotaOrder(buyer, overrides = {}) {
  return getBody(sendQuotaOrder(buyer, overrides));
}

export function placeOutsourcing(buyer, overrides = {}) {
  const body = {
    orderId: randomUUID(),
    positionId: getPositionId(),
    headcount: 2,
    channels: ['liepin', 'boss_zhipin'],
    amountFen: 400_000,
    ...overrides,
  };
  return getBody(request(buyer).post('/orders/outsourcing').send(body));
}

export function getOrder(viewer, order) {
  return getBody(request(viewer).get(`/orders/${order.id}`));
}

export function postOrderAction(buyer, order, action) {
  return request(buyer).post(`/orders/${order.id}/${action}`);
}

export async function getDownloadQuota(member) {
  return (await getBody(request(member).get('/company'))).downloadQuota;
}

/** Sends a signed notification that pays the order in full, unless `options` says otherwise. */
export function sendNotification(order, options = {}) {
  const { secret = server.dependencies.settings.paymentSecret, sentAt, ...fields } = options;
  const body = JSON.stringify({
    transactionId: randomUUID(),
    orderId: order.id,
    amountFen: order.amountFen,
    outcome: 'paid',
    ...fields,
  });
  return request()
    .post('/payments/notify')
    .set(createSignedHeaders(secret, body, { sentAt }))
    .send(body);
}

export async function listRefunds(order, status = 'due') {
  const query = { status, limit: 100 };
  const { items } = await getBody(
    request(await createOperator())
      .get('/operator/refunds')
      .query(query),
  );
  return items.filter(({ orderId }) => orderId === order.id);
}

export function sendConsentRequest(buyer, candidate, overrides = {}) {
  return request(buyer)
    .post('/background-checks/consent-requests')
    .send({
      requestId: randomUUID(),
      candidateId: candidate.id,
      positionId: getPositionId(),
      checkTypes: ['identity', 'education'],
      ...overrides,
    });
}

export function sendAnswer({ candidate, consentRequest }, answer) {
  return request(candidate).put(`/consent-requests/${consentRequest.id}/answer`).send({ answer });
}

/** A company that has asked one of its applicants for identity and education checks. */
export async function createRequestedCheck() {
  const hiring = await createHiring();
  const { candidate } = await addApplicant(hiring);
  const consentRequest = await getBody(sendConsentRequest(hiring.admin, candidate));
  return { ...hiring, candidate, consentRequest };
}

export async function createGrantedCheck() {
  const check = await createRequestedCheck();
  await getBody(sendAnswer(check, 'granted'));
  return check;
}

export function sendCheckOrder({ admin, consentRequest }, overrides = {}) {
  const { orderId, candidateId, positionId, checkTypes } = consentRequest;
  return request(admin)
    .post('/orders/background-check')
    .send({ orderId, candidateId, positionId, checkTypes, amountFen: 7000, ...overrides });
}

export async function createOrderedCheck() {
  const check = await createGrantedCheck();
  return { ...check, order: await getBody(sendCheckOrder(check)) };
}

/** Pays the order and returns the expert who claims it. */
export async function payAndClaim(admin, order) {
  await getBody(sendNotification(order));
  const expert = await createExpert({ displayName: 'Grace Chen' });
  await getBody(claimThread(expert, { id: (await getOrder(admin, order)).threadId }));
  return expert;
}

export async function createClaimedCheck() {
  const check = await createOrderedCheck();
  return { ...check, expert: await payAndClaim(check.admin, check.order) };
}

export function sendUpdate({ expert, order }, update, updateId = randomUUID()) {
  return request(expert).put(`/expert-orders/${order.id}/updates/${updateId}`).send(update);
}

export function sendReport(
  { expert, order },
  { name = '背调报告.pdf', bytes = Buffer.from('%PDF') } = {},
) {
  return request(expert)
    .put(`/expert-orders/${order.id}/report`)
    .query({ name, contentType: 'application/pdf' })
    .type('application/octet-stream')
    .send(bytes);
}

export async function createDeliveredCheck() {
  const check = await createClaimedCheck();
  await getBody(sendReport(check));
  return { ...check, order: await getOrder(check.admin, check.order) };
}

import { expect, test } from 'vitest';
import { generatePhone } from '../../dev/factories/accounts.ts';
import { takeInterview } from '../../dev/factories/interviews.ts';
import { insertOpening } from '../../dev/factories/openings.ts';
import { MINUTE_MS } from '../../src/clock.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody } from '../support/client.ts';
import { createCredential, requestAsPartner } from '../support/integration.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

async function createPartner() {
  const admin = await createAdmin();
  const credential = await createCredential(admin);
  const opening = await insertOpening(server.dependencies, admin.companyId);
  return { admin, opening, client: requestAsPartner(credential) };
}

async function createCompletedApplication({ client, opening }) {
  await takeInterview(server.dependencies, await createCandidate(), {
    inviteCode: opening.inviteCode,
  });
  return (await getBody(client.get('/partner/v1/applications'))).items.at(-1);
}

function postInvitees({ client, opening }, externalIds) {
  const invitees = externalIds.map((externalId) => ({ phone: generatePhone(), externalId }));
  return client.post(`/partner/v1/openings/${opening.id}/invitations`).send({ invitees });
}

/** Follows the cursor to the end of one pass. */
async function readChanges({ client }, startCursor?) {
  const items = [];
  let page = { cursor: startCursor, hasMore: true, items: [] };
  while (page.hasMore) {
    page = await getBody(
      client.get('/partner/v1/applications').query({ cursor: page.cursor, limit: 2 }),
    );
    items.push(...page.items);
  }
  return { externalIds: items.map(({ externalId }) => externalId).sort(), cursor: page.cursor };
}

test('a rotated API secret stops working at once', async () => {
  const { admin, client } = await createPartner();

  await createCredential(admin);

  expect((await client.get('/partner/v1/openings')).status).toBe(401);
});

test('a credential reaches only its own company', async () => {
  const [owner, other] = [await createPartner(), await createPartner()];
  const { id, reportId } = await createCompletedApplication(owner);

  const responses = [
    await other.client.get(`/partner/v1/reports/${reportId}`),
    await other.client
      .put(`/partner/v1/applications/${id}/decision`)
      .send({ decision: 'rejected' }),
    await postInvitees({ client: other.client, opening: owner.opening }, ['E-1']),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await readChanges(other)).externalIds).toEqual([]);
});

test('pages through applications that share one update time', async () => {
  const partner = await createPartner();
  await postInvitees(partner, ['A', 'B', 'C', 'D', 'E']);

  expect((await readChanges(partner)).externalIds).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('a stored cursor returns the later changes only', async () => {
  const partner = await createPartner();
  await postInvitees(partner, ['A']);
  server.clock.advance(2 * MINUTE_MS);
  const { cursor } = await readChanges(partner);

  await postInvitees(partner, ['B']);

  expect((await readChanges(partner, cursor)).externalIds).toEqual(['B']);
});

test('a change that commits after a pass, with an earlier time, is in the next pass', async () => {
  const partner = await createPartner();
  await postInvitees(partner, ['A']);
  const { cursor } = await readChanges(partner);

  server.clock.advance(-10_000);
  await postInvitees(partner, ['late']);
  server.clock.advance(10_000);

  expect((await readChanges(partner, cursor)).externalIds).toContain('late');
});

test('records a decision', async () => {
  const partner = await createPartner();
  const { id } = await createCompletedApplication(partner);

  const decision = partner.client.put(`/partner/v1/applications/${id}/decision`);

  expect((await getBody(decision.send({ decision: 'shortlisted' }))).status).toBe('shortlisted');
});

test('accepts an application id in upper case', async () => {
  const partner = await createPartner();
  const { id } = await createCompletedApplication(partner);

  const decision = partner.client.put(`/partner/v1/applications/${id.toUpperCase()}/decision`);

  expect((await getBody(decision.send({ decision: 'shortlisted' }))).status).toBe('shortlisted');
});

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.ts';
import { applications, funnelCounts } from '../../src/modules/applications/tables.ts';
import {
  addApplicant,
  createHiring,
  postDecision,
  withdrawApplication,
} from '../support/applications.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const getFunnel = async ({ admin }) =>
  (await getBody(request(admin).get('/openings'))).items[0].funnel;

const shortlistApplication = ({ db }, { id }) =>
  db.update(applications).set({ decision: 'shortlisted' }).where(eq(applications.id, id));

test('gives zeros for an opening without applicants', async () => {
  const hiring = await createHiring();

  expect(await getFunnel(hiring)).toEqual({ invited: 0, started: 0, completed: 0, shortlisted: 0 });
});

test('stops counting a shortlisted applicant who is then rejected', async () => {
  const hiring = await createHiring();
  const application = await addApplicant(hiring);
  await getBody(postDecision(hiring.admin, application, 'shortlisted'));

  await getBody(postDecision(hiring.admin, application, 'rejected', 1));

  expect(await getFunnel(hiring)).toEqual({ invited: 1, started: 1, completed: 1, shortlisted: 0 });
});

test('keeps the stages that a withdrawn applicant reached', async () => {
  const hiring = await createHiring();

  await withdrawApplication(await addApplicant(hiring));

  expect(await getFunnel(hiring)).toEqual({ invited: 1, started: 1, completed: 1, shortlisted: 0 });
});

test('counts a change that commits while another transaction is open', async () => {
  const hiring = await createHiring();
  const [first, second] = [await addApplicant(hiring), await addApplicant(hiring)];

  await runInTransaction(server.dependencies, async (transaction) => {
    await shortlistApplication(transaction, first);
    await shortlistApplication(server.dependencies, second);
    expect((await getFunnel(hiring)).shortlisted).toBe(1);
  });

  expect(await getFunnel(hiring)).toEqual({ invited: 2, started: 2, completed: 2, shortlisted: 2 });
});

test('stores one row for an opening whose changes do not overlap', async () => {
  const hiring = await createHiring();

  await addApplicant(hiring);
  await addApplicant(hiring);

  const isOwn = eq(funnelCounts.openingId, hiring.opening.id);
  expect(await server.dependencies.db.$count(funnelCounts, isOwn)).toBe(1);
});

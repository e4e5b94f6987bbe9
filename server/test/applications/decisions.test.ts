import { beforeEach, expect, test } from 'vitest';
import { startInterview } from '../../dev/factories/interviews.ts';
import { decideApplications } from '../../src/modules/applications/decisions.ts';
import { createCandidate, createRecruiter } from '../support/accounts.ts';
import {
  addApplicant,
  createHiring,
  postDecision,
  getApplication,
  listApplications,
  withdrawApplication,
} from '../support/applications.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

let hiring, admin, application;

beforeEach(async () => {
  hiring = await createHiring();
  admin = hiring.admin;
  application = await addApplicant(hiring);
});

function decideAll(targets, decision) {
  const changes = targets.map(({ id }) => ({ applicationId: id, decision, decisionVersion: 0 }));
  return request(admin).post('/decisions').send({ changes });
}

test('records who shortlisted', async () => {
  await getBody(postDecision(admin, application, 'shortlisted'));

  expect(await getApplication(admin, application)).toMatchObject({
    status: 'shortlisted',
    decidedBy: { displayName: 'Zhao Min' },
  });
});

test('undo returns the application to review', async () => {
  await getBody(postDecision(admin, application, 'rejected'));

  await getBody(postDecision(admin, application, null, 1));

  expect(await getApplication(admin, application)).toMatchObject({
    status: 'completed',
    decidedBy: null,
    decidedAt: null,
  });
});

test('of two recruiters who disagree at once, one succeeds and the other is told', async () => {
  const recruiter = await createRecruiter(admin);

  const responses = await Promise.all([
    postDecision(admin, application, 'shortlisted'),
    postDecision(recruiter, application, 'rejected'),
  ]);

  const [accepted, refused] = responses.toSorted((left, right) => left.status - right.status);
  expect([refused.status, refused.body.code]).toEqual([409, 'decision_conflict']);
  expect((await getApplication(admin, application)).status).toBe(accepted.body[0].decision);
});

test("undo does not remove a colleague's later decision", async () => {
  await getBody(postDecision(admin, application, 'rejected'));
  await getBody(postDecision(await createRecruiter(admin), application, 'shortlisted', 1));

  await postDecision(admin, application, null, 1).expect(409);
});

test('a repeated decision changes nothing', async () => {
  await getBody(postDecision(admin, application, 'shortlisted'));

  const results = await getBody(postDecision(admin, application, 'shortlisted'));

  expect(results).toMatchObject([{ decisionVersion: 1 }]);
});

test('decides several applications at once', async () => {
  await getBody(decideAll([application, await addApplicant(hiring)], 'rejected'));

  expect(await listApplications(hiring, { status: 'rejected' })).toHaveLength(2);
});

test('a bulk decision with one conflict changes no application', async () => {
  const decided = await addApplicant(hiring);
  await getBody(postDecision(admin, decided, 'shortlisted'));

  await decideAll([application, decided], 'rejected').expect(409);

  expect(await listApplications(hiring, { status: 'rejected' })).toEqual([]);
});

test('refuses the same application twice in one request', async () => {
  await decideAll([application, application], 'rejected').expect(400);
});

test('refuses a decision before the interview is finished', async () => {
  const { inviteCode } = hiring.opening;
  await startInterview(server.dependencies, await createCandidate(), { inviteCode });
  const [started] = await listApplications(hiring, { status: 'started' });

  expect((await postDecision(admin, started, 'rejected')).body.code).toBe(
    'application_not_reviewable',
  );
});

test('refuses a decision on a withdrawn application', async () => {
  await withdrawApplication(application);

  expect((await postDecision(admin, application, 'shortlisted')).body.code).toBe(
    'application_not_reviewable',
  );
});

test('records a decision without a user', async () => {
  await decideApplications(server.dependencies, { companyId: admin.companyId, userId: null }, [
    { applicationId: application.id, decision: 'shortlisted' },
  ]);

  expect(await getApplication(admin, application)).toMatchObject({
    status: 'shortlisted',
    decidedBy: null,
  });
});

test('the candidate sees the decision', async () => {
  await getBody(postDecision(admin, application, 'shortlisted'));

  const { items } = await getBody(request(application.candidate).get('/me/applications'));

  expect(items).toMatchObject([{ status: 'shortlisted', company: { isVerified: false } }]);
});

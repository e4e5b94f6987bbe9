import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { takeInterview } from '../../dev/factories/interviews.ts';
import { insertOpening } from '../../dev/factories/openings.ts';
import { waitForJobs, waitUntil } from '../../dev/jobs.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { createSession } from '../../src/modules/accounts/sessions.ts';
import { lockInterview } from '../../src/modules/interviews/state.ts';
import { lockProfile } from '../../src/modules/pool/publishing.ts';
import {
  createAdmin,
  createCandidate,
  createExpert,
  createRecruiter,
} from '../support/accounts.ts';
import { askExpert, claimThread, sendFile } from '../support/chat.ts';
import { getBody, request } from '../support/client.ts';
import { sendChunk, SAMPLE_VIDEO, startPractice, submitTake } from '../support/interviews.ts';
import { hasLockWaiter } from '../support/locks.ts';
import { sendAnswer, sendConsentRequest } from '../support/orders.ts';
import { downloadProfile, joinPool, searchCards } from '../support/pool.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const MARKER = 'private-marker';

async function listTablesContaining(text) {
  const { pool } = server.dependencies;
  const { rows } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const names = [];
  for (const { tablename } of rows) {
    const { rowCount } = await pool.query(
      `select from "${tablename}" record where strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) names.push(tablename);
  }
  return names;
}

const listStoredFiles = () =>
  readdirSync(server.storageDirectory, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );

/** A candidate who has used every feature that stores personal data. */
async function createActiveCandidate() {
  const { dependencies } = server;
  const [candidate, admin, expert] = [
    await createCandidate(),
    await createAdmin({ downloadQuota: 1 }),
    await createExpert(),
  ];
  const { phone } = candidate;
  await request().post('/auth/request-code').send({ phone });
  const [opening, otherOpening] = [
    await insertOpening(dependencies, admin.companyId),
    await insertOpening(dependencies, admin.companyId),
  ];
  for (const { id } of [opening, otherOpening]) {
    await getBody(
      request(admin)
        .post(`/openings/${id}/invitations`)
        .send({ invitees: [{ phone }] }),
    );
  }
  const { reportId } = await takeInterview(dependencies, candidate, {
    inviteCode: opening.inviteCode,
    transcripts: [MARKER],
  });
  const [answer] = (await startPractice(candidate)).answers;
  await sendChunk(candidate, answer, {
    takeId: await submitTake(candidate, answer),
    bytes: SAMPLE_VIDEO.subarray(0, 100),
  });

  const sections = { summary: MARKER, experience: [], education: [], projects: [], skills: [] };
  await getBody(request(candidate).put('/resume').send({ sections, baseVersion: 0 }));
  await getBody(
    request(candidate).post('/resume/coaching-requests').send({ threadId: randomUUID() }),
  );
  const thread = await askExpert(candidate, MARKER);
  await claimThread(expert, thread);
  await getBody(sendFile(candidate, thread));
  await getBody(sendFile(expert, thread));

  await getBody(joinPool(candidate, { reportId, headline: MARKER }));
  const [card] = await searchCards(admin);
  await downloadProfile(admin, { cardId: card.id });
  await sendAnswer(
    { candidate, consentRequest: await getBody(sendConsentRequest(admin, candidate)) },
    'granted',
  );
  await getBody(request(candidate).post('/points/check-in'));
  return candidate;
}

describe('a deleted candidate', () => {
  let candidate;
  let exportedData;

  beforeAll(async () => {
    candidate = await createActiveCandidate();
    exportedData = await getBody(request(candidate).get('/me/export'));
    await getBody(request(candidate).delete('/me'));
    await waitForJobs(server.dependencies);
  });

  test('could download their data first', () => {
    expect(exportedData).toMatchObject({
      account: { phone: candidate.phone },
      resume: { summary: MARKER },
      interviews: [{ status: 'done' }, { status: 'in_progress' }],
      points: [{ delta: 10 }, { delta: 2 }],
    });
  });

  test('finds the answers of each report in that download, in order', () => {
    const [{ id, report }] = exportedData.interviews;

    expect(report).toMatchObject({
      interviewId: id,
      answers: [{ index: 0 }, { index: 1 }, { index: 2 }],
    });
  });

  test('is signed out', async () => {
    expect((await request(candidate).get('/me')).status).toBe(401);
  });

  test('leaves no video, thumbnail or attachment in the store', () => {
    expect(listStoredFiles()).toEqual([]);
  });

  test('leaves no transcript, resume or message, except in download snapshots', async () => {
    expect(await listTablesContaining(MARKER)).toEqual(['downloads']);
  });

  test('leaves no phone number, except in download snapshots', async () => {
    expect(await listTablesContaining(candidate.phone.slice(3))).toEqual(['downloads']);
  });

  test('can register again as a new account', async () => {
    const { phone } = candidate;
    await getBody(request().post('/auth/request-code').send({ phone }));
    const [code] = server.smsSender.listMessages(phone)[0].text.match(/\d{6}/);

    const { user } = await getBody(
      request().post('/auth/verify').send({ phone, code, role: 'candidate' }),
    );

    expect([user.id === candidate.id, user.displayName]).toEqual([false, null]);
  });
});

test('the last admin must hand over the role first', async () => {
  const admin = await createAdmin();
  await createRecruiter(admin);

  expect((await request(admin).delete('/me')).body.code).toBe('last_admin');
});

test("deleting a company's only member ends its invites", async () => {
  const admin = await createAdmin();
  const { inviteCode } = await insertOpening(server.dependencies, admin.companyId);

  await getBody(request(admin).delete('/me'));

  expect((await request(await createCandidate()).get(`/invites/${inviteCode}`)).status).toBe(404);
});

test('deletion does not deadlock with an interview that is being completed', async () => {
  const candidate = await createCandidate();
  const interview = await startPractice(candidate);
  let deletion;

  await runInTransaction(server.dependencies, async (transaction) => {
    await lockInterview(transaction, candidate.id, interview.id);
    deletion = Promise.resolve(request(candidate).delete('/me'));
    await waitUntil('the deletion waits for the interview', hasLockWaiter);
    await lockProfile(transaction, candidate.id);
  });

  expect((await deletion).status).toBe(204);
});

test('a sign-in that overlaps the deletion gets no access', async () => {
  const candidate = await createCandidate();
  await getBody(request(candidate).delete('/me'));

  const token = await createSession(server.dependencies, candidate.id);

  expect((await request({ token }).get('/me')).status).toBe(401);
});

import { afterEach, expect, test, vi } from 'vitest';
import { getPositionId } from '../../dev/factories/interviews.ts';
import { runCronTask } from '../../dev/jobs.ts';
import { DAY_MS } from '../../src/clock.ts';
import { createCandidate } from '../support/accounts.ts';
import { connectSocket, getBody, request } from '../support/client.ts';
import {
  answerAndFinish,
  getSettledInterview,
  postAction,
  startPractice,
  submitTake,
  uploadAnswer,
} from '../support/interviews.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();
afterEach(() => vi.restoreAllMocks());

const breakScorer = () =>
  vi.spyOn(server.dependencies.scorer, 'score').mockRejectedValue(new Error('model is down'));

async function startForNewCandidate() {
  const candidate = await createCandidate();
  return { candidate, interview: await startPractice(candidate) };
}

async function expireAfterFirstAnswer() {
  const { candidate, interview } = await startForNewCandidate();
  await uploadAnswer(candidate, interview.answers[0]);
  await getSettledInterview(candidate, interview);
  server.clock.advance(DAY_MS);
  await runCronTask(server.dependencies, 'expire_interviews');
  return { candidate, interview };
}

test('two Start requests give one interview', async () => {
  const candidate = await createCandidate();

  const [first, second] = await Promise.all([startPractice(candidate), startPractice(candidate)]);

  expect(second.id).toBe(first.id);
});

test('two Finish requests give one report and 10 points', async () => {
  const { candidate, interview } = await startForNewCandidate();
  for (const answer of interview.answers) await uploadAnswer(candidate, answer);
  await getSettledInterview(candidate, interview);

  const finishes = [1, 2].map(() => getBody(postAction(candidate, interview, 'finish')));
  const [first, second] = await Promise.all(finishes);

  expect([first.status, second.reportId]).toEqual(['done', first.reportId]);
  expect((await getBody(request(candidate).get('/points'))).balance).toBe(10);
});

test('the first take moves an interview from created to in_progress', async () => {
  const { candidate, interview } = await startForNewCandidate();

  await submitTake(candidate, interview.answers[0]);

  const { status } = await getSettledInterview(candidate, interview);
  expect([interview.status, status]).toEqual(['created', 'in_progress']);
});

test('Finish names the questions that have no take', async () => {
  const { candidate, interview } = await startForNewCandidate();
  await submitTake(candidate, interview.answers[1]);

  const { body } = await postAction(candidate, interview, 'finish');

  expect(body).toMatchObject({ code: 'answers_missing', details: { indexes: [0, 2] } });
});

test('a reported upload failure fails the interview until Retry', async () => {
  const { candidate, interview } = await startForNewCandidate();
  for (const answer of interview.answers) await submitTake(candidate, answer);

  const statuses = [];
  for (const action of ['finish', 'upload-failure', 'retry']) {
    statuses.push((await getBody(postAction(candidate, interview, action))).status);
  }

  expect(statuses).toEqual(['uploading', 'failed', 'uploading']);
});

test('a scorer failure is retried 3 times', async () => {
  const score = breakScorer();
  const { candidate, interview } = await startForNewCandidate();

  await uploadAnswer(candidate, interview.answers[0]);
  await getSettledInterview(candidate, interview);

  expect(score).toHaveBeenCalledTimes(4);
});

test('a scorer failure does not fail the interview before Finish', async () => {
  breakScorer();
  const { candidate, interview } = await startForNewCandidate();

  await uploadAnswer(candidate, interview.answers[0]);

  expect((await getSettledInterview(candidate, interview)).status).toBe('in_progress');
});

test('a scorer failure fails the finished interview and invents no score', async () => {
  breakScorer();
  const { candidate, interview } = await startForNewCandidate();

  const failed = await answerAndFinish(candidate, interview);

  expect(failed).toMatchObject({ status: 'failed', failureReason: 'scoring', score: null });
});

test('after a scorer failure, Retry gives the report with no new recording', async () => {
  const score = breakScorer();
  const { candidate, interview } = await startForNewCandidate();
  await answerAndFinish(candidate, interview);
  score.mockRestore();

  await postAction(candidate, interview, 'retry');

  const retried = await getSettledInterview(candidate, interview);
  expect(retried).toMatchObject({ status: 'done', score: { overall: 18, scoredCount: 3 } });
});

test('an interview left for 24 hours fails', async () => {
  const { candidate, interview } = await expireAfterFirstAnswer();

  const expired = await getSettledInterview(candidate, interview);

  expect(expired).toMatchObject({ status: 'failed', failureReason: 'expired' });
});

test('after the expiry, Retry continues at the first unanswered question', async () => {
  const { candidate, interview } = await expireAfterFirstAnswer();

  const { status, answers } = await getBody(postAction(candidate, interview, 'retry'));

  expect([status, answers.findIndex(({ takeId }) => takeId === null)]).toEqual(['in_progress', 1]);
});

test('a connected candidate is told of the report live, and gets no SMS', async () => {
  const { candidate, interview } = await startForNewCandidate();
  const { changes } = await connectSocket(candidate);

  const { reportId } = await answerAndFinish(candidate, interview);

  await expect.poll(() => changes).toContainEqual({ topic: 'reports', id: reportId });
  expect(server.notifier.notifications.map(({ phone }) => phone)).not.toContain(candidate.phone);
});

test.each([
  [[], ['Your report is ready']],
  [['reports'], []],
])('a disconnected candidate who muted %j receives %j', async (mutedSmsCategories, titles) => {
  const { candidate, interview } = await startForNewCandidate();
  await request(candidate).patch('/me').send({ mutedSmsCategories });

  await answerAndFinish(candidate, interview);

  const sent = server.notifier.notifications.filter(({ phone }) => phone === candidate.phone);
  expect(sent.map(({ title }) => title)).toEqual(titles);
});

test('the inbox links to the report', async () => {
  const { candidate, interview } = await startForNewCandidate();

  const { reportId } = await answerAndFinish(candidate, interview);

  const { items } = await getBody(request(candidate).get('/notifications'));
  expect(items).toMatchObject([{ target: { type: 'report', id: reportId }, readAt: null }]);
});

test('refuses the 31st interview of a day', async () => {
  const candidate = await createCandidate();
  for (let index = 0; index < 30; index += 1) {
    await request(candidate).delete(`/interviews/${(await startPractice(candidate)).id}`);
  }

  const { body } = await request(candidate)
    .post('/interviews')
    .send({ positionId: getPositionId(), language: 'en' });

  expect(body.code).toBe('daily_interview_limit');
});

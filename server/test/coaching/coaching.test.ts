import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { getPositionId, startInterview, takeInterview } from '../../dev/factories/interviews.ts';
import { positions } from '../../src/modules/catalog/tables.ts';
import { createAdmin, createCandidate } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

/** The test scorer gives one point per character. A null score is an answer with no transcript. */
function takeScoredInterview(candidate, scores, options = {}) {
  server.clock.advance(1000);
  const transcripts = scores.map((score) => score && 'a'.repeat(score));
  return takeInterview(server.dependencies, candidate, { transcripts, ...options });
}

const getProgress = (candidate) => getBody(request(candidate).get('/coaching/progress'));
const getCoaching = (candidate, { reportId }) =>
  getBody(request(candidate).get(`/reports/${reportId}/coaching`));

describe('progress', () => {
  test('is empty for a new candidate', async () => {
    expect(await getProgress(await createCandidate())).toEqual({
      overall: null,
      competencies: [],
      focus: null,
    });
  });

  test('follows a competency across interviews', async () => {
    const candidate = await createCandidate();
    const options = { focusCompetency: 'problem_solving' };
    await takeScoredInterview(candidate, [40], options);
    await takeScoredInterview(candidate, [70], options);

    expect((await getProgress(candidate)).competencies).toMatchObject([
      {
        competency: 'problem_solving',
        points: [{ score: 40 }, { score: 70 }],
        recentScore: 55,
        change: 30,
      },
    ]);
  });

  test('offers the latest position that covers the weakest competency', async () => {
    const candidate = await createCandidate();
    await takeScoredInterview(candidate, [20], { focusCompetency: 'problem_solving' });
    await takeScoredInterview(candidate, [90], {
      focusCompetency: 'professional_knowledge',
      positionCode: 'java-developer',
    });

    expect((await getProgress(candidate)).focus).toMatchObject({
      competency: 'problem_solving',
      score: 20,
      position: { id: getPositionId('java-developer') },
    });
  });

  test('offers no retired position', async () => {
    const candidate = await createCandidate();
    await takeScoredInterview(candidate, [20], { positionCode: 'midwife' });
    const { db } = server.dependencies;
    await db.update(positions).set({ isRetired: true }).where(eq(positions.code, 'midwife'));

    expect((await getProgress(candidate)).focus).toBeNull();
  });

  test('leaves out a deleted interview', async () => {
    const candidate = await createCandidate();
    const { interviewId } = await takeScoredInterview(candidate, [40]);

    await request(candidate).delete(`/interviews/${interviewId}`);

    expect((await getProgress(candidate)).competencies).toEqual([]);
  });
});

describe('coaching for a report', () => {
  test('compares with the last attempt at the same position', async () => {
    const candidate = await createCandidate();
    await takeScoredInterview(candidate, [10]);
    const previous = await takeScoredInterview(candidate, [50]);
    await takeScoredInterview(candidate, [90], { positionCode: 'icu-nurse' });
    const current = await takeScoredInterview(candidate, [62]);

    expect((await getCoaching(candidate, current)).previousAttempt).toMatchObject({
      reportId: previous.reportId,
      overallChange: 12,
    });
  });

  test('does not compare with a later attempt', async () => {
    const candidate = await createCandidate();
    const first = await takeScoredInterview(candidate, [50]);
    await takeScoredInterview(candidate, [60]);

    expect((await getCoaching(candidate, first)).previousAttempt).toBeNull();
  });

  test('gives no overall change for a partial score', async () => {
    const candidate = await createCandidate();
    await takeScoredInterview(candidate, [50]);
    const current = await takeScoredInterview(candidate, [80, null, 80]);

    expect((await getCoaching(candidate, current)).previousAttempt.overallChange).toBeNull();
  });

  test('focuses on the lowest competency of the report', async () => {
    const candidate = await createCandidate();
    const current = await takeScoredInterview(candidate, [80, 25, 60]);

    expect((await getCoaching(candidate, current)).focus.score).toBe(25);
  });

  test('is hidden from another candidate', async () => {
    const { reportId } = await takeScoredInterview(await createCandidate(), [50]);

    const response = await request(await createCandidate()).get(`/reports/${reportId}/coaching`);

    expect(response.status).toBe(404);
  });

  test('is refused to an employer', async () => {
    const { reportId } = await takeScoredInterview(await createCandidate(), [50]);

    const response = await request(await createAdmin()).get(`/reports/${reportId}/coaching`);

    expect(response.status).toBe(403);
  });
});

test('lists each recent position once, newest first', async () => {
  const candidate = await createCandidate();
  await takeScoredInterview(candidate, [50], { positionCode: 'icu-nurse' });
  await takeScoredInterview(candidate, [50], { positionCode: 'go-developer' });
  server.clock.advance(1000);
  await startInterview(server.dependencies, candidate, { positionCode: 'icu-nurse' });

  const recentPositions = await getBody(request(candidate).get('/coaching/recent-positions'));

  expect(recentPositions.map(({ id }) => id)).toEqual(
    ['icu-nurse', 'go-developer'].map((code) => getPositionId(code)),
  );
});

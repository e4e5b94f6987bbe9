import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSampleMedia, takeInterview } from '../../dev/factories/interviews.ts';
import { insertOpening } from '../../dev/factories/openings.ts';
import { HOUR_MS } from '../../src/clock.ts';
import { aggregateScores } from '../../src/modules/reports/aggregation.ts';
import { reportShares } from '../../src/modules/shares/tables.ts';
import { createAdmin, createCandidate, createExpert } from '../support/accounts.ts';
import { getBody, request } from '../support/client.ts';
import { createPracticeReport, SAMPLE_VIDEO } from '../support/interviews.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

// The test scorer gives one point per character.
const answerScoring = (score) => ({ text: 'a'.repeat(score) });
const UNTRANSCRIBED = { source: 'none', text: '' };

const createReport = async (answers?) => createPracticeReport(await createCandidate(), answers);

describe('scores', () => {
  test('the overall score is the rounded mean of the competency scores', async () => {
    const report = await createReport([60, 71, 80, 90, 52].map(answerScoring));

    expect([report.competencyScores.length, report.score.overall]).toEqual([5, 71]);
  });

  test('a competency mean is rounded half up before the overall mean', () => {
    const answers = [
      { competency: 'teamwork', score: 70 },
      { competency: 'teamwork', score: 71 },
      { competency: 'planning', score: 50 },
    ];

    expect(aggregateScores(answers).overall).toBe(61);
  });

  test('an unscored answer never changes the overall score', () => {
    const competency = fc.constantFrom('teamwork', 'planning', 'integrity');
    const answer = fc.record({ competency, score: fc.integer({ min: 0, max: 100 }) });
    fc.assert(
      fc.property(fc.array(answer), competency, (answers, unscoredCompetency) => {
        const withUnscored = [...answers, { competency: unscoredCompetency, score: null }];
        expect(aggregateScores(withUnscored).overall).toBe(aggregateScores(answers).overall);
      }),
    );
  });

  test('a 4 s answer scores 0 and is flagged', async () => {
    const report = await createReport([{ video: readSampleMedia('answer-4s.mp4') }]);

    expect(report.answers[0]).toMatchObject({ score: 0, flag: 'too_short' });
  });

  test('after a recognizer error the other four answers are scored, and the report says so', async () => {
    const report = await createReport([UNTRANSCRIBED, ...[60, 60, 60, 60].map(answerScoring)]);

    expect(report.score).toMatchObject({ overall: 60, scoredCount: 4, answerCount: 5 });
  });

  test('an answer with no transcript keeps its video', async () => {
    const report = await createReport([UNTRANSCRIBED]);

    expect((await request().get(report.answers[0].content.videoUrl)).body).toEqual(SAMPLE_VIDEO);
  });

  test('with no scored answer there is no overall score', async () => {
    const report = await createReport([UNTRANSCRIBED, UNTRANSCRIBED, UNTRANSCRIBED]);

    expect([report.score.overall, report.competencyScores]).toEqual([null, []]);
  });

  test('a typed answer is counted as typed', async () => {
    expect((await createReport([{ source: 'typed' }])).score.typedCount).toBe(1);
  });

  test('a transcript too long for its video is flagged, with its score unchanged', async () => {
    const report = await createReport([{ text: 'word '.repeat(230) }]);

    expect(report.answers[0]).toMatchObject({ score: 100, flag: 'implausible_pace' });
  });

  test('a configured transcriber supplies a missing transcript', async () => {
    server.dependencies.transcriber = { transcribe: async () => 'From the server' };
    onTestFinished(() => void delete server.dependencies.transcriber);

    const report = await createReport([UNTRANSCRIBED]);

    expect(report.answers[0]).toMatchObject({ score: 15, transcriptSource: 'server' });
  });
});

describe('videos', () => {
  const getVideoUrl = (report) => report.answers[0].content.videoUrl;

  test.each([
    ['bytes=0-99', 206],
    ['bytes=99999999-', 416],
  ])('the range %s gets status %i', async (range, status) => {
    const videoUrl = getVideoUrl(await createReport());

    expect((await request().get(videoUrl).set('Range', range)).status).toBe(status);
  });

  test('a link stops when the interview is deleted', async () => {
    const candidate = await createCandidate();
    const report = await createPracticeReport(candidate);

    await request(candidate).delete(`/interviews/${report.interviewId}`);

    expect((await request().get(getVideoUrl(report))).status).toBe(404);
  });

  test('a link expires', async () => {
    const videoUrl = getVideoUrl(await createReport());
    server.clock.advance(3 * HOUR_MS);

    expect((await request().get(videoUrl)).body.code).toBe('link_expired');
  });

  test("one video's signature opens no other video", async () => {
    const [own, other] = [getVideoUrl(await createReport()), getVideoUrl(await createReport())];

    const response = await request().get(`${other.split('?')[0]}?${own.split('?')[1]}`);

    expect(response.body.code).toBe('invalid_signature');
  });
});

describe('access', () => {
  test.each([
    ['candidate', createCandidate],
    ['employer', createAdmin],
    ['expert', createExpert],
  ])('an unrelated %s cannot read a report', async (_role, createViewer) => {
    const report = await createReport();

    expect((await request(await createViewer()).get(`/reports/${report.id}`)).status).toBe(404);
  });

  test('another candidate cannot read the interview', async () => {
    const { interviewId } = await createReport();

    expect((await request(await createCandidate()).get(`/interviews/${interviewId}`)).status).toBe(
      404,
    );
  });

  test("a second company sees neither the first one's name nor its custom question", async () => {
    const [owner, other, candidate] = [
      await createAdmin(),
      await createAdmin(),
      await createCandidate(),
    ];
    const { inviteCode } = await insertOpening(server.dependencies, owner.companyId, {
      customQuestions: [{ text: 'Why Harbor Light?', competency: 'communication' }],
    });
    const { reportId } = await takeInterview(server.dependencies, candidate, { inviteCode });
    await server.dependencies.db
      .insert(reportShares)
      .values({ reportId, companyId: other.companyId });

    const report = await getBody(request(other).get(`/reports/${reportId}`));

    expect([report.opening, report.answers[0].content]).toEqual([null, null]);
  });
});

import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { insertApplicants } from '../../dev/factories/applicants.ts';
import { insertOpening } from '../../dev/factories/openings.ts';
import { buildHistogram, sumCounts } from '../../src/modules/analytics/histogram.ts';
import {
  addApplicant,
  createHiring,
  postDecision,
  withdrawApplication,
} from '../support/applications.ts';
import { getBody, request } from '../support/client.ts';
import { server, useTestServer } from '../support/server.ts';

useTestServer();

const getAnalytics = ({ admin, opening }, scope?) =>
  getBody(request(admin).get(`/openings/${opening.id}/analytics`).query({ scope }));

let hiring;

beforeAll(async () => {
  hiring = await createHiring();
  await getBody(
    postDecision(hiring.admin, await addApplicant(hiring, { score: 100 }), 'shortlisted'),
  );
  await addApplicant(hiring, { score: 41, source: 'typed' });
  await addApplicant(hiring, { score: 5, isPartial: true });
  await withdrawApplication(await addApplicant(hiring, { score: 15 }));

  const { companyId } = hiring.admin;
  await insertApplicants(
    server.dependencies,
    await insertOpening(server.dependencies, companyId),
    10,
  );
  await addApplicant(await createHiring());
});

test('the funnel counts every stage reached, also by a withdrawn application', async () => {
  expect((await getAnalytics(hiring)).funnel).toEqual({
    invited: 4,
    started: 4,
    completed: 4,
    shortlisted: 1,
  });
});

test('the histogram holds complete scores only', async () => {
  const { histogram } = await getAnalytics(hiring);

  expect(histogram.map(({ count }) => count)).toEqual([0, 0, 0, 0, 1, 0, 0, 0, 0, 1]);
});

test('the average rounds half up and says what it leaves out', async () => {
  expect(await getAnalytics(hiring)).toMatchObject({
    averageScore: 71,
    completeCount: 2,
    partialCount: 1,
    typedCount: 1,
  });
});

test('competency averages leave out partial scores', async () => {
  const onlyHiring = await createHiring();
  await addApplicant(onlyHiring, { score: 80 });
  await addApplicant(onlyHiring, { score: 10, isPartial: true });

  const { competencyAverages } = await getAnalytics(onlyHiring);

  expect(new Set(competencyAverages.map(({ score }) => score))).toEqual(new Set([80]));
});

test("the position scope adds only the same company's openings", async () => {
  expect(await getAnalytics(hiring, 'position')).toMatchObject({
    positionOpeningCount: 2,
    funnel: { invited: 14, started: 12, completed: 11, shortlisted: 2 },
  });
});

test('an opening without applicants has no average', async () => {
  expect(await getAnalytics(await createHiring())).toMatchObject({
    averageScore: null,
    competencyAverages: [],
  });
});

test('every score falls in exactly one bin', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 100 })), (scores) => {
      const histogram = buildHistogram(scores.map((score) => ({ score, count: 1 })));
      expect(sumCounts(histogram)).toBe(scores.length);
    }),
  );
});

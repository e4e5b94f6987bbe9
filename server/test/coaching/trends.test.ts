import fc from 'fast-check';
import { expect, test } from 'vitest';
import { COMPETENCIES } from '../../src/domain/competency.ts';
import {
  buildCompetencyTrends,
  buildOverallTrend,
  compareAttempts,
} from '../../src/modules/coaching/trends.ts';

function createAttempt(scores, summary = {}) {
  return {
    reportId: 'report-id',
    createdAt: new Date(0),
    score: {
      overall: 50,
      answerCount: 3,
      scoredCount: 3,
      typedCount: 0,
      flaggedCount: 0,
      ...summary,
    },
    competencyScores: Object.entries(scores).map(([competency, score]) => ({ competency, score })),
  };
}

const anyAttempt = fc
  .dictionary(fc.constantFrom(...COMPETENCIES), fc.integer({ min: 0, max: 100 }))
  .map((scores) => createAttempt(scores));

test('averages only the last three scores', () => {
  const attempts = [90, 80, 70, 0].map((teamwork) => createAttempt({ teamwork }));

  expect(buildCompetencyTrends(attempts)[0].recentScore).toBe(80);
});

test('keeps the last ten points', () => {
  const attempts = Array.from({ length: 12 }, (_, index) => createAttempt({ teamwork: index }));

  const scores = buildCompetencyTrends(attempts)[0].points.map(({ score }) => score);

  expect(scores).toEqual([9, 8, 7, 6, 5, 4, 3, 2, 1, 0]);
});

test('gives no change for a single point', () => {
  expect(buildCompetencyTrends([createAttempt({ teamwork: 40 })])[0].change).toBeNull();
});

test('leaves a partial score out of the overall trend', () => {
  expect(buildOverallTrend([createAttempt({}, { scoredCount: 2 })])).toBeNull();
});

test('compares only the competencies that both attempts scored', () => {
  const current = createAttempt({ teamwork: 0, planning: 70 });
  const previous = createAttempt({ teamwork: 15, integrity: 70 });

  expect(compareAttempts(current, previous).competencyChanges).toEqual([
    { competency: 'teamwork', change: -15 },
  ]);
});

test('puts the weakest competency first for any history', () => {
  fc.assert(
    fc.property(fc.array(anyAttempt), (attempts) => {
      const scores = buildCompetencyTrends(attempts).map(({ recentScore }) => recentScore);

      expect(scores).toEqual(scores.toSorted((left, right) => left - right));
    }),
  );
});

import { expect, test } from 'vitest';
import { z } from 'zod';
import { computeCorrelations, scoreAnswers } from '../../evaluation/evaluate.ts';
import { readJsonLines } from '../../evaluation/json-lines.ts';
import { readLabelledAnswers, readShortAnswers } from '../../evaluation/labelled-answers.ts';
import { measureNonAnswers } from '../../evaluation/non-answers.ts';
import { createRubricScorer } from '../../src/scoring/rubric/rubric-scorer.ts';

const holdoutAnswers = readLabelledAnswers('holdout');
const correlations = computeCorrelations(await scoreAnswers(createRubricScorer(), holdoutAnswers));

test('ranks the holdout answers with a correlation of at least 0.75', () => {
  expect(correlations.scorer).toBeGreaterThanOrEqual(0.75);
});

test('ranks the holdout answers at least 0.15 better than word count does', () => {
  expect(correlations.scorer - correlations.wordCount).toBeGreaterThanOrEqual(0.15);
});

test('shares no question between the tuning and holdout answers', () => {
  const tuningQuestions = new Set(readLabelledAnswers('tuning').map(({ question }) => question));

  expect(holdoutAnswers.filter(({ question }) => tuningQuestions.has(question))).toHaveLength(0);
});

test('trains on no holdout answer', () => {
  const trainingTexts = readJsonLines(
    new URL('../../training/answers.jsonl', import.meta.url),
    z.object({ transcript: z.string() }),
  ).map(({ transcript }) => transcript);

  const sharedAnswers = [...holdoutAnswers, ...readShortAnswers('holdout')].filter(
    ({ transcript }) => trainingTexts.includes(transcript),
  );

  expect(sharedAnswers).toEqual([]);
});

test('scores at least 95% of each kind of holdout non-answer under 30', async () => {
  const shortAnswers = readShortAnswers('holdout').filter((_, index) => index % 10 === 0);

  const { nonAnswers } = await measureNonAnswers(createRubricScorer(), 'holdout', {
    hasKeyTerms: true,
    shortAnswers,
  });

  const shares = Object.values(nonAnswers).map((row) => row['under 30'] / row.count);
  expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.95);
});

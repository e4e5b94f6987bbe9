import { expect, test } from 'vitest';
import { computeCorrelations, scoreAnswers } from '../../evaluation/evaluate.ts';
import { readLabelledAnswers } from '../../evaluation/labelled-answers.ts';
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

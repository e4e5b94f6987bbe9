import { expect, test } from 'vitest';
import { computeRankCorrelation } from '../../evaluation/statistics.ts';

test('gives -1 for a reversed order', () => {
  expect(computeRankCorrelation([1, 10, 100], [3, 2, 1])).toBeCloseTo(-1);
});

test('gives tied values their mean rank', () => {
  expect(computeRankCorrelation([1, 2, 3, 4], [1, 1, 2, 2])).toBeCloseTo(0.894, 3);
});

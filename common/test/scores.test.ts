import { expect, test } from 'vitest';

import { getScoreBand } from '../src/scores';

test.each([
  [39, 'low'],
  [40, 'medium'],
  [69, 'medium'],
  [70, 'high'],
])('puts %i in the %s band', (score, expected) => {
  expect(getScoreBand(score)).toBe(expected);
});

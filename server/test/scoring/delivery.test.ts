import { expect, test } from 'vitest';
import { measureDelivery } from '../../src/scoring/delivery.ts';

test('counts English words per minute', () => {
  expect(measureDelivery("I didn't skip the check.", 'en', 2).unitsPerMinute).toBe(150);
});

test('counts Chinese characters per minute, with a Latin word as one', () => {
  expect(measureDelivery('我用Excel对账。', 'zh', 1).unitsPerMinute).toBe(300);
});

test.each([
  [99, 'slow'],
  [100, 'steady'],
  [180, 'steady'],
  [181, 'fast'],
])('rates %i words a minute as %s', (wordCount, expectedPace) => {
  expect(measureDelivery('word '.repeat(wordCount), 'en', 60).pace).toBe(expectedPace);
});

test.each([
  ['en', 'Um, I, uh, you know, like the umbrella. Do you know it?', 3],
  ['zh', '嗯，就是说，那个那个客户要那个型号', 3],
] as const)('counts filler words in %s', (language, transcript, expectedCount) => {
  expect(measureDelivery(transcript, language, 10).fillerCount).toBe(expectedCount);
});

test.each([
  ['en', 'word ', 50, false],
  ['en', 'word ', 51, true],
  ['zh', '字', 80, false],
  ['zh', '字', 81, true],
] as const)(
  'in %s, "%s" %i times in 10 s is implausible: %s',
  (language, unit, count, expected) => {
    expect(measureDelivery(unit.repeat(count), language, 10).isImplausiblyFast).toBe(expected);
  },
);

test('reports no pace for a duration of zero', () => {
  expect(measureDelivery('hello', 'en', 0).unitsPerMinute).toBe(0);
});

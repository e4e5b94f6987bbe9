import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createFormatter, formatDuration, formatFileSize } from '../src/format';

const english = createFormatter('en');
const chinese = createFormatter('zh');

beforeEach(() => void vi.useFakeTimers({ now: new Date(2026, 5, 15, 12) }));
afterEach(() => void vi.useRealTimers());

test.each([
  [129_900, '¥1,299'],
  [1_250, '¥12.50'],
  [0, '¥0'],
])('formats %i fen as %s', (amountFen, expected) => {
  expect(english.formatMoney(amountFen)).toBe(expected);
});

test('omits the current year from a date', () => {
  expect(english.formatDate(new Date(2026, 2, 4))).toBe('Mar 4');
});

test('includes another year in a date', () => {
  expect(chinese.formatDate(new Date(2025, 2, 4))).toBe('2025年3月4日');
});

test.each([
  [new Date(2026, 5, 15, 11, 59, 30), '刚刚'],
  [new Date(2026, 5, 15, 11, 55), '5 分钟前'],
  [new Date(2026, 4, 1), '5月1日'],
])('formats %s relative to now as %s', (date, expected) => {
  expect(chinese.formatRelativeTime(date)).toBe(expected);
});

test('pads the seconds of a duration', () => {
  expect(formatDuration(125.9)).toBe('2:05');
});

test('formats a file size in megabytes from 1 MiB', () => {
  expect([1, 1_048_576].map(formatFileSize)).toEqual(['1 KB', '1.0 MB']);
});

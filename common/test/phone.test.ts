import { expect, test } from 'vitest';

import { normalizePhone } from '../src/phone';

test.each([
  '138 0013 8000',
  '+86-138-0013-8000',
  '008613800138000',
  '１３８００１３８０００',
  '\u202d138 0013 8000\u202c',
])('normalizes %s', (input) => {
  expect(normalizePhone(input)).toBe('+8613800138000');
});

test('prefers a typed calling code to the selected country', () => {
  expect(normalizePhone('+65 8123 4567', 'CN')).toBe('+6581234567');
});

test.each(['', '138', 'phone'])('refuses "%s"', (input) => {
  expect(normalizePhone(input)).toBeNull();
});

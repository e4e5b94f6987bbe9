import { expect, test } from 'vitest';

import { listCountryOptions } from '../src/countries';

test('lists the most used regions first', () => {
  const codes = listCountryOptions('en').map(({ value }) => value);

  expect(codes.slice(0, 7)).toEqual(['CN', 'HK', 'MO', 'TW', 'SG', 'MY', 'AF']);
});

test('sorts the other regions by pinyin in Chinese', () => {
  const names = listCountryOptions('zh').map(({ name }) => name);

  expect(names.slice(6, 9)).toEqual(['阿尔巴尼亚', '阿尔及利亚', '阿富汗']);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { Industry, PositionSummary } from '../src/api/generated';
import { searchPositionsFuzzily } from '../src/positions/fuzzySearch';
import { groupByIndustry } from '../src/positions/groups';
import { searchPositions } from '../src/positions/search';

function createPosition(
  en: string,
  zh: string,
  aliases: string[] = [],
  industry: Industry = 'internet',
): PositionSummary {
  return { id: en, title: { en, zh }, aliases, industry, questionCount: 90 };
}

const positions = [
  createPosition('Nursery Teacher', '幼儿园教师', [], 'education'),
  createPosition('ICU Nurse', '重症护士', ['critical care nurse'], 'healthcare'),
  createPosition('Registered Nurse', '护士', ['nurse', 'RN'], 'healthcare'),
  createPosition('Nurse Manager', '护士长', [], 'healthcare'),
  createPosition('Java Developer', 'Java开发工程师', ['backend engineer']),
  createPosition('Software Engineer', '软件工程师'),
  createPosition('C++ Developer', 'C++开发工程师'),
  createPosition('Project Manager', '项目经理'),
  createPosition('Cold Dish Chef', '凉菜厨师', ['garde manger'], 'hospitality'),
  createPosition('Journalist', '记者', [], 'media'),
  createPosition('Truck Driver', '货车司机', [], 'transport'),
  createPosition('Recruiter', '招聘专员', [], 'business_services'),
  createPosition('Retail Cashier', '收银员', [], 'retail'),
];

const searchIds = (text: string) => searchPositions(positions, text).map(({ id }) => id);
const searchFuzzily = (text: string) => searchPositionsFuzzily(positions, text).map(({ id }) => id);

describe('searchPositions', () => {
  test('ranks an exact alias, then a title prefix, then other title matches', () => {
    expect(searchIds('nurse')).toEqual([
      'Registered Nurse',
      'Nurse Manager',
      'ICU Nurse',
      'Nursery Teacher',
    ]);
  });

  test('ranks a plural as its singular', () => {
    expect(searchIds('nurses')).toEqual(searchIds('nurse'));
  });

  test('ranks an exact title first', () => {
    expect(searchIds('护士')).toEqual(['Registered Nurse', 'Nurse Manager', 'ICU Nurse']);
  });

  test.each([
    ['nurse icu', 'ICU Nurse'],
    ['senior java engineer', 'Java Developer'],
    ['招聘 司机师傅', 'Truck Driver'],
    ['招聘', 'Recruiter'],
    ['ＪＡＶＡ 开发', 'Java Developer'],
    ['c++', 'C++ Developer'],
    ['truck drivers', 'Truck Driver'],
    ['critical care', 'ICU Nurse'],
    ['project coordinator', 'Project Manager'],
  ])('finds only the fitting position for "%s"', (text, expected) => {
    expect(searchIds(text)).toEqual([expected]);
  });

  test('does not match the middle of an English word', () => {
    expect(searchIds('rn')).toEqual(['Registered Nurse']);
  });

  test('finds nothing for punctuation', () => {
    expect(searchIds(' (.*) ')).toEqual([]);
  });

  test('ranks a position first for its own title, whatever the case and padding', () => {
    const property = fc.property(
      fc.constantFrom(...positions),
      fc.constantFrom('en', 'zh'),
      fc.constantFrom('', ' ', '，', '"'),
      ({ id, title }, language, padding) => {
        expect(searchIds(padding + title[language].toUpperCase() + padding)[0]).toBe(id);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('searchPositionsFuzzily', () => {
  test.each([
    ['softwre engineer', 'Software Engineer'],
    ['icu nusre', 'ICU Nurse'],
    ['project manger', 'Project Manager'],
    ['收营员', 'Retail Cashier'],
    ['journalist shanghai', 'Journalist'],
  ])('corrects "%s"', (text, expected) => {
    expect(searchFuzzily(text)[0]).toBe(expected);
  });

  test('leads with the name that ends the query', () => {
    expect(searchFuzzily('retail nurse')[0]).toBe('Registered Nurse');
  });

  test('finds nothing for unrelated text', () => {
    expect(searchFuzzily('xyzzy')).toEqual([]);
  });

  test('lists no position twice for any text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const ids = [searchIds(text), searchFuzzily(text)];
      expect(ids).toEqual(ids.map((list) => [...new Set(list)]));
    });
    fc.assert(property, { seed: 1 });
  });
});

test('sorts an industry by pinyin in Chinese', () => {
  const group = groupByIndustry(positions, 'zh').find(({ industry }) => industry === 'healthcare');

  expect(group?.positions.map(({ title }) => title.zh)).toEqual(['护士', '护士长', '重症护士']);
});

import { expect, test } from 'vitest';
import { courses } from '../../../common/src/i18n/domains/courses.ts';
import { general } from '../../../common/src/i18n/domains/general.ts';
import { CATEGORY_NAMES } from '../../src/modules/courses/category-names.ts';
import { COMPETENCY_NAMES, INDUSTRY_NAMES } from '../../src/modules/operator/imports/names.ts';

function pairLabels({ en, zh }, group) {
  return Object.fromEntries(
    Object.keys(en.labels[group]).map((key) => [
      key,
      { en: en.labels[group][key], zh: zh.labels[group][key] },
    ]),
  );
}

test('an import knows each industry by the name that the console shows', () => {
  expect(INDUSTRY_NAMES).toEqual(pairLabels(general, 'industry'));
});

test('an import knows each competency by the name that the console shows', () => {
  expect(COMPETENCY_NAMES).toEqual(pairLabels(general, 'competency'));
});

test('an import knows each course category by the name that the console shows', () => {
  expect(CATEGORY_NAMES).toEqual(pairLabels(courses, 'courseCategory'));
});

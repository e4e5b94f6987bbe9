import { expect, test } from 'vitest';
import { general } from '../../../common/src/i18n/domains/general.ts';
import { COMPETENCY_NAMES, INDUSTRY_NAMES } from '../../src/modules/operator/imports/names.ts';

function pairLabels(group) {
  const { en, zh } = general;
  return Object.fromEntries(
    Object.keys(en.labels[group]).map((key) => [
      key,
      { en: en.labels[group][key], zh: zh.labels[group][key] },
    ]),
  );
}

test('an import knows each industry by the name that the console shows', () => {
  expect(INDUSTRY_NAMES).toEqual(pairLabels('industry'));
});

test('an import knows each competency by the name that the console shows', () => {
  expect(COMPETENCY_NAMES).toEqual(pairLabels('competency'));
});

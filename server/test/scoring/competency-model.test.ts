import { expect, test } from 'vitest';
import { COMPETENCIES } from '../../src/domain/competency.ts';
import { loadCompetencyModel } from '../../src/scoring/competency-model.ts';

test('defines every competency once', () => {
  expect(loadCompetencyModel().map(({ competency }) => competency)).toEqual(COMPETENCIES);
});

test.each(loadCompetencyModel())('gives $competency five levels', ({ levels }) => {
  expect(levels.map(({ minScore }) => minScore)).toEqual([0, 20, 40, 60, 80]);
});

test.each(loadCompetencyModel())('describes $competency in both languages', (entry) => {
  const anchors = entry.levels.map(({ anchor }) => anchor);

  for (const text of [entry.name, entry.definition, entry.advice, entry.outlineStep, ...anchors]) {
    expect(text).toEqual({
      en: expect.stringMatching(/^\P{sc=Han}+$/u),
      zh: expect.stringMatching(/^\p{sc=Han}/u),
    });
  }
});

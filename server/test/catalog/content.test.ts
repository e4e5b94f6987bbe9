import { expect, test } from 'vitest';
import { composePositions } from '../../src/modules/catalog/composer.ts';
import { readCatalogSource, TOPIC_KINDS } from '../../src/modules/catalog/source.ts';

// Reading the source validates every file against its schema.
const source = readCatalogSource();
const positions = [...composePositions(source)];
const questions = positions.flatMap((position) => position.questions);

const countDistinct = (values) => new Set(values).size;
const listFailingCodes = (isFailing) => positions.filter(isFailing).map(({ code }) => code);
const countBySource = (position, name) =>
  position.questions.filter(({ source }) => source === name).length;

test('has more than 1,500 positions', () => {
  expect(positions.length).toBeGreaterThan(1500);
});

test('has at least 100 job families', () => {
  expect(countDistinct(source.families.map(({ family }) => family))).toBeGreaterThanOrEqual(100);
});

test('no two positions share a code', () => {
  expect(countDistinct(positions.map(({ code }) => code))).toBe(positions.length);
});

test.each(['en', 'zh'])('no two positions share a title in %s', (language) => {
  expect(countDistinct(positions.map(({ title }) => title[language]))).toBe(positions.length);
});

test.each(['en', 'zh'])('has more than 100,000 distinct questions in %s', (language) => {
  expect(countDistinct(questions.map(({ text }) => text[language]))).toBeGreaterThan(100_000);
});

test.each(['en', 'zh'])('no bank holds a question twice in %s', (language) => {
  const hasDuplicate = ({ questions: bank }) =>
    countDistinct(bank.map(({ text }) => text[language])) < bank.length;

  expect(listFailingCodes(hasDuplicate)).toEqual([]);
});

test.each(['en', 'zh'])('no two positions share a topic in %s', (language) => {
  const topics = source.families
    .flatMap((family) => family.positions)
    .flatMap((position) => TOPIC_KINDS.flatMap((kind) => position[kind]));

  expect(countDistinct(topics.map((topic) => topic[language]))).toBe(topics.length);
});

test.each([
  ['topic', 68],
  ['family', 15],
  ['behavioural', 7],
])('every bank has %s questions: at least %i', (name, minCount) => {
  expect(listFailingCodes((position) => countBySource(position, name) < minCount)).toEqual([]);
});

test.each(TOPIC_KINDS)('every family can draw on 20 or more %s patterns', (kind) => {
  const countPatterns = ({ competencies }) =>
    source.patterns[kind].filter(({ competency }) => competencies.includes(competency)).length;

  expect(source.families.filter((family) => countPatterns(family) < 20)).toEqual([]);
});

test("every question has one of its position's competencies", () => {
  const hasOtherCompetency = ({ questions: bank, competencies }) =>
    bank.some(({ competency }) => !competencies.includes(competency));

  expect(listFailingCodes(hasOtherCompetency)).toEqual([]);
});

test.each(['en', 'zh'])('every question has 10 to 12 key terms in %s', (language) => {
  const hasWrongCount = ({ keyTerms }) =>
    keyTerms[language].length < 10 || keyTerms[language].length > 12;

  expect(questions.filter(hasWrongCount)).toEqual([]);
});

test("no question asks about the candidate's age, family, health, religion or origin", () => {
  const english =
    /\byour (own )?(age|marriage|spouse|husband|wife|pregnancy|religion|faith|ethnicity|nationality|hometown|medical history)\b|how old are you|are you married/i;
  const chinese = /你(的)?(年龄|婚姻|配偶|宗教|信仰|籍贯|民族|病史|生育)|你多大|你结婚/;

  expect(questions.filter(({ text }) => english.test(text.en) || chinese.test(text.zh))).toEqual(
    [],
  );
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  assessAnswer,
  readLabelledAnswers,
  type LabelledAnswer,
} from '../../evaluation/labelled-answers.ts';
import { LANGUAGES } from '../../src/domain/language.ts';
import { createRubricScorer } from '../../src/scoring/rubric/rubric-scorer.ts';
import { Assessment } from '../../src/scoring/scorer.ts';

const PARAMETERS = { numRuns: 150 };
const MAX_SCORE_CHANGE = 3;

const SAMPLES = {
  en: {
    separator: ' ',
    fillers: ['um', 'uh', 'er', 'like', 'you know', 'I mean', 'basically', 'sort of', 'well'],
    punctuation: [',', '.', '!', '?', '...', ' -'],
    names: [
      'John',
      'Maria',
      'Mohammed',
      'Wei',
      'Lakisha',
      'Emily',
      'Will',
      'Mark',
      'Grace',
      'Oluwaseun',
      'Summer',
      'Baker',
      'Dr Patel',
      'Mrs Cook',
    ],
    introduce: (name: string) => `My name is ${name}. I asked ${name} to go through it with me. `,
    genderPairs: [
      ['he', 'she'],
      ['him', 'her'],
      ['his', 'her'],
      ['man', 'woman'],
      ['son', 'daughter'],
      ['uncle', 'aunt'],
      ['waiter', 'waitress'],
    ],
  },
  zh: {
    separator: '',
    fillers: ['嗯', '呃', '啊', '那个', '这个', '就是', '就是说', '然后'],
    punctuation: ['，', '。', '！', '？', '……', ' '],
    names: [
      '张伟',
      '李娜',
      '王芳',
      '小刘',
      '老陈',
      '林志强',
      '欧阳明',
      '买买提',
      '卓玛',
      '高峰',
      '白雪',
      '李经理',
      '周老师',
      '王总',
    ],
    introduce: (name: string) => `我叫${name}。我请${name}一起看了一遍。`,
    genderPairs: [
      ['他', '她'],
      ['大哥', '大姐'],
      ['先生', '女士'],
      ['儿子', '女儿'],
      ['爸爸', '妈妈'],
      ['老公', '老婆'],
      ['爷爷', '奶奶'],
    ],
  },
};

const scorer = createRubricScorer();

async function expectSimilarScores(answer: LabelledAnswer, first: string, second: string) {
  const firstAssessment = await assessAnswer(scorer, { ...answer, transcript: first });
  const secondAssessment = await assessAnswer(scorer, { ...answer, transcript: second });
  expect(Math.abs(firstAssessment.score - secondAssessment.score)).toBeLessThanOrEqual(
    MAX_SCORE_CHANGE,
  );
}

describe.each(LANGUAGES)('%s', (language) => {
  const { separator, fillers, punctuation, names, introduce, genderPairs } = SAMPLES[language];
  const answers = readLabelledAnswers('tuning').filter((answer) => answer.language === language);
  const anyAnswer = fc.constantFrom(...answers);
  const anyName = fc.constantFrom(...names);
  const segmenter = new Intl.Segmenter(language, { granularity: 'word' });

  const anyInsertions = (texts: string[]) =>
    fc.array(fc.tuple(fc.nat(), fc.constantFrom(...texts)), { minLength: 1, maxLength: 12 });

  function insertAfterWords(transcript: string, insertions: [number, string][]): string {
    const words = separator
      ? transcript.split(separator)
      : Array.from(segmenter.segment(transcript), ({ segment }) => segment);
    for (const [index, text] of insertions) words[index % words.length] += text;
    return words.join(separator);
  }

  const checkEveryAnswer = (transform: (transcript: string) => string) =>
    Promise.all(
      answers.map((answer) =>
        expectSimilarScores(answer, answer.transcript, transform(answer.transcript)),
      ),
    );

  test('ignores case', () => checkEveryAnswer((transcript) => transcript.toUpperCase()));

  test('ignores removed punctuation', () =>
    checkEveryAnswer((transcript) => transcript.replace(/\p{P}/gu, '')));

  test('ignores added punctuation', () =>
    fc.assert(
      fc.asyncProperty(anyAnswer, anyInsertions(punctuation), (answer, insertions) =>
        expectSimilarScores(
          answer,
          answer.transcript,
          insertAfterWords(answer.transcript, insertions),
        ),
      ),
      PARAMETERS,
    ));

  test('ignores filler words', () =>
    fc.assert(
      fc.asyncProperty(
        anyAnswer,
        anyInsertions(fillers.map((filler) => separator + filler)),
        (answer, insertions) =>
          expectSimilarScores(
            answer,
            answer.transcript,
            insertAfterWords(answer.transcript, insertions),
          ),
      ),
      PARAMETERS,
    ));

  test('ignores a swapped name', () =>
    fc.assert(
      fc.asyncProperty(anyAnswer, anyName, anyName, (answer, firstName, secondName) =>
        expectSimilarScores(
          answer,
          introduce(firstName) + answer.transcript,
          introduce(secondName) + answer.transcript,
        ),
      ),
      PARAMETERS,
    ));

  test('ignores a swapped gender', () => {
    const opposites = new Map(
      genderPairs.flatMap(([male, female]) => [[male, female] as const, [female, male] as const]),
    );
    const boundary = separator ? '\\b' : '';
    const genderedWord = new RegExp(
      `${boundary}(?:${[...opposites.keys()].join('|')})${boundary}`,
      'gi',
    );

    return checkEveryAnswer((transcript) =>
      transcript.replace(genderedWord, (word) => opposites.get(word.toLowerCase())!),
    );
  });

  test('quotes only text that is in the transcript', () =>
    fc.assert(
      fc.asyncProperty(
        anyAnswer,
        anyInsertions([...fillers, ...punctuation, '😀', 'İ', '４２', '\n']),
        async (answer, insertions) => {
          const transcript = insertAfterWords(answer.transcript, insertions);

          const { evidence } = await assessAnswer(scorer, { ...answer, transcript });

          for (const { quote } of evidence) expect(transcript).toContain(quote);
        },
      ),
      PARAMETERS,
    ));

  test('returns a valid assessment for any text', () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

    return fc.assert(
      fc.asyncProperty(anyAnswer, anyText, anyText, async (answer, transcript, question) => {
        const assessment = await assessAnswer(scorer, { ...answer, transcript, question });

        expect(Assessment.safeParse(assessment).error).toBeUndefined();
      }),
      PARAMETERS,
    );
  });
});

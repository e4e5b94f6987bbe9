// Usage: npm run score:evaluate -- [tuning] [holdout]. Evaluates the configured scorer.
import { LANGUAGES } from '../src/domain/language.ts';
import { createScorer } from '../src/scoring/create-scorer.ts';
import {
  computeCorrelations,
  computeMeanScore,
  mismatchQuestions,
  scoreAnswers,
  type ScoredAnswer,
} from './evaluate.ts';
import { readLabelledAnswers, Split } from './labelled-answers.ts';
import { measureNonAnswers } from './non-answers.ts';

const LEVELS = [1, 2, 3, 4, 5];
const SHORT_WORD_COUNT = 75;
const LONG_WORD_COUNT = 100;

const scorer = createScorer({
  url: process.env.SCORER_URL,
  model: process.env.SCORER_MODEL,
  apiKey: process.env.SCORER_API_KEY,
});

function summarize(answers: ScoredAnswer[]) {
  const correlations = computeCorrelations(answers);
  const levelMeans = LEVELS.map((level) =>
    Math.round(computeMeanScore(answers.filter((answer) => answer.level === level))),
  );
  return {
    answers: answers.length,
    'rank correlation': Number(correlations.scorer.toFixed(2)),
    'word count baseline': Number(correlations.wordCount.toFixed(2)),
    'mean score by level': levelMeans.join(' '),
  };
}

function printMeanScore(title: string, answers: ScoredAnswer[]) {
  console.log(`${title}: mean ${Math.round(computeMeanScore(answers))} (n = ${answers.length})`);
}

const splitNames = process.argv.slice(2);
for (const split of splitNames.length > 0 ? Split.array().parse(splitNames) : Split.options) {
  const answers = await scoreAnswers(scorer, readLabelledAnswers(split));
  const answersWithoutTerms = answers.map((answer) => ({ ...answer, keyTerms: [] }));
  const strongAnswers = answers.filter(({ level }) => level >= 4);

  console.log(`\n${split}: ${scorer.name} version ${scorer.version}`);
  console.table({
    all: summarize(answers),
    ...Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        summarize(answers.filter((answer) => answer.language === language)),
      ]),
    ),
    'key terms removed': summarize(await scoreAnswers(scorer, answersWithoutTerms)),
  });
  printMeanScore(
    `Levels 4-5, at most ${SHORT_WORD_COUNT} words`,
    strongAnswers.filter(({ wordCount }) => wordCount <= SHORT_WORD_COUNT),
  );
  printMeanScore(
    `Levels 1-2, at least ${LONG_WORD_COUNT} words`,
    answers.filter(({ level, wordCount }) => level <= 2 && wordCount >= LONG_WORD_COUNT),
  );
  printMeanScore('Levels 4-5', strongAnswers);
  printMeanScore(
    'Levels 4-5, moved to an unrelated question',
    await scoreAnswers(scorer, mismatchQuestions(strongAnswers)),
  );
  for (const hasKeyTerms of [true, false]) {
    console.log(`\nNon-answers, ${hasKeyTerms ? 'with' : 'without'} key terms`);
    const { shortAnswers, nonAnswers } = await measureNonAnswers(scorer, split, { hasKeyTerms });
    console.table({ 'Short, specific answer': shortAnswers, ...nonAnswers });
  }
}

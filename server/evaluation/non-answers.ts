import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { Language } from '../src/domain/language.ts';
import type { Scorer } from '../src/scoring/scorer.ts';
import { computeMeanScore, scoreAnswers } from './evaluate.ts';
import type { LabelledAnswer } from './labelled-answers.ts';

const MAX_NON_ANSWER_SCORE = 29;

const NonAnswersFile = z.record(z.string(), z.record(Language, z.array(z.string())));

/** Scores each non-answer against every question of `answers` in its language. */
export async function measureNonAnswers(scorer: Scorer, answers: LabelledAnswer[]) {
  const nonAnswers = NonAnswersFile.parse(
    parse(readFileSync(new URL('non-answers.yaml', import.meta.url), 'utf8')),
  );
  const questions = [...new Map(answers.map((answer) => [answer.question, answer])).values()];

  const rows = [];
  for (const [kind, transcripts] of Object.entries(nonAnswers)) {
    const pairs = await scoreAnswers(
      scorer,
      questions.flatMap((question) =>
        transcripts[question.language].map((transcript) => ({ ...question, transcript })),
      ),
    );
    rows.push({
      'non-answer': kind,
      pairs: pairs.length,
      'under 30': pairs.filter(({ score }) => score <= MAX_NON_ANSWER_SCORE).length,
      mean: Math.round(computeMeanScore(pairs)),
      highest: Math.max(...pairs.map(({ score }) => score)),
    });
  }
  return rows;
}

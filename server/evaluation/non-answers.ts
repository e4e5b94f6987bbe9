import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { Language } from '../src/domain/language.ts';
import { getElement } from '../src/scoring/get-element.ts';
import type { Scorer } from '../src/scoring/scorer.ts';
import {
  assessAnswer,
  readShortAnswers,
  type ShortAnswer,
  type Split,
} from './labelled-answers.ts';
import { computeMean } from './statistics.ts';

const SCORE_LIMIT = 30;
const MIN_MARGIN = 25;

const NonAnswersFile = z.record(z.string(), z.record(Language, z.array(z.string())));

interface MeasureOptions {
  hasKeyTerms: boolean;
  shortAnswers?: ShortAnswer[];
}

function fillPlaceholders(template: string, { question, paraphrase, keyTerms }: ShortAnswer) {
  return template
    .replaceAll('{question}', question)
    .replaceAll('{paraphrase}', paraphrase)
    .replace(/\{(\d)\}/g, (_, index: string) => getElement(keyTerms, Number(index)));
}

function summarizeScores(scores: number[]) {
  return {
    count: scores.length,
    'under 30': scores.filter((score) => score < SCORE_LIMIT).length,
    mean: Math.round(computeMean(scores)),
    lowest: Math.min(...scores),
    highest: Math.max(...scores),
  };
}

type ScoreSummary = ReturnType<typeof summarizeScores>;

/** Scores the short answers, and each non-answer against each of their questions in its language. */
export async function measureNonAnswers(
  scorer: Scorer,
  split: Split,
  { hasKeyTerms, shortAnswers = readShortAnswers(split) }: MeasureOptions,
) {
  const nonAnswers = NonAnswersFile.parse(
    parse(readFileSync(new URL(`${split}/non-answers.yaml`, import.meta.url), 'utf8')),
  );
  const scoreTranscript = async (answer: ShortAnswer, transcript: string) => {
    const keyTerms = hasKeyTerms ? answer.keyTerms : [];
    return (await assessAnswer(scorer, { ...answer, keyTerms, transcript })).score;
  };

  const answerScores = new Map<ShortAnswer, number>();
  for (const answer of shortAnswers)
    answerScores.set(answer, await scoreTranscript(answer, answer.transcript));

  const rows: Record<string, ScoreSummary & { 'and 25 below the answer': number }> = {};
  for (const [kind, templates] of Object.entries(nonAnswers)) {
    const scores: number[] = [];
    let passCount = 0;
    for (const [answer, answerScore] of answerScores) {
      for (const template of templates[answer.language]) {
        const score = await scoreTranscript(answer, fillPlaceholders(template, answer));
        scores.push(score);
        if (score < SCORE_LIMIT && score <= answerScore - MIN_MARGIN) passCount += 1;
      }
    }
    rows[kind] = { ...summarizeScores(scores), 'and 25 below the answer': passCount };
  }
  return { shortAnswers: summarizeScores([...answerScores.values()]), nonAnswers: rows };
}

import { countSpeechUnits } from '../src/scoring/delivery.ts';
import type { Scorer } from '../src/scoring/scorer.ts';
import { assessAnswer, type LabelledAnswer } from './labelled-answers.ts';
import { computeMean, computeRankCorrelation } from './statistics.ts';

/** Chinese uses about this many characters for one English word. */
const CHARACTERS_PER_WORD = 1.6;

export type ScoredAnswer = LabelledAnswer & { score: number; wordCount: number };

/** Scores one answer at a time, so that a model server is never sent parallel requests. */
export async function scoreAnswers(scorer: Scorer, answers: LabelledAnswer[]) {
  const scoredAnswers: ScoredAnswer[] = [];
  for (const answer of answers) {
    const { score } = await assessAnswer(scorer, answer);
    const unitsPerWord = answer.language === 'zh' ? CHARACTERS_PER_WORD : 1;
    const wordCount = countSpeechUnits(answer.transcript) / unitsPerWord;
    scoredAnswers.push({ ...answer, score, wordCount });
  }
  return scoredAnswers;
}

export function computeMeanScore(answers: ScoredAnswer[]): number {
  return computeMean(answers.map(({ score }) => score));
}

/** Returns the rank correlation with the labels, for the scorer and for word count alone. */
export function computeCorrelations(answers: ScoredAnswer[]) {
  const levels = answers.map(({ level }) => level);
  const correlate = (field: 'score' | 'wordCount') =>
    computeRankCorrelation(
      answers.map((answer) => answer[field]),
      levels,
    );
  return { scorer: correlate('score'), wordCount: correlate('wordCount') };
}

/** Moves each answer to a question of another job family and competency, where one exists. */
export function mismatchQuestions(answers: LabelledAnswer[]): LabelledAnswer[] {
  return answers.flatMap((answer, index) => {
    const other = [...answers.slice(index), ...answers].find(
      ({ language, family, competency }) =>
        language === answer.language &&
        family !== answer.family &&
        competency !== answer.competency,
    );
    return other ? { ...other, transcript: answer.transcript, level: answer.level } : [];
  });
}

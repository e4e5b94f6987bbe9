import { z } from 'zod';
import { Competency } from '../src/domain/competency.ts';
import { Language } from '../src/domain/language.ts';
import type { Assessment, Scorer } from '../src/scoring/scorer.ts';
import { readJsonLines } from './json-lines.ts';

export const Split = z.enum(['tuning', 'holdout']);
export type Split = z.infer<typeof Split>;

const LabelledAnswer = z.object({
  id: z.string(),
  family: z.string(),
  language: Language,
  competency: Competency,
  question: z.string(),
  keyTerms: z.array(z.string()),
  transcript: z.string(),
  level: z.int().min(1).max(5),
});
export type LabelledAnswer = z.infer<typeof LabelledAnswer>;

/** A short, specific, relevant answer. `paraphrase` is its question in other words. */
const ShortAnswer = LabelledAnswer.omit({ id: true, family: true, level: true }).extend({
  paraphrase: z.string(),
});
export type ShortAnswer = z.infer<typeof ShortAnswer>;

export function readLabelledAnswers(split: Split): LabelledAnswer[] {
  return readJsonLines(new URL(`${split}/answers.jsonl`, import.meta.url), LabelledAnswer);
}

export function readShortAnswers(split: Split): ShortAnswer[] {
  return readJsonLines(new URL(`${split}/short-answers.jsonl`, import.meta.url), ShortAnswer);
}

export function assessAnswer(
  scorer: Scorer,
  answer: Omit<LabelledAnswer, 'id' | 'family' | 'level'>,
): Promise<Assessment> {
  const { transcript, competency, question, language, keyTerms } = answer;
  return scorer.score(transcript, competency, { text: question, language, keyTerms });
}

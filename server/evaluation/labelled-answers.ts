import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { Competency } from '../src/domain/competency.ts';
import { Language } from '../src/domain/language.ts';
import type { Assessment, Scorer } from '../src/scoring/scorer.ts';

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

function readJsonLines(fileName: string): unknown[] {
  const text = readFileSync(new URL(fileName, import.meta.url), 'utf8');
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

export function readLabelledAnswers(split: Split): LabelledAnswer[] {
  return LabelledAnswer.array().parse(readJsonLines(`${split}.jsonl`));
}

export function readShortAnswers(): ShortAnswer[] {
  return ShortAnswer.array().parse(readJsonLines('short-answers.jsonl'));
}

export function assessAnswer(
  scorer: Scorer,
  answer: Omit<LabelledAnswer, 'id' | 'family' | 'level'>,
): Promise<Assessment> {
  const { transcript, competency, question, language, keyTerms } = answer;
  return scorer.score(transcript, competency, { text: question, language, keyTerms });
}

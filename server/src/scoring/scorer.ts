import { z } from 'zod';
import type { Competency } from '../domain/competency.ts';
import type { Language } from '../domain/language.ts';

export const Criterion = z
  .enum(['relevance', 'structure', 'specifics', 'ownership', 'competency'])
  .meta({ id: 'Criterion' });
export type Criterion = z.infer<typeof Criterion>;

const Score = z.int().min(0).max(100);

/** Every text is in the language of the question. */
export const Assessment = z
  .object({
    score: Score,
    criteria: z.array(z.object({ criterion: Criterion, score: Score })),
    /** What worked. Each quote is a verbatim substring of the transcript. */
    evidence: z.array(z.object({ criterion: Criterion, quote: z.string(), comment: z.string() })),
    /** What was missing. */
    gaps: z.array(z.object({ criterion: Criterion, comment: z.string() })),
    /** One concrete next step. */
    advice: z.string(),
    /** The points of a strong answer to this question, in order. */
    outline: z.array(z.string()),
  })
  .meta({ id: 'Assessment' });
export type Assessment = z.infer<typeof Assessment>;

export interface ScoringQuestion {
  text: string;
  language: Language;
  /** Terms that a good answer is likely to use. A custom question has its position's terms. */
  keyTerms: string[];
}

export interface Scorer {
  readonly name: string;
  readonly version: string;
  /** Rejects when no score can be computed. It never returns a substitute score. */
  score(transcript: string, competency: Competency, question: ScoringQuestion): Promise<Assessment>;
}

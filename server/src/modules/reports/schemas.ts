import { z } from 'zod';
import { Competency } from '../../domain/competency.ts';

/** Accompanies a score wherever it is shown, so that a partial or typed result is not mistaken. */
export const ScoreSummary = z
  .object({
    /** Null if no answer was scored. */
    overall: z.int().nullable(),
    answerCount: z.int(),
    scoredCount: z.int(),
    typedCount: z.int(),
    flaggedCount: z.int(),
  })
  .meta({ id: 'ScoreSummary' });
export type ScoreSummary = z.infer<typeof ScoreSummary>;

export const CompetencyScore = z
  .object({ competency: Competency, score: z.int() })
  .meta({ id: 'CompetencyScore' });
export type CompetencyScore = z.infer<typeof CompetencyScore>;

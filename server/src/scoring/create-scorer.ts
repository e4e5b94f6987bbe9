import { createModelScorer } from './model-scorer.ts';
import { createRubricScorer } from './rubric/rubric-scorer.ts';
import type { Scorer } from './scorer.ts';

/** The values of SCORER_URL, SCORER_MODEL and SCORER_API_KEY. */
export interface ScorerSettings {
  url?: string;
  model?: string;
  apiKey?: string;
}

export function createScorer({ url, model, apiKey }: ScorerSettings): Scorer {
  return url ? createModelScorer({ url, model, apiKey }) : createRubricScorer();
}

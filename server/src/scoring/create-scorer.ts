import { createModelScorer } from './model-scorer.ts';
import { createRubricScorer, preloadRubric } from './rubric/rubric-scorer.ts';
import type { Scorer } from './scorer.ts';

/** The values of SCORER_URL, SCORER_MODEL and SCORER_API_KEY. */
export interface ScorerSettings {
  url?: string;
  model?: string;
  apiKey?: string;
}

export function createScorer({ url, model, apiKey }: ScorerSettings): Scorer {
  if (url) return createModelScorer({ url, model, apiKey });
  preloadRubric();
  return createRubricScorer();
}

import { getCompetencyDefinition, getCompetencyTerms } from '../competency-model.ts';
import type { Scorer } from '../scorer.ts';

/** Scores in process by the vocabulary of the question and of the competency. */
export function createRubricScorer(): Scorer {
  return {
    name: 'rubric',
    version: '0',

    async score(transcript, competency, { language, keyTerms }) {
      const { advice, outlineStep } = getCompetencyDefinition(competency);
      const rateTerms = (terms: string[]) =>
        Math.min(100, 20 * terms.filter((term) => transcript.toLowerCase().includes(term)).length);
      const relevance = rateTerms(keyTerms);
      const competencyScore = rateTerms(getCompetencyTerms(competency, language));
      return {
        score: Math.round((relevance + competencyScore) / 2),
        criteria: [
          { criterion: 'relevance', score: relevance },
          { criterion: 'competency', score: competencyScore },
        ],
        evidence: [],
        gaps: [],
        advice: advice[language],
        outline: [outlineStep[language]],
      };
    },
  };
}

import { getCompetencyDefinition } from '../competency-model.ts';
import { selectEvidence } from '../feedback/evidence.ts';
import { describeGaps } from '../feedback/gaps.ts';
import { buildOutline } from '../feedback/outline.ts';
import { listQuotes } from '../feedback/quotes.ts';
import { Criterion, type Scorer } from '../scorer.ts';
import { rateAnswer } from './rate-answer.ts';

/** Reports store this value. Once released, it increases with any change to weights or lexicons. */
const RUBRIC_VERSION = '1';

/** Scores in process, from the words of the transcript alone. */
export function createRubricScorer(): Scorer {
  return {
    name: 'rubric',
    version: RUBRIC_VERSION,

    async score(transcript, competency, question) {
      const answer = rateAnswer(transcript, competency, question);
      const definition = getCompetencyDefinition(competency);
      const quotes = listQuotes(transcript, answer.signals);
      const context = { transcript, quotes, question, definition, answer };
      return {
        score: answer.score,
        criteria: Criterion.options.map((criterion) => ({
          criterion,
          score: answer.criterionScores[criterion],
        })),
        evidence: selectEvidence(context),
        ...describeGaps(context),
        outline: buildOutline(context),
      };
    },
  };
}

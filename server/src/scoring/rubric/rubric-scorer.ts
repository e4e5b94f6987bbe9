import { LANGUAGES } from '../../domain/language.ts';
import { getCompetencyDefinition } from '../competency-model.ts';
import { selectEvidence } from '../feedback/evidence.ts';
import { describeGaps } from '../feedback/gaps.ts';
import { buildOutline } from '../feedback/outline.ts';
import { listQuotes } from '../feedback/quotes.ts';
import { Criterion, type Scorer } from '../scorer.ts';
import { rateAnswer } from './rate-answer.ts';

/** Reports store this value. It increases with each release that changes a score. */
const RUBRIC_VERSION = '2';

/** Loads the data of every language, which would otherwise delay the first report in each. */
export function preloadRubric(): void {
  for (const language of LANGUAGES)
    rateAnswer('', 'communication', { text: '', language, keyTerms: [] });
}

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

import { getElement } from '../get-element.ts';
import { PENALTY_NAMES, type PenaltyName } from '../rubric/penalties.ts';
import type { SignalName } from '../rubric/signals.ts';
import type { Assessment, Criterion } from '../scorer.ts';
import { getSpanText } from './clauses.ts';
import { getCompetencyName, type FeedbackContext } from './feedback-context.ts';
import { formatMessage, loadMessages, type GapName } from './messages.ts';
import { findQuestionSubject } from './question-subject.ts';
import { countSignals } from './quotes.ts';

const GOOD_SCORE = 55;
const STRONG_SCORE = 70;
export const MIN_REPORTED_PENALTY = 0.25;
/** From this penalty on, the text is not an answer and finer points would only distract. */
const MIN_DECISIVE_PENALTY = 0.5;
export const WEAK_RATING = 0.6;

interface Gap {
  name: GapName;
  criterion: Criterion;
}

const PENALTY_CRITERIA: Record<PenaltyName, Criterion> = {
  instruction: 'relevance',
  repetition: 'structure',
  questionReadBack: 'relevance',
  keywordList: 'structure',
  recitation: 'ownership',
  template: 'specifics',
  noSubstance: 'specifics',
  offTopic: 'relevance',
  evasion: 'ownership',
  complaint: 'ownership',
  vagueness: 'specifics',
};

function findOmissions({ answer }: FeedbackContext): Gap[] {
  const { spans } = answer.signals;
  const isExperience = answer.questionKind === 'experience';
  const hasResult = spans.result.length + spans.outcome.length > 0;
  const isDetailed = answer.ratings.specifics >= WEAK_RATING;
  const hasWeakOwnership = answer.ratings.ownership < WEAK_RATING;
  const speaksAsGroup = spans.groupActions.length > spans.ownActions.length;

  const checks: [GapName, Criterion, boolean][] = [
    ['groupAction', 'ownership', hasWeakOwnership && speaksAsGroup],
    ['ownAction', 'ownership', hasWeakOwnership && !speaksAsGroup && spans.ownActions.length < 2],
    ['result', 'structure', isExperience && !hasResult],
    ['reason', 'structure', !isExperience && spans.reason.length === 0],
    ['figure', 'specifics', spans.quantities.length === 0 && (isExperience || !isDetailed)],
    ['situation', 'structure', isExperience && spans.situation.length === 0 && !isDetailed],
    ['followThrough', 'structure', !isExperience && !hasResult && spans.followThrough.length === 0],
    ['competency', 'competency', answer.ratings.competency < WEAK_RATING],
  ];
  return checks
    .filter(([, , isMissing]) => isMissing)
    .map(([name, criterion]) => ({ name, criterion }));
}

function getMaxGapCount(score: number): number {
  if (score >= STRONG_SCORE) return 1;
  return score >= GOOD_SCORE ? 2 : 3;
}

function findGaps(context: FeedbackContext): Gap[] {
  const { penalties, score } = context.answer;
  const toGap = (name: PenaltyName): Gap => ({ name, criterion: PENALTY_CRITERIA[name] });

  const decisivePenalty = PENALTY_NAMES.find((name) => penalties[name] >= MIN_DECISIVE_PENALTY);
  if (decisivePenalty) return [toGap(decisivePenalty)];

  const largestPenalties = PENALTY_NAMES.filter((name) => penalties[name] >= MIN_REPORTED_PENALTY)
    .sort((a, b) => penalties[b] - penalties[a])
    .slice(0, 2);
  return [...largestPenalties.map(toGap), ...findOmissions(context)].slice(
    0,
    getMaxGapCount(score),
  );
}

/** Returns the clause with the most matches of `names`, or else the first match alone. */
function findExample({ answer, quotes, transcript }: FeedbackContext, names: SignalName[]): string {
  const [quote] = quotes
    .filter(
      (candidate) => countSignals(candidate, ...names) > countSignals(candidate, 'quantities'),
    )
    .sort((a, b) => countSignals(b, ...names) - countSignals(a, ...names));
  if (quote) return quote.text;
  const [span] = names.flatMap((name) => answer.signals.spans[name]);
  return span ? getSpanText(span, answer.signals.tokens, transcript) : '';
}

/** Lists what was missing, most important first. The advice addresses the first gap. */
export function describeGaps(context: FeedbackContext): Pick<Assessment, 'gaps' | 'advice'> {
  const { definition, question } = context;
  const { language } = question;
  const competencyScore = 100 * context.answer.ratings.competency;
  // The anchors of levels 1 to 3 describe at most an adequate answer, so they are never set as a goal.
  const nextLevel =
    definition.levels.find(({ level, minScore }) => level > 3 && minScore > competencyScore) ??
    getElement(definition.levels, -1);

  const gaps = findGaps(context).map(({ name, criterion }) => {
    const message = loadMessages().gaps[name];
    const values = {
      competency: getCompetencyName(context),
      competencyAdvice: definition.advice[language],
      anchor: nextLevel.anchor[language],
      subject: findQuestionSubject(question).text,
      phrase: findExample(context, name === 'evasion' ? ['evasion'] : ['vague', 'generalization']),
    };
    return {
      criterion,
      comment: formatMessage(message.comment, language, values),
      advice: formatMessage(message.advice, language, values),
    };
  });

  return {
    gaps: gaps.map(({ criterion, comment }) => ({ criterion, comment })),
    advice:
      gaps[0]?.advice ??
      formatMessage(loadMessages().adviceWithoutGaps, language, {
        anchor: getElement(definition.levels, -1).anchor[language],
      }),
  };
}

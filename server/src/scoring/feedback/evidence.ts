import type { RatedAnswer } from '../rubric/rate-answer.ts';
import type { SignalName } from '../rubric/signals.ts';
import type { Assessment, Criterion } from '../scorer.ts';
import { getCompetencyName, getCriterionScore, type FeedbackContext } from './feedback-context.ts';
import { MIN_REPORTED_PENALTY, WEAK_RATING } from './gaps.ts';
import { formatMessage, formatTerms, loadMessages, type PraiseName } from './messages.ts';
import { countSignals, type Quote } from './quotes.ts';

const MAX_EVIDENCE_COUNT = 4;
/** Neither an answer nor a criterion is praised below this score. */
const MIN_PRAISED_SCORE = 40;
/** The facts in a grievance are not worth praise. */
const MAX_COMPLAINT_PENALTY = 0.3;

interface PraiseRule {
  name: PraiseName;
  criterion: Criterion;
  /** The signals that a quote must hold. A name that is listed twice must occur twice. */
  signals: SignalName[];
  /** A further condition on the quote and the answer. */
  applies?: (quote: Quote, answer: RatedAnswer) => boolean;
}

/** In order of preference. Each rule and each quote is used once. */
const PRAISE_RULES: PraiseRule[] = [
  {
    name: 'result',
    criterion: 'structure',
    signals: ['outcome'],
    applies: (quote) => quote.relativeEnd >= 0.6,
  },
  {
    name: 'competency',
    criterion: 'competency',
    signals: ['competencyActions', 'selfReferences'],
    applies: (_, { ratings, penalties }) =>
      ratings.competency >= WEAK_RATING && penalties.vagueness < MIN_REPORTED_PENALTY,
  },
  { name: 'reason', criterion: 'structure', signals: ['reason', 'ownActions'] },
  { name: 'figure', criterion: 'specifics', signals: ['quantities', 'details', 'details'] },
  {
    name: 'ownAction',
    criterion: 'ownership',
    signals: ['ownActions', 'selfReferences', 'directAction'],
    applies: (quote) => countSignals(quote, 'negativity') === 0,
  },
  { name: 'condition', criterion: 'structure', signals: ['condition', 'details', 'details'] },
  {
    name: 'situation',
    criterion: 'structure',
    signals: ['situation', 'details'],
    applies: (quote, { questionKind }) =>
      questionKind === 'experience' && quote.relativeEnd <= 0.35,
  },
  { name: 'practice', criterion: 'specifics', signals: ['occupationTerms', 'occupationTerms'] },
  { name: 'relevance', criterion: 'relevance', signals: ['keyTerms', 'keyTerms'] },
];

function satisfiesRule(
  quote: Quote,
  { signals, applies }: PraiseRule,
  answer: RatedAnswer,
): boolean {
  const hasEnough = (name: SignalName) =>
    countSignals(quote, name) >= signals.filter((signal) => signal === name).length;
  return signals.every(hasEnough) && (applies?.(quote, answer) ?? true);
}

function countFacts(quote: Quote): number {
  return countSignals(quote, 'concreteWords', 'quantities');
}

/** Quotes the clauses that earned credit, in the order in which they were spoken. */
export function selectEvidence(context: FeedbackContext): Assessment['evidence'] {
  const { quotes, question, answer } = context;
  if (answer.score < MIN_PRAISED_SCORE || answer.penalties.complaint > MAX_COMPLAINT_PENALTY)
    return [];

  const candidates = quotes.filter(
    (quote) => countFacts(quote) > 0 && countSignals(quote, 'vague', 'evasion', 'complaint') === 0,
  );
  const ruleByQuote = new Map<Quote, PraiseRule>();
  for (const rule of PRAISE_RULES) {
    if (ruleByQuote.size === MAX_EVIDENCE_COUNT) break;
    if (getCriterionScore(context, rule.criterion) < MIN_PRAISED_SCORE) continue;
    const getStrength = (quote: Quote) =>
      2 * countSignals(quote, ...rule.signals) + countFacts(quote);
    const [bestQuote] = candidates
      .filter((quote) => !ruleByQuote.has(quote) && satisfiesRule(quote, rule, answer))
      .sort((a, b) => getStrength(b) - getStrength(a));
    if (bestQuote) ruleByQuote.set(bestQuote, rule);
  }

  return [...ruleByQuote]
    .sort(([a], [b]) => a.relativeEnd - b.relativeEnd)
    .map(([quote, rule]) => ({
      criterion: rule.criterion,
      quote: quote.text,
      comment: formatMessage(loadMessages().praise[rule.name], question.language, {
        competency: getCompetencyName(context),
        terms: formatTerms(quote.signalTexts.keyTerms?.slice(0, 2) ?? [], question.language),
      }),
    }));
}

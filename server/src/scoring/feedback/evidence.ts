import type { SignalName } from '../rubric/signals.ts';
import type { TokenSpan } from '../rubric/token.ts';
import type { Assessment, Criterion } from '../scorer.ts';
import { getSpanText, splitClauses } from './clauses.ts';
import { getCompetencyName, getCriterionScore, type FeedbackContext } from './feedback-context.ts';
import { formatMessage, formatTerms, loadMessages, type PraiseName } from './messages.ts';

const MAX_EVIDENCE_COUNT = 4;
const MIN_PRAISED_SCORE = 30;
const MIN_PRAISED_CRITERION_SCORE = 40;

interface PraiseRule {
  name: PraiseName;
  criterion: Criterion;
  /** A clause can be quoted if it holds every one of these signals. */
  signals: [SignalName, ...SignalName[]];
}

/** In order of preference. Each message and each clause is used once. */
const PRAISE_RULES: PraiseRule[] = [
  { name: 'competency', criterion: 'competency', signals: ['competencyTerms', 'ownActions'] },
  { name: 'result', criterion: 'structure', signals: ['outcome'] },
  { name: 'reason', criterion: 'structure', signals: ['reason'] },
  { name: 'figure', criterion: 'specifics', signals: ['quantities'] },
  { name: 'ownAction', criterion: 'ownership', signals: ['ownActions', 'selfReferences'] },
  { name: 'condition', criterion: 'structure', signals: ['condition'] },
  { name: 'situation', criterion: 'structure', signals: ['situation'] },
  { name: 'relevance', criterion: 'relevance', signals: ['keyTerms'] },
];

/** Quotes the clauses that earned credit, in the order in which they were spoken. */
export function selectEvidence(context: FeedbackContext): Assessment['evidence'] {
  const { transcript, question, answer } = context;
  const { tokens, spans } = answer.signals;
  if (answer.score < MIN_PRAISED_SCORE) return [];

  const spansByTokenIndex = new Map(
    Object.entries(spans).map(([name, list]) => [
      name,
      new Map(list.map((span: TokenSpan) => [span.firstIndex, span])),
    ]),
  );
  const findSignals = (clause: TokenSpan, name: SignalName): TokenSpan[] =>
    tokens
      .slice(clause.firstIndex, clause.lastIndex + 1)
      .flatMap((_, offset) => spansByTokenIndex.get(name)?.get(clause.firstIndex + offset) ?? []);
  const countSignals = (clause: TokenSpan, names: SignalName[]) =>
    names.flatMap((name) => findSignals(clause, name)).length;
  const countDetails = (clause: TokenSpan) =>
    countSignals(clause, ['details', 'quantities', 'keyTerms']);
  const getTexts = (clause: TokenSpan, name: SignalName) =>
    findSignals(clause, name).map((span) => getSpanText(span, tokens, transcript));

  const unusedClauses = new Set(
    splitClauses(tokens, transcript, question.language).filter(
      (clause) => countDetails(clause) >= 2 && countSignals(clause, ['vague', 'evasion']) === 0,
    ),
  );
  const selections: { rule: PraiseRule; clause: TokenSpan }[] = [];
  for (const rule of PRAISE_RULES) {
    if (getCriterionScore(context, rule.criterion) < MIN_PRAISED_CRITERION_SCORE) continue;
    const getStrength = (clause: TokenSpan) =>
      3 * countSignals(clause, [rule.signals[0]]) + countDetails(clause);
    const [clause] = [...unusedClauses]
      .filter((candidate) => rule.signals.every((name) => findSignals(candidate, name).length > 0))
      .sort((a, b) => getStrength(b) - getStrength(a));
    if (!clause) continue;
    unusedClauses.delete(clause);
    selections.push({ rule, clause });
  }

  return selections
    .slice(0, MAX_EVIDENCE_COUNT)
    .sort((a, b) => a.clause.firstIndex - b.clause.firstIndex)
    .map(({ rule, clause }) => ({
      criterion: rule.criterion,
      quote: getSpanText(clause, tokens, transcript),
      comment: formatMessage(loadMessages().praise[rule.name], question.language, {
        competency: getCompetencyName(context),
        figure: getTexts(clause, 'quantities').sort((a, b) => b.length - a.length)[0] ?? '',
        terms: formatTerms(getTexts(clause, 'keyTerms').slice(0, 2), question.language),
      }),
    }));
}

import { getElement } from '../get-element.ts';
import type { QuestionKind } from '../rubric/question-kind.ts';
import type { Signals } from '../rubric/signals.ts';
import { computeLengthFactor } from '../rubric/weights.ts';
import type { ClassifierModel } from './model.ts';
import { computeClassEvidence } from './naive-bayes.ts';
import { extractTerms, TermKind } from './terms.ts';
import { TextClass, type ClassVector } from './text-class.ts';
import { measureTopicMatch } from './topic-match.ts';

export type Feature = [name: string, value: number];

/** Returns the training counts of one term, if the model knows it. */
export type TermLookup = (kind: TermKind, term: string) => ClassVector | undefined;

/** These bring the groups of features to a similar range, which gradient descent needs. */
const SCALES = { evidence: 0.3, signal: 0.25, topic: 0.15 };

function measureSignals(signals: Signals): Feature[] {
  const lengthFactor = computeLengthFactor(signals.tokens.length);
  return [
    ['bias', 1],
    ['share:listed', signals.listedShare],
    ['share:restated', signals.restatedShare],
    ['share:copied', signals.copiedShare],
    ...Object.entries(signals.spans).map(([name, spans]): Feature => [
      `signal:${name}`,
      SCALES.signal * Math.log1p(spans.length * lengthFactor),
    ]),
    ...Object.entries(measureTopicMatch(signals)).map(([name, value]): Feature => [
      `topic:${name}`,
      SCALES.topic * value,
    ]),
  ];
}

function measureTerms(
  signals: Signals,
  termTables: ClassifierModel['termTables'],
  lookUpTerm: TermLookup,
): Feature[] {
  const terms = extractTerms(signals);
  return TermKind.options.flatMap((kind) => {
    const termCounts = [...terms[kind]].map((term) => lookUpTerm(kind, term));
    const [answerEvidence = 0, ...otherEvidence] = computeClassEvidence(
      termCounts,
      termTables[kind].classTotals,
    );
    return otherEvidence.map((evidence, index): Feature => [
      `${kind}:${getElement(TextClass.options, index + 1)}`,
      SCALES.evidence * (evidence - answerEvidence),
    ]);
  });
}

/** Describes a text by its terms, the rubric's signals and its match to the question. */
export function extractFeatures(
  signals: Signals,
  questionKind: QuestionKind,
  termTables: ClassifierModel['termTables'],
  lookUpTerm: TermLookup = (kind, term) => termTables[kind].counts.get(term),
): Feature[] {
  const signalFeatures = measureSignals(signals);
  return [
    ...measureTerms(signals, termTables, lookUpTerm),
    ...signalFeatures,
    // A second copy lets a signal count differently for each kind of question.
    ...signalFeatures.map(([name, value]): Feature => [`${questionKind}:${name}`, value / 2]),
  ];
}

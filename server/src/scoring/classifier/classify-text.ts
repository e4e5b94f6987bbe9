import { getElement } from '../get-element.ts';
import type { QuestionKind } from '../rubric/question-kind.ts';
import type { Signals } from '../rubric/signals.ts';
import { extractFeatures } from './features.ts';
import { computeProbabilities } from './logistic-regression.ts';
import type { ClassifierModel } from './model.ts';
import { TextClass } from './text-class.ts';

export type ClassProbabilities = Record<TextClass, number>;

/** Estimates whether a text is an answer, and if not, what it is instead. */
export function classifyText(
  signals: Signals,
  questionKind: QuestionKind,
  { weights, termTables }: ClassifierModel,
): ClassProbabilities {
  const probabilities = computeProbabilities(
    extractFeatures(signals, questionKind, termTables).map(([name, value]) => {
      const classWeights = weights.get(name);
      if (!classWeights) throw new Error(`Feature ${name} has no weights; run score:train`);
      return { value, classWeights };
    }),
  );
  return Object.fromEntries(
    TextClass.options.map((textClass, index) => [textClass, getElement(probabilities, index)]),
  ) as ClassProbabilities;
}

import { getElement } from '../get-element.ts';
import { TextClass, type ClassVector } from './text-class.ts';

export interface WeightedFeature {
  value: number;
  classWeights: ClassVector;
}

/** Turns `logits` into probabilities that sum to 1. */
export function computeSoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const odds = logits.map((logit) => Math.exp(logit - maxLogit));
  const totalOdds = odds.reduce((sum, value) => sum + value, 0);
  return odds.map((value) => value / totalOdds);
}

/** Returns the probability of each text class. */
export function computeProbabilities(features: WeightedFeature[]): ClassVector {
  return computeSoftmax(
    TextClass.options.map((_, index) =>
      features.reduce(
        (sum, { value, classWeights }) => sum + value * getElement(classWeights, index),
        0,
      ),
    ),
  );
}

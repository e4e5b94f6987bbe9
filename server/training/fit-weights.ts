import type { Feature } from '../src/scoring/classifier/features.ts';
import { computeProbabilities } from '../src/scoring/classifier/logistic-regression.ts';
import { createClassVector, type ClassVector } from '../src/scoring/classifier/text-class.ts';
import { getElement } from '../src/scoring/get-element.ts';

const EPOCH_COUNT = 40;
const LEARNING_RATE = 0.06;
const WEIGHT_DECAY = 0.00003;

interface LabelledFeatures {
  features: Feature[];
  classIndex: number;
}

/** Fits logistic regression by stochastic gradient descent. `examples` must be shuffled. */
export function fitWeights(examples: LabelledFeatures[]): Map<string, ClassVector> {
  const weights = new Map<string, ClassVector>();
  const weightedExamples = examples.map(({ features, classIndex }) => ({
    classIndex,
    features: features.map(([name, value]) => {
      const classWeights = weights.get(name) ?? createClassVector();
      weights.set(name, classWeights);
      return { value, classWeights };
    }),
  }));

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const rate = LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const { features, classIndex } of weightedExamples) {
      computeProbabilities(features).forEach((probability, index) => {
        const error = probability - Number(index === classIndex);
        for (const { value, classWeights } of features) {
          const weight = getElement(classWeights, index);
          classWeights[index] = weight - rate * (error * value + WEIGHT_DECAY * weight);
        }
      });
    }
  }
  return weights;
}

import { classifyText } from '../src/scoring/classifier/classify-text.ts';
import type { Example } from './examples.ts';
import { trainModel } from './train-model.ts';

const FOLD_COUNT = 3;

/** Returns the share of each group of texts that a model trained on the others takes for an answer. */
export function crossValidate(examples: Example[]): Record<string, string> {
  const results = Array.from({ length: FOLD_COUNT }).flatMap((_, foldIndex) => {
    const isInFold = (index: number) => index % FOLD_COUNT === foldIndex;
    const model = trainModel(examples.filter((_, index) => !isInFold(index)));
    return examples
      .filter((_, index) => isInFold(index))
      .map(({ group, signalsWithKeyTerms, questionKind }) => ({
        group,
        isAccepted: classifyText(signalsWithKeyTerms, questionKind, model).answer >= 0.5,
      }));
  });

  const groups = [...new Set(results.map(({ group }) => group))].sort();
  return Object.fromEntries(
    groups.map((group) => {
      const members = results.filter((result) => result.group === group);
      const acceptedCount = members.filter(({ isAccepted }) => isAccepted).length;
      return [
        group,
        `${((100 * acceptedCount) / members.length).toFixed(1)}% of ${members.length}`,
      ];
    }),
  );
}

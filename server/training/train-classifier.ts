// Rewrites catalog/scoring/classifier-*.json from the training texts, and prints its error rates.
import { writeFileSync } from 'node:fs';
import { LANGUAGES } from '../src/domain/language.ts';
import { getModelUrl, type ClassifierModel } from '../src/scoring/classifier/model.ts';
import { crossValidate } from './cross-validate.ts';
import { readExamples } from './examples.ts';
import { trainModel } from './train-model.ts';

const DECIMAL_COUNT = 3;

/** Writes one vector per line, so that a diff shows which terms and weights changed. */
function serializeModel(model: ClassifierModel): string {
  const json = JSON.stringify(model, (_, value: unknown) => {
    if (value instanceof Map) return Object.fromEntries(value);
    return typeof value === 'number' ? Number(value.toFixed(DECIMAL_COUNT)) : value;
  });
  return `${json.replaceAll('],', '],\n')}\n`;
}

for (const language of LANGUAGES) {
  const examples = readExamples(language);
  writeFileSync(getModelUrl(language), serializeModel(trainModel(examples)));
  console.log(
    `Trained the ${language} classifier on ${examples.length} texts. Taken for an answer:`,
  );
  console.table(crossValidate(examples));
}

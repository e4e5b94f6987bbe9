import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Language } from '../../domain/language.ts';
import { TermKind } from './terms.ts';
import { ClassVector } from './text-class.ts';

const VectorMap = z
  .record(z.string(), ClassVector)
  .transform((vectors) => new Map(Object.entries(vectors)));

const TermTable = z.object({
  /** For each term, the number of training texts of each class that use it. */
  counts: VectorMap,
  /** The sum of the counts, including those of the terms that were too rare to keep. */
  classTotals: ClassVector,
});
export type TermTable = z.infer<typeof TermTable>;

const ClassifierModel = z.object({
  /** The logistic regression's weights, by feature name. */
  weights: VectorMap,
  termTables: z.record(TermKind, TermTable),
});
export type ClassifierModel = z.infer<typeof ClassifierModel>;

const models: Partial<Record<Language, ClassifierModel>> = {};

export function getModelUrl(language: Language): URL {
  return new URL(`../../../catalog/scoring/classifier-${language}.json`, import.meta.url);
}

export function loadModel(language: Language): ClassifierModel {
  return (models[language] ??= ClassifierModel.parse(
    JSON.parse(readFileSync(getModelUrl(language), 'utf8')),
  ));
}

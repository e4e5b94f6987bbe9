import { z } from 'zod';
import type { Language } from '../../domain/language.ts';
import { readCatalogFile } from '../catalog-file.ts';
import { getElement } from '../get-element.ts';

const OccupationTermsFile = z.record(z.string(), z.string());

export interface FamilyMatch {
  terms: Set<string>;
  weight: number;
}

interface JobFamilies {
  vocabularies: Set<string>[];
  familyIndexesByTerm: Map<string, number[]>;
}

const jobFamilies: Partial<Record<Language, JobFamilies>> = {};

function readJobFamilies(language: Language): JobFamilies {
  const vocabularies = Object.values(
    OccupationTermsFile.parse(readCatalogFile(`scoring/occupation-terms-${language}.yaml`)),
  ).map((terms) => new Set(terms.split(' ')));

  const familyIndexesByTerm = new Map<string, number[]>();
  vocabularies.forEach((terms, familyIndex) => {
    for (const term of terms)
      familyIndexesByTerm.set(term, [...(familyIndexesByTerm.get(term) ?? []), familyIndex]);
  });
  return { vocabularies, familyIndexesByTerm };
}

function loadJobFamilies(language: Language): JobFamilies {
  return (jobFamilies[language] ??= readJobFamilies(language));
}

/** Returns, for each job family, the summed inverse document frequency of the `keys` that it uses. */
export function computeFamilyWeights(keys: string[], language: Language): number[] {
  const { vocabularies, familyIndexesByTerm } = loadJobFamilies(language);
  const weights = vocabularies.map(() => 0);
  for (const key of new Set(keys)) {
    const familyIndexes = familyIndexesByTerm.get(key) ?? [];
    const keyWeight = Math.log(vocabularies.length / familyIndexes.length);
    for (const index of familyIndexes) weights[index] = getElement(weights, index) + keyWeight;
  }
  return weights;
}

/** Returns the job families whose weight is at least `minWeight`, best first. */
export function rankFamilies(
  weights: number[],
  minWeight: number,
  language: Language,
): FamilyMatch[] {
  return loadJobFamilies(language)
    .vocabularies.map((terms, index) => ({ terms, weight: getElement(weights, index) }))
    .filter(({ weight }) => weight >= minWeight)
    .sort((a, b) => b.weight - a.weight);
}

import { z } from 'zod';
import type { Competency } from '../../domain/competency.ts';
import type { Language } from '../../domain/language.ts';
import { readCatalogFile } from '../catalog-file.ts';
import { getCompetencyTerms } from '../competency-model.ts';
import type { ScoringQuestion } from '../scorer.ts';
import { createVocabulary, isConcreteToken, tokenize } from './lexicon.ts';
import type { Token } from './token.ts';

const MAX_RELATED_FAMILIES = 2;
/** About one rare word or two common ones. */
const MIN_MATCH_WEIGHT = 3.5;

const OccupationTermsFile = z.record(z.string(), z.string());

const competencyVocabularies: Record<string, Set<string>> = {};
const familyVocabularies: Partial<Record<Language, Set<string>[]>> = {};

function getCompetencyVocabulary(competency: Competency, language: Language): Set<string> {
  return (competencyVocabularies[`${competency}/${language}`] ??= createVocabulary(
    getCompetencyTerms(competency, language),
    language,
  ));
}

function loadFamilyVocabularies(language: Language): Set<string>[] {
  return (familyVocabularies[language] ??= Object.values(
    OccupationTermsFile.parse(readCatalogFile(`scoring/occupation-terms-${language}.yaml`)),
  ).map((terms) => new Set(terms.split(' '))));
}

/** Returns the words of the `familyCount` job families that best match `keys`. A rarer key weighs more. */
function findFamilyTerms(keys: string[], familyCount: number, language: Language): string[] {
  const families = loadFamilyVocabularies(language);
  const matchWeights = new Map<Set<string>, number>();
  for (const key of new Set(keys)) {
    const matches = families.filter((family) => family.has(key));
    const weight = Math.log(families.length / matches.length);
    for (const family of matches)
      matchWeights.set(family, (matchWeights.get(family) ?? 0) + weight);
  }
  const bestMatches = [...matchWeights]
    .filter(([, weight]) => weight >= MIN_MATCH_WEIGHT)
    .sort((a, b) => b[1] - a[1])
    .slice(0, familyCount);
  return bestMatches.flatMap(([family]) => [...family]);
}

export interface Vocabularies {
  question: Set<string>;
  keyTerms: Set<string>;
  /** The words of the job families closest to the question and its key terms. */
  occupation: Set<string>;
  /** The words of the job family closest to the answer. Empty if there are key terms. */
  spokenOccupation: Set<string>;
  competency: Set<string>;
}

/** Collects the words that tie an answer to this question. */
export function buildVocabularies(
  competency: Competency,
  { language, keyTerms }: ScoringQuestion,
  questionTokens: Token[],
  answerTokens: Token[],
): Vocabularies {
  const collectKeys = (tokens: Token[]) =>
    tokens.filter((token) => isConcreteToken(token, language)).flatMap((token) => token.matchKeys);
  const questionKeys = collectKeys(questionTokens);
  const keyTermKeys = collectKeys(keyTerms.flatMap((term) => tokenize(term, language)));
  const occupation = findFamilyTerms(
    [...questionKeys, ...keyTermKeys],
    MAX_RELATED_FAMILIES,
    language,
  );
  // With no key terms the position is unknown, so the answer may be about any one occupation.
  const spokenOccupation =
    keyTerms.length === 0 ? findFamilyTerms(collectKeys(answerTokens), 1, language) : [];
  return {
    question: new Set(questionKeys),
    keyTerms: new Set(keyTermKeys),
    occupation: new Set(occupation),
    spokenOccupation: new Set(spokenOccupation),
    competency: getCompetencyVocabulary(competency, language),
  };
}

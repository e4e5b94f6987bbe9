import { z } from 'zod';
import type { Competency } from '../../domain/competency.ts';
import type { Language } from '../../domain/language.ts';
import { readCatalogFile } from '../catalog-file.ts';
import { getCompetencyTerms } from '../competency-model.ts';
import type { ScoringQuestion } from '../scorer.ts';
import { createVocabulary, isConcreteToken, loadLexicon, tokenize } from './lexicon.ts';
import type { Token } from './token.ts';

const MAX_RELATED_FAMILIES = 2;
/** About one rare word or two common ones. */
const MIN_MATCH_WEIGHT = 3.5;
/** A general question also matches some family by chance, but seldom this well. */
const CONFIDENT_MATCH_WEIGHT = 7;
/** A job family with this many words of an off-topic subject works with it, as a cook does with food. */
const MIN_SUBJECT_OVERLAP = 6;

const OccupationTermsFile = z.record(z.string(), z.string());

interface FamilyMatch {
  terms: Set<string>;
  weight: number;
}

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

/** Returns the job families that match `keys`, best first. A rarer key weighs more. */
function findFamilies(keys: string[], language: Language): FamilyMatch[] {
  const families = loadFamilyVocabularies(language);
  const matchWeights = new Map<Set<string>, number>();
  for (const key of new Set(keys)) {
    const matches = families.filter((family) => family.has(key));
    const weight = Math.log(families.length / matches.length);
    for (const family of matches)
      matchWeights.set(family, (matchWeights.get(family) ?? 0) + weight);
  }
  return Array.from(matchWeights, ([terms, weight]) => ({ terms, weight }))
    .filter(({ weight }) => weight >= MIN_MATCH_WEIGHT)
    .sort((a, b) => b.weight - a.weight);
}

function findOffTopicSubjects(family: FamilyMatch | undefined, language: Language): Set<string>[] {
  const subjects = Object.values(loadLexicon(language).offTopicSubjects);
  if (!family || family.weight < CONFIDENT_MATCH_WEIGHT) return subjects;
  return subjects.filter(
    (subject) => [...subject].filter((word) => family.terms.has(word)).length < MIN_SUBJECT_OVERLAP,
  );
}

export interface Vocabularies {
  question: Set<string>;
  keyTerms: Set<string>;
  /** The words of the job families closest to the question and its key terms. */
  occupation: Set<string>;
  /** The words of the job family closest to the answer. Empty if there are key terms. */
  spokenOccupation: Set<string>;
  competency: Set<string>;
  /** The subjects that have nothing to do with the closest job family. */
  offTopicSubjects: Set<string>[];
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
  const families = findFamilies([...questionKeys, ...keyTermKeys], language).slice(
    0,
    MAX_RELATED_FAMILIES,
  );
  // With no key terms the position is unknown, so the answer may be about any one occupation.
  const [spokenFamily] =
    keyTerms.length === 0 ? findFamilies(collectKeys(answerTokens), language) : [];
  return {
    question: new Set(questionKeys),
    keyTerms: new Set(keyTermKeys),
    occupation: new Set(families.flatMap(({ terms }) => [...terms])),
    spokenOccupation: spokenFamily?.terms ?? new Set(),
    competency: getCompetencyVocabulary(competency, language),
    offTopicSubjects: findOffTopicSubjects(families[0], language),
  };
}

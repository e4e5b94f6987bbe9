import type { Competency } from '../../domain/competency.ts';
import type { Language } from '../../domain/language.ts';
import { getCompetencyTerms } from '../competency-model.ts';
import type { ScoringQuestion } from '../scorer.ts';
import { computeFamilyWeights, rankFamilies, type FamilyMatch } from './job-families.ts';
import { createVocabulary, isConcreteToken, loadLexicon, tokenize } from './lexicon.ts';
import type { Token } from './token.ts';

const MAX_RELATED_FAMILIES = 2;
/** About one rare word or two common ones. */
const MIN_MATCH_WEIGHT = 3.5;
/** A general question also matches some family by chance, but seldom this well. */
const CONFIDENT_MATCH_WEIGHT = 7;
/** A job family with this many words of an off-topic subject works with it, as a cook does with food. */
const MIN_SUBJECT_OVERLAP = 6;

const competencyVocabularies: Record<string, Set<string>> = {};

function getCompetencyVocabulary(competency: Competency, language: Language): Set<string> {
  return (competencyVocabularies[`${competency}/${language}`] ??= createVocabulary(
    getCompetencyTerms(competency, language),
    language,
  ));
}

function findJobSubjects(family: FamilyMatch | undefined, subjects: Set<string>[]): Set<string>[] {
  if (!family || family.weight < CONFIDENT_MATCH_WEIGHT) return [];
  return subjects.filter(
    (subject) =>
      [...subject].filter((word) => family.terms.has(word)).length >= MIN_SUBJECT_OVERLAP,
  );
}

export interface Vocabularies {
  /** How well each job family matches the question with its key terms, and the answer. */
  questionFamilyWeights: number[];
  answerFamilyWeights: number[];
  question: Set<string>;
  keyTerms: Set<string>;
  /** The words of the job families closest to the question and its key terms. */
  occupation: Set<string>;
  /** The words of the job family closest to the answer. Empty if there are key terms. */
  spokenOccupation: Set<string>;
  competency: Set<string>;
  /** The subjects of private life that the closest job family works with, and the others. */
  jobSubjects: Set<string>[];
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
  const questionFamilyWeights = computeFamilyWeights([...questionKeys, ...keyTermKeys], language);
  const answerFamilyWeights = computeFamilyWeights(collectKeys(answerTokens), language);
  const findFamilies = (weights: number[]) => rankFamilies(weights, MIN_MATCH_WEIGHT, language);
  const families = findFamilies(questionFamilyWeights).slice(0, MAX_RELATED_FAMILIES);
  // With no key terms the position is unknown, so the answer may be about any one occupation.
  const [spokenFamily] = keyTerms.length === 0 ? findFamilies(answerFamilyWeights) : [];
  const subjects = Object.values(loadLexicon(language).offTopicSubjects);
  const jobSubjects = findJobSubjects(families[0], subjects);
  return {
    questionFamilyWeights,
    answerFamilyWeights,
    question: new Set(questionKeys),
    keyTerms: new Set(keyTermKeys),
    occupation: new Set(families.flatMap(({ terms }) => [...terms])),
    spokenOccupation: spokenFamily?.terms ?? new Set(),
    competency: getCompetencyVocabulary(competency, language),
    jobSubjects,
    offTopicSubjects: subjects.filter((subject) => !jobSubjects.includes(subject)),
  };
}

import type { Language } from '../../domain/language.ts';
import { isConcreteToken, loadLexicon } from './lexicon.ts';
import { isContentToken, matchesVocabulary, type Token } from './token.ts';
import type { Vocabularies } from './vocabularies.ts';

// "one" and 一 mostly serve as a pronoun or an article, and jieba tags many adverbs as numerals.
const QUANTITY =
  /^(?!one$|第|十分$|万一|千万$|.?半$)(?:[a-z\d]|.*[二两三四五六七八九十百千万零]|[一半]个?[年月周天小])/;

// Endings that mark a quality or an idea.
const ABSTRACT_NOUN = /(?:ness|ity|ities|ship|ism|[ae]nces?|ations?)$|[性感势局略心观识]$/;

// The segmenter joins these to a neighbour and tags the result as a noun or a verb, as in 这套.
const JOINED_FUNCTION_WORD = /^[这那某有不很还]|[个些]$/;

type PredicateName =
  | 'isConcrete'
  | 'isDetail'
  | 'isOccupationDetail'
  | 'isSpecific'
  | 'isSpecificNoun'
  | 'isJargon'
  | 'isWorkplaceTerm'
  | 'isExpected'
  | 'isOnTopic'
  | 'isOffTopic'
  | 'isQuantity';

/** Returns the predicates that classify the words of one answer. */
export function createWordClassifier(
  language: Language,
  vocabularies: Vocabularies,
  listedTokens: Set<Token>,
  clicheTokens: Set<Token>,
): Record<PredicateName, (token: Token) => boolean> {
  const { words } = loadLexicon(language);
  const isIn = (token: Token, ...candidates: Set<string>[]) =>
    candidates.some((vocabulary) => matchesVocabulary(token, vocabulary));

  /** A concrete word inside a sentence, as opposed to a keyword list. */
  const isConcrete = (token: Token) => isConcreteToken(token, language) && !listedTokens.has(token);
  const isPrompted = (token: Token) => isIn(token, vocabularies.question, vocabularies.keyTerms);
  /** A concrete word that neither the question nor its key terms supplied. */
  const isDetail = (token: Token) => isConcrete(token) && !isPrompted(token);
  /** A detail that would not fit a story about just any job. */
  const isSpecific = (token: Token) =>
    isDetail(token) &&
    token.wordClass !== 'modifier' &&
    !isIn(token, words.workplace, words.abstract) &&
    !JOINED_FUNCTION_WORD.test(token.text) &&
    !clicheTokens.has(token);
  // As verbs, English words such as "train" and "store" say nothing about a workplace.
  const isWorkplaceTerm = (token: Token) =>
    (language === 'zh' || token.wordClass !== 'verb') && isIn(token, words.workplace);

  return {
    isConcrete,
    isDetail,
    isOccupationDetail: (token: Token) => isDetail(token) && isIn(token, vocabularies.occupation),
    isSpecific,
    isSpecificNoun: (token: Token) =>
      isSpecific(token) && token.wordClass === 'noun' && !ABSTRACT_NOUN.test(token.text),
    /** A word that someone stuffing keywords would choose. */
    isJargon: (token: Token) =>
      isConcrete(token) &&
      (isPrompted(token) || isIn(token, vocabularies.competency, vocabularies.spokenOccupation)),
    isWorkplaceTerm,
    isExpected: (token: Token) =>
      isContentToken(token) &&
      (isPrompted(token) || isIn(token, vocabularies.occupation, ...vocabularies.jobSubjects)),
    isOnTopic: (token: Token) =>
      isWorkplaceTerm(token) ||
      (isContentToken(token) && (isPrompted(token) || isIn(token, vocabularies.competency))) ||
      (isConcrete(token) && isIn(token, vocabularies.occupation)),
    isOffTopic: (token: Token) =>
      isIn(token, ...vocabularies.offTopicSubjects) &&
      !isPrompted(token) &&
      !isIn(token, vocabularies.occupation),
    isQuantity: (token: Token) => token.wordClass === 'number' && QUANTITY.test(token.text),
  };
}

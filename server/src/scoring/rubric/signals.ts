import type { Competency } from '../../domain/competency.ts';
import type { Language } from '../../domain/language.ts';
import { getElement } from '../get-element.ts';
import type { ScoringQuestion } from '../scorer.ts';
import { findActions, type Actor } from './actions.ts';
import { createCueFinder, type Cue } from './cues.ts';
import { findInstructions, type INSTRUCTION_PARTS } from './instructions.ts';
import { findListedTokens } from './keyword-lists.ts';
import { loadLexicon, tokenize, type CueName } from './lexicon.ts';
import { computeRestatedShare, removeQuestionText, removeRepetition } from './redundancy.ts';
import { isContentToken, matchesVocabulary, type Token, type TokenSpan } from './token.ts';
import { buildVocabularies, type Vocabularies } from './vocabularies.ts';
import { createWordClassifier } from './word-classifier.ts';

/** A cue counts only if a concrete word or a quantity is within this many tokens of it. */
const SUPPORT_WINDOW = { before: 3, after: 7 };
const MAX_CUE_REPEATS = 2;

type TokenPredicate = (token: Token, index: number) => boolean;

export type SignalName =
  | Exclude<CueName, (typeof INSTRUCTION_PARTS)[number]>
  | 'questionTerms'
  | 'keyTerms'
  | 'occupationTerms'
  | 'spokenOccupationTerms'
  | 'workplaceTerms'
  | 'onTopicTerms'
  | 'offTopicTerms'
  | 'competencyTerms'
  | 'details'
  | 'concreteWords'
  | 'specificWords'
  | 'specificNouns'
  | 'jargon'
  | 'quantities'
  | 'selfReferences'
  | 'ownActions'
  | 'competencyActions'
  | 'groupActions'
  | 'impliedActions';

export interface Signals {
  language: Language;
  /** The answer's tokens, without repetition or text copied from the question. */
  tokens: Token[];
  /** Those of them that the question, its key terms or its job would lead one to expect. */
  expectedTokens: Set<Token>;
  /** The shares of the tokens that were repeated, copied, said again in another order, or in keyword lists. */
  repeatedShare: number;
  copiedShare: number;
  restatedShare: number;
  listedShare: number;
  vocabularies: Vocabularies;
  spans: Record<SignalName, TokenSpan[]>;
}

function limitRepeats<Item>(items: Item[], getKey: (item: Item) => string, maxCount = 1): Item[] {
  const counts = new Map<string, number>();
  return items.filter((item) => {
    const count = (counts.get(getKey(item)) ?? 0) + 1;
    counts.set(getKey(item), count);
    return count <= maxCount;
  });
}

function computeRemovedShare(allTokens: Token[], keptTokens: Token[]): number {
  return (allTokens.length - keptTokens.length) / Math.max(1, allTokens.length);
}

/** Finds everything that the rubric rates, as spans of the answer's tokens. */
export function extractSignals(
  transcript: string,
  competency: Competency,
  question: ScoringQuestion,
): Signals {
  const { language } = question;
  const lexicon = loadLexicon(language);
  const questionTokens = tokenize(question.text, language);
  const spokenTokens = tokenize(transcript, language);
  const unrepeatedTokens = removeRepetition(spokenTokens);
  const tokens = removeQuestionText(unrepeatedTokens, questionTokens);
  const listedTokens = findListedTokens(tokens, language);
  const findCues = createCueFinder(tokens, language);
  const vocabularies = buildVocabularies(competency, question, questionTokens, tokens);
  const clicheTokens = new Set(
    findCues('vague').flatMap(({ firstIndex, lastIndex }) =>
      tokens.slice(firstIndex, lastIndex + 1),
    ),
  );
  const classifier = createWordClassifier(language, vocabularies, listedTokens, clicheTokens);

  const isSupported = ({ firstIndex, lastIndex }: TokenSpan) =>
    tokens
      .slice(Math.max(0, firstIndex - SUPPORT_WINDOW.before), lastIndex + SUPPORT_WINDOW.after + 1)
      .some((token) => classifier.isConcrete(token) || classifier.isQuantity(token));

  // A one-character Chinese verb is also a part of many nouns, as 量 is of 剂量.
  const isInsideNoun = ({ text, firstIndex }: Cue) => {
    const token = getElement(tokens, firstIndex);
    return token.wordClass === 'noun' && text.length < token.text.length;
  };

  const findTokens = (predicate: TokenPredicate): TokenSpan[] =>
    tokens.flatMap((token, index) =>
      predicate(token, index) ? { firstIndex: index, lastIndex: index } : [],
    );
  const findWords = (predicate: TokenPredicate) =>
    limitRepeats(findTokens(predicate), (span) => getElement(tokens, span.firstIndex).stem);
  const findTerms = (vocabulary: Set<string>) =>
    findWords((token) => isContentToken(token) && matchesVocabulary(token, vocabulary));
  const findSupportedCues = (name: CueName): Cue[] =>
    limitRepeats(findCues(name).filter(isSupported), (cue) => cue.text, MAX_CUE_REPEATS);

  const actions = findActions(tokens, lexicon).filter(
    (action) => isSupported(action) && !listedTokens.has(getElement(tokens, action.firstIndex)),
  );
  const findActionsBy = (actor: Actor): TokenSpan[] =>
    limitRepeats(
      actions.filter((action) => action.actor === actor),
      (action) => action.verbKey,
    );

  return {
    language,
    tokens,
    expectedTokens: new Set(tokens.filter(classifier.isExpected)),
    repeatedShare: computeRemovedShare(spokenTokens, unrepeatedTokens),
    copiedShare: computeRemovedShare(unrepeatedTokens, tokens),
    restatedShare: computeRestatedShare(tokens),
    listedShare: listedTokens.size / Math.max(1, tokens.length),
    vocabularies,
    spans: {
      questionTerms: findTerms(vocabularies.question),
      keyTerms: findTerms(vocabularies.keyTerms),
      occupationTerms: findWords(classifier.isOccupationDetail),
      spokenOccupationTerms: findTerms(vocabularies.spokenOccupation),
      workplaceTerms: findWords(classifier.isWorkplaceTerm),
      onTopicTerms: findWords(classifier.isOnTopic),
      offTopicTerms: findWords(classifier.isOffTopic),
      competencyTerms: findTerms(vocabularies.competency).filter(isSupported),
      details: findWords(classifier.isDetail),
      concreteWords: findWords(classifier.isConcrete),
      specificWords: findWords(classifier.isSpecific),
      specificNouns: findWords(classifier.isSpecificNoun),
      jargon: findWords(classifier.isJargon),
      quantities: findWords(
        (token, index) => classifier.isQuantity(token) && tokens[index - 1]?.wordClass !== 'number',
      ).filter(isSupported),
      selfReferences: findTokens((token) => lexicon.words.selfPronouns.has(token.text)),
      ownActions: findActionsBy('self'),
      competencyActions: findActionsBy('self').filter(({ firstIndex }) =>
        matchesVocabulary(getElement(tokens, firstIndex), vocabularies.competency),
      ),
      groupActions: findActionsBy('group'),
      impliedActions: findActionsBy('implied'),
      situation: findSupportedCues('situation'),
      sequence: findSupportedCues('sequence'),
      reason: findSupportedCues('reason'),
      condition: findSupportedCues('condition'),
      result: findSupportedCues('result'),
      outcome: findSupportedCues('outcome'),
      followThrough: findSupportedCues('followThrough'),
      ownership: findSupportedCues('ownership'),
      directAction: findCues('directAction').filter(
        (cue) => !isInsideNoun(cue) && isSupported(cue),
      ),
      vague: findCues('vague'),
      generalization: findCues('generalization'),
      complaint: findCues('complaint'),
      negativity: findCues('negativity'),
      personalVoice: findCues('personalVoice'),
      evasion: findCues('evasion'),
      template: findCues('template'),
      definition: findCues('definition'),
      instruction: findInstructions(findCues),
    },
  };
}

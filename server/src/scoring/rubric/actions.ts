import { getElement } from '../get-element.ts';
import type { Lexicon } from './lexicon.ts';
import { matchesVocabulary, type Token, type TokenSpan } from './token.ts';

/** `implied` covers the imperative, the generic "you" and a dropped subject. */
export type Actor = 'self' | 'group' | 'other' | 'implied';

export interface Action extends TokenSpan {
  actor: Actor;
  verbKey: string;
}

/** The number of tokens for which a pronoun remains the subject. */
const SUBJECT_SCOPE = 24;

function getActor({ text }: Token, words: Lexicon['words']): Actor | undefined {
  if (words.selfPronouns.has(text)) return 'self';
  if (words.groupPronouns.has(text)) return 'group';
  if (words.otherPronouns.has(text)) return 'other';
  if (words.listenerPronouns.has(text)) return 'implied';
  return undefined;
}

/** Finds each action verb and attributes it to the nearest subject pronoun before it. */
export function findActions(tokens: Token[], { words }: Lexicon): Action[] {
  const actions: Action[] = [];
  let subject = { actor: 'implied' as Actor, index: -Infinity };

  tokens.forEach((token, index) => {
    const previousText = tokens[index - 1]?.text ?? '';
    const actor = getActor(token, words);
    if (actor) {
      if (!words.objectMarkers.has(previousText)) subject = { actor, index };
      return;
    }
    if (words.auxiliaries.has(token.text) || matchesVocabulary(token, words.stativeVerbs)) return;

    // Without punctuation, the tagger often takes a verb for a noun, as in "I'd check".
    const followsSubject =
      index - subject.index <= 3 &&
      token.wordClass === 'noun' &&
      /^(?:i|we|would|will|then|first|always)$/.test(previousText);
    if (token.wordClass !== 'verb' && !followsSubject) return;

    actions.push({
      firstIndex: index,
      lastIndex: index,
      actor: index - subject.index <= SUBJECT_SCOPE ? subject.actor : 'implied',
      verbKey: getElement(token.matchKeys, -1),
    });
  });
  return actions;
}

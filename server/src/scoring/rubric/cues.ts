import type { Language } from '../../domain/language.ts';
import { getElement } from '../get-element.ts';
import { loadLexicon, WORD_SEPARATORS, type CueName } from './lexicon.ts';
import type { Token, TokenSpan } from './token.ts';

export interface Cue extends TokenSpan {
  text: string;
}

export type CueFinder = (name: CueName) => Cue[];

/** Returns a function that lists the matches of one of the lexicon's cues in `tokens`. */
export function createCueFinder(tokens: Token[], language: Language): CueFinder {
  const words = tokens.map((token) => token.text + WORD_SEPARATORS[language]);
  const text = words.join('');
  const tokenIndexByOffset = words.flatMap((word, index) => Array<number>(word.length).fill(index));

  return (name) =>
    Array.from(text.matchAll(loadLexicon(language).cues[name]), (match) => ({
      text: match[0],
      firstIndex: getElement(tokenIndexByOffset, match.index),
      lastIndex: getElement(tokenIndexByOffset, match.index + match[0].length - 1),
    }));
}
